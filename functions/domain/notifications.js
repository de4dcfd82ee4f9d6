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
