/** The sample community's test logins, one for each role. */
export const SAMPLE_ACCOUNTS = [
    { name: 'Dana Reyes', email: 'dana@example.org', role: 'admin' },
    { name: 'Maya Okafor', email: 'maya@example.org', role: 'organizer' },
    { name: 'Jonas Tam', email: 'jonas@example.org', role: 'volunteer' },
];
