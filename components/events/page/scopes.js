export const SCOPES = [
    { value: 'date', label: 'This date', icon: 'calendar-clear-outline' },
    { value: 'following', label: 'This and following', icon: 'repeat-outline' },
];
