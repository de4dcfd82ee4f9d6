export async function sendDueTaskReminders() {}
