import { MINUTE } from './time.js';

const PAUSE = 5 * MINUTE;

// What is unsent has only this device's clock to go by, and will land after all the rest.
const placeOf = (message) => (message.sending ? Number.MAX_SAFE_INTEGER : message.createdAt);

/**
 * A thread's rows, oldest first: `{ id, message, opensDay, opensRun, closesRun, newCount }`. `newCount` stands on the
 * first message that `isNew`. While there are older ones to load, the oldest only tells how the next begins, so that
 * no row changes its height under the reader when they arrive.
 */
export function timelineOf(messages, { hasMore, isNew, dayOf }) {
    const ordered = [...messages].sort((a, b) => placeOf(a) - placeOf(b) || a.sequence - b.sequence);
    const news = ordered.filter(isNew);
    const opensDay = (earlier, later) => !earlier || dayOf(earlier.createdAt) < dayOf(later.createdAt);
    const areOneRun = (earlier, later) =>
        earlier?.authorId === later?.authorId &&
        later !== news[0] &&
        later.createdAt - earlier.createdAt < PAUSE &&
        !opensDay(earlier, later);

    const rows = ordered.map((message, index) => ({
        id: message.id,
        message,
        opensDay: opensDay(ordered[index - 1], message),
        opensRun: !areOneRun(ordered[index - 1], message),
        closesRun: !areOneRun(message, ordered[index + 1]),
        newCount: message === news[0] ? news.length : 0,
    }));
    return hasMore ? rows.slice(1) : rows;
}
