import { orderBy } from 'es-toolkit/array';
import { channelIdsOf, partnerIn, previewOf } from '../functions/domain/chat';
import { useThreads } from './chat';
import { newId, nextSequence } from './ids';
import { useMembership } from './membership';
import { enqueueWithPhotos, storageKeysOf } from './photos';
import { inCommunity, myId } from './session';
import { discardEntry, enqueue, needsAttention, useOutbox } from './sync/outbox';
import { isUnpublished } from './sync/source';
import { usePages } from './sync/usePages';
import { SERVER_TIME } from './sync/values';

const PAGE_SIZE = 50;

const messagesPath = (threadId, ...id) => inCommunity('threads', threadId, 'messages', ...id);

/** A thread's messages, newest first. */
export const useMessages = (threadId) =>
    usePages({ path: messagesPath(threadId), orderBy: [['createdAt', 'desc']], limit: PAGE_SIZE });

/** `useThreads`, newest first, with the channels that are still silent and with what I have yet to send. */
export function useConversations() {
    const { community, me } = useMembership();
    const threads = useThreads();
    const entries = useOutbox((outbox) => outbox.entries);
    if (!threads.data) return threads;

    const silent = channelIdsOf(me).map((id) => ({ id, lastAt: 0 }));
    const unsent = entries
        .filter((entry) => entry.threadId && entry.communityId === community.id && !needsAttention(entry))
        .map(({ threadId, queuedAt, write }) => ({
            id: threadId,
            lastAt: queuedAt,
            lastAuthorId: me.id,
            preview: previewOf(write.data),
            sending: true,
        }));
    const byId = new Map();
    for (const row of [...silent, ...threads.data, ...unsent]) byId.set(row.id, { ...byId.get(row.id), ...row });
    return { ...threads, data: orderBy([...byId.values()], [isUnpublished, 'lastAt'], ['desc', 'desc']) };
}

export const sendMessage = (threadId, { body, photos }) =>
    enqueueWithPhotos({
        threadId,
        label: 'Your message',
        text: body,
        ifRefused: partnerIn(threadId, myId()) ? 'You can’t write to this person.' : 'You are no longer in this group.',
        write: {
            mode: 'set',
            path: messagesPath(threadId, newId()),
            data: { authorId: myId(), body, photos, sequence: nextSequence(), createdAt: SERVER_TIME },
        },
    });

export async function deleteMessage(threadId, message) {
    const path = messagesPath(threadId, message.id);
    const unsent = useOutbox.getState().entries.find(({ write }) => write?.path === path);
    if (unsent) await discardEntry(unsent.id);
    const frees = storageKeysOf(message.photos);
    // Even an unsent one may be on its way already.
    await enqueue({ label: 'Deleting your message', write: { mode: 'delete', path }, frees });
}
