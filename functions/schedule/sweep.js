import { runEach } from '../core/runEach.js';
import { sendDueEventReminders } from '../events/reminders.js';
import { sendDueTaskReminders } from '../tasks/reminders.js';

const JOBS = [sendDueEventReminders, sendDueTaskReminders];

/** Does whatever has come due. Deadlines and expiry never wait for it: they are compared with the clock where used. */
export const sweep = (now) => runEach(JOBS, (job) => job(now));
