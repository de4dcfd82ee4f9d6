import { useState } from 'react';
import { useIsLookedAt } from '../../context/useIsLookedAt';
import { useNow } from '../../context/useNow';
import { useMarkingRead } from '../../data/markers';
import { INBOX, useInbox } from '../../data/notifications';
import { badgeOf, inboxRowsOf } from '../../functions/domain/notifications';
import { TopScreen } from '../shell/TopScreen';
import { List } from '../ui/List';
import { EmptyState } from '../ui/states';
import { NotificationRow } from './NotificationRow';
import { PushOffer } from './PushOffer';

export function InboxScreen() {
    const inbox = useInbox();
    const isLookedAt = useIsLookedAt();
    const now = useNow();
    const readAt = inbox.marker?.readAt;
    const newestAt = inbox.data?.[0]?.createdAt;

    // Opening the inbox clears the badge, while what was new stays marked for this visit.
    const [marker, setMarker] = useState(inbox.marker);
    if (!marker && inbox.marker) setMarker(inbox.marker);

    useMarkingRead(INBOX, isLookedAt && newestAt > readAt && newestAt);

    const rows = marker && inbox.data && inboxRowsOf(inbox.data, marker);
    const newCount = rows && badgeOf({ ...inbox, marker });
    return (
        <TopScreen
            section="notifications"
            title="Notifications"
            eyebrow={newCount ? `${newCount} new` : 'All caught up'}
            headline="Your inbox"
        >
            <List
                live={{ ...inbox, data: rows }}
                header={<PushOffer />}
                renderItem={(row) => <NotificationRow row={row} now={now} />}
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
