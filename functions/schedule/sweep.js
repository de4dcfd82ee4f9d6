import { runEach } from '../core/runEach.js';
import { sendDueTaskReminders } from '../tasks/reminders.js';

const JOBS = [sendDueTaskReminders];

/** Does whatever has come due. Deadlines and expiry never wait for it: they are compared with the clock where used. */
export const sweep = (now) => runEach(JOBS, (job) => job(now));
