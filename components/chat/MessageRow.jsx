import { View } from 'react-native';
import { useConfirm } from '../../context/DialogContext';
import { useNow } from '../../context/useNow';
import { useMembership } from '../../data/membership';
import { deleteMessage } from '../../data/messages';
import { partnerIn } from '../../functions/domain/chat';
import { formatCount } from '../../functions/domain/words';
import { formatInstant, formatNearDay } from '../../utils/dates';
import { PhotoMosaic } from '../photos/PhotoMosaic';
import { Text } from '../ui/Text';
import { Bubble } from './Bubble';

function DayDivider({ instant }) {
    return (
        <Text variant="label" tone="soft" level={2} className="py-2 text-center">
            {formatNearDay(instant, useNow())}
        </Text>
    );
}

function NewDivider({ count }) {
    return (
        <View className="flex-row items-center gap-2.5 pb-2 pt-1">
            <View className="h-px flex-1 bg-accent" />
            <Text variant="label" tone="accent" level={2}>
                {formatCount(count)} new
            </Text>
            <View className="h-px flex-1 bg-accent" />
        </View>
    );
}

export function MessageRow({ threadId, message, opensDay, opensRun, closesRun, newCount }) {
    const { me } = useMembership();
    const confirm = useConfirm();

    async function remove() {
        const question = {
            title: 'Delete this message?',
            consequence: 'It disappears for everyone.',
            action: 'Delete',
        };
        if (await confirm(question)) await deleteMessage(threadId, message);
    }

    return (
        <View className={opensRun ? 'pt-3' : 'pt-[3px]'}>
            {opensDay && <DayDivider instant={message.createdAt} />}
            {newCount > 0 && <NewDivider count={newCount} />}
            <Bubble
                remark={message}
                when={formatInstant(message.createdAt, 'time')}
                opensRun={opensRun}
                closesRun={closesRun}
                isDirect={Boolean(partnerIn(threadId, me.id))}
                title="Message"
                path={`threads/${threadId}/messages/${message.id}`}
                items={[
                    message.authorId === me.id && {
                        icon: 'trash-outline',
                        title: 'Delete',
                        danger: true,
                        onPress: remove,
                    },
                ]}
            >
                {message.photos.length > 0 && (
                    <View className="w-[300px] max-w-full">
                        <PhotoMosaic photos={message.photos} />
                    </View>
                )}
            </Bubble>
        </View>
    );
}
