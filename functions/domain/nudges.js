import { HOUR, MINUTE } from './time.js';
import { plural } from './words.js';

/** When people may be reminded of an item again, given when they last were, if ever. */
export const nextNudgeAt = (lastAt) => (lastAt ? lastAt + HOUR : 0);

export function nudgeObjection(lastAt, now) {
    const minutes = Math.ceil((nextNudgeAt(lastAt) - now) / MINUTE);
    return minutes > 0 ? `A reminder went out less than an hour ago. Try again in ${plural(minutes, 'minute')}.` : null;
}
