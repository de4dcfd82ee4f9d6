import { View } from 'react-native';
import { useMembership } from '../../data/membership';
import { isInThread } from '../../functions/domain/chat';
import { DetailScreen, UnloadedScreen } from '../shell/DetailScreen';
import { Text } from '../ui/Text';
import { describeThread } from './describeThread';
import { MessageList } from './MessageList';
import { ThreadFooter } from './ThreadFooter';
import { ThreadMark } from './ThreadMark';
import { ThreadMenu } from './ThreadMenu';

function ThreadHeading({ about }) {
    return (
        <View className="flex-row items-center gap-2.5">
            <ThreadMark about={about} />
            <View className="flex-1">
                <Text variant="strong" level={1} numberOfLines={2} inBar>
                    {about.name}
                </Text>
                <Text variant="small" tone="soft" numberOfLines={1}>
                    {about.detail}
                </Text>
            </View>
        </View>
    );
}

export function ThreadScreen({ threadId }) {
    const membership = useMembership();
    if (!isInThread(membership.me, threadId)) {
        return <UnloadedScreen live={{ data: null }} thing="chat" parent="chat" besideList />;
    }
    const about = describeThread(threadId, membership);
    return (
        <DetailScreen
            title={about.name}
            parent="chat"
            besideList
            heading={<ThreadHeading about={about} />}
            actions={<ThreadMenu threadId={threadId} about={about} />}
            footer={<ThreadFooter threadId={threadId} partner={about.partner} />}
        >
            <View className="flex-1 border-t border-line">
                <MessageList threadId={threadId} isDirect={Boolean(about.partner)} />
            </View>
        </DetailScreen>
    );
}
