import { View } from 'react-native';
import { useMembership } from '../../data/membership';
import { hrefTo } from '../../data/session';
import { bylineOf } from '../../functions/domain/directory';
import { daysFrom, formatInstant } from '../../utils/dates';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Unseen } from '../ui/Unseen';
import { describeThread } from './describeThread';
import { ThreadMark } from './ThreadMark';

const WEEK = 7;

function formatLastAt(instant, now) {
    const age = -daysFrom(now, instant);
    return formatInstant(instant, age <= 0 ? 'time' : age < WEEK ? 'weekday' : 'monthDay');
}

function lastLineOf({ lastAuthorId, preview }, about, { me, directory }) {
    if (!lastAuthorId) return about.detail;
    if (lastAuthorId === me.id) return `You: ${preview}`;
    return about.partner ? preview : `${bylineOf(directory.person(lastAuthorId))}: ${preview}`;
}

export function ThreadRow({ thread, isOpen, now }) {
    const membership = useMembership();
    const about = describeThread(thread.id, membership);
    const hasNews = thread.unread > 0;
    return (
        <Touchable
            href={hrefTo(`chat/${thread.id}`)}
            aria-current={isOpen ? 'page' : undefined}
            className={`-mx-2.5 flex-row items-center gap-3 rounded-[20px] border-2 px-2.5 py-2.5 ${isOpen ? 'border-fill-blue bg-card' : 'border-transparent web:hover:bg-card'}`}
        >
            <ThreadMark about={about} />
            <View className="flex-1 gap-0.5">
                <View className="flex-row flex-wrap items-center gap-x-2">
                    <Text variant="strong" numberOfLines={1} className="shrink grow basis-28">
                        {about.name}
                    </Text>
                    {thread.lastAt > 0 && (
                        <Text variant={hasNews ? 'smallStrong' : 'small'} tone={hasNews ? 'accent' : 'soft'}>
                            {thread.sending ? 'Sending' : formatLastAt(thread.lastAt, now)}
                        </Text>
                    )}
                </View>
                <View className="min-h-5 flex-row items-center gap-2">
                    <Text
                        variant="small"
                        tone={hasNews ? 'ink' : 'soft'}
                        numberOfLines={1}
                        className="flex-1 text-left"
                    >
                        {lastLineOf(thread, about, membership)}
                    </Text>
                    {thread.muted && (
                        <>
                            <Icon name="notifications-off-outline" tone="soft" size={16} />
                            <Unseen>Muted</Unseen>
                        </>
                    )}
                    {hasNews && !thread.muted && (
                        <>
                            <Badge count={thread.unread} />
                            <Unseen>new</Unseen>
                        </>
                    )}
                </View>
            </View>
        </Touchable>
    );
}
