/** The kinds that a person can mute. A muted notification still reaches the inbox, without a push. */
export const NOTIFICATION_KINDS = {
    invitations: { label: 'Event invitations', detail: 'When you are invited to an event' },
    eventChanges: { label: 'Event changes', detail: 'New times, updates, places and cancellations' },
    reminders: { label: 'Reminders', detail: 'Before events and tasks, and nudges from organizers' },
    posts: { label: 'Posts and polls', detail: 'New on the community wall and your groups’ walls' },
    comments: { label: 'Comments', detail: 'On your posts and tasks' },
    tasks: { label: 'Tasks', detail: 'When a task is given to you' },
    messages: { label: 'Direct messages', detail: 'When someone writes to you' },
    approvals: { label: 'Approvals', detail: 'Requests to decide, and decisions on yours' },
    community: { label: 'Community', detail: 'Your role, and reports for organizers' },
};

// These say more than their screen does: the old time of an event, or who changed a role.
const SELF_CONTAINED = ['eventChanges', 'community'];
const CONVERSATIONS = ['messages', 'comments'];

/** Whoever has opened the screen at `path` knows all that this notification would tell them. */
export const isSettledBy = (notification, path) =>
    notification.path === path && !SELF_CONTAINED.includes(notification.kind);

/** The inbox has been read up to `readAt`, and the later `openedIds` were settled by their own screens. */
export const isUnread = ({ id, createdAt }, { readAt, openedIds }) => createdAt > readAt && !openedIds.includes(id);

/** How many of the loaded notifications are unread, with a plus where older ones may be too. */
export function badgeOf({ data = [], hasMore, marker }) {
    const count = data.filter((notification) => isUnread(notification, marker)).length;
    return count > 0 && hasMore && isUnread(data.at(-1), marker) ? `${count}+` : count;
}

/**
 * The inbox's rows, each a notification with `isNew`. A conversation takes one row, its newest, so that it buries
 * nothing; `earlier` counts its other new ones.
 */
export function inboxRowsOf(notifications, marker) {
    const rows = new Map();
    for (const notification of notifications) {
        const key = CONVERSATIONS.includes(notification.kind) ? notification.path : notification.id;
        const isNew = isUnread(notification, marker);
        if (!rows.has(key)) rows.set(key, { ...notification, isNew, earlier: 0 });
        else if (isNew && rows.get(key).isNew) rows.get(key).earlier += 1;
    }
    return [...rows.values()];
}
