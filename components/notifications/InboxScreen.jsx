import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useNow } from '../../context/useNow';
import { markInboxRead, useInbox } from '../../data/notifications';
import { TopScreen } from '../shell/TopScreen';
import { List } from '../ui/List';
import { EmptyState } from '../ui/states';
import { NotificationRow } from './NotificationRow';
import { PushOffer } from './PushOffer';

export function InboxScreen() {
    const inbox = useInbox();
    const isFocused = useIsFocused();
    const now = useNow();
    const { readAt } = inbox;
    const newestAt = inbox.data?.[0]?.createdAt;

    // Opening the inbox clears the badge, while what was new stays marked for this visit.
    const [readBefore, setReadBefore] = useState(readAt);
    if (readBefore === undefined && readAt !== undefined) setReadBefore(readAt);

    useEffect(() => {
        if (isFocused && newestAt > readAt) markInboxRead(newestAt);
    }, [isFocused, newestAt, readAt]);

    const isNew = (notification) => notification.createdAt > readBefore;
    const newCount = inbox.data?.filter(isNew).length;
    return (
        <TopScreen
            section="notifications"
            title="Notifications"
            eyebrow={newCount ? `${newCount} new` : 'All caught up'}
            headline="Your inbox"
        >
            <List
                live={inbox}
                header={<PushOffer />}
                renderItem={(notification) => (
                    <NotificationRow notification={notification} isNew={isNew(notification)} now={now} />
                )}
                empty={
                    <EmptyState
                        icon="notifications-outline"
                        title="Nothing yet"
                        text="Invitations, reminders and changes of plan will arrive here."
                    />
                }
            />
        </TopScreen>
    );
}
