export const KIND_TILES = {
    invitations: { name: 'calendar-outline', tone: 'plum' },
    eventChanges: { name: 'swap-horizontal-outline', tone: 'plum' },
    reminders: { name: 'alarm-outline', tone: 'warn' },
    posts: { name: 'megaphone-outline', tone: 'accent' },
    comments: { name: 'chatbubble-outline', tone: 'accent' },
    tasks: { name: 'checkbox-outline', tone: 'good' },
    messages: { name: 'chatbubbles-outline', tone: 'warn' },
    approvals: { name: 'shield-checkmark-outline', tone: 'good' },
    community: { name: 'people-outline', tone: 'soft' },
};
