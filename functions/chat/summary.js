import * as v from 'valibot';
import { db, readAll, readEach } from '../core/store.js';
import { previewOf, readersOfThread } from '../domain/chat.js';
import { asDate } from '../domain/time.js';
import { stampOf, STAMPS_KEPT } from '../domain/unread.js';
import { messagesOf, threadRef } from './refs.js';

const SILENT = { recent: [] };

const messageSchema = v.object({
    authorId: v.string(),
    body: v.string(),
    photos: v.array(v.unknown()),
    createdAt: v.number(),
});

export const isMessage = (record) => v.is(messageSchema, record);

function withMessage(summary, message) {
    const stamp = stampOf(message);
    const recent = [...summary.recent, stamp].sort().slice(-STAMPS_KEPT);
    if (recent.at(-1) !== stamp) return { ...summary, recent };
    return { recent, lastAt: message.createdAt, lastAuthorId: message.authorId, preview: previewOf(message) };
}

/** Counts a message into its thread's summary, or out of it if it is gone by now. Resolves to the message, or null. */
export const summarize = (communityId, threadId, written) =>
    db.runTransaction(async (transaction) => {
        const ref = threadRef(communityId, threadId);
        const messages = messagesOf(communityId, threadId);
        const [thread, stored] = await readEach([ref, messages.doc(written.id)], transaction);
        const message = isMessage(stored) && stampOf(stored) === stampOf(written) ? stored : null;
        const isCounted = thread?.recent.includes(stampOf(written));
        const save = ({ id, lastAt, ...summary }) =>
            transaction.set(ref, { ...summary, lastAt: asDate(lastAt), readers: readersOfThread(threadId) });

        if (message && !isCounted) save(withMessage(thread ?? SILENT, message));
        if (!message && isCounted) {
            const newest = messages.orderBy('createdAt', 'desc').limit(STAMPS_KEPT);
            const rest = (await readAll(newest, transaction)).filter(isMessage);
            if (rest.length === 0) transaction.delete(ref);
            else save(rest.reduce(withMessage, SILENT));
        }
        return message;
    });
