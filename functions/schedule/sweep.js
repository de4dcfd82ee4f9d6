import { runEach } from '../core/runEach.js';

const JOBS = [];

/** Does whatever has come due. Deadlines and expiry never wait for it: they are compared with the clock where used. */
export const sweep = (now) => runEach(JOBS, (job) => job(now));
