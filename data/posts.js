import { difference, uniqBy } from 'es-toolkit/array';
import { addressingOf, wordsOf } from '../functions/domain/posts';
import { ask } from './ask';
import { readableBy, useMembership } from './membership';
import { enqueueWithPhotos, removeFiles, storageKeysOf } from './photos';
import { inCommunity, myId } from './session';
import { discardEntry, useOutbox } from './sync/outbox';
import { useLive } from './sync/useLive';
import { usePages } from './sync/usePages';
import { SERVER_TIME, timeAt } from './sync/values';

const PAGE_SIZE = 20;
const PINNED_ON_TOP = 5;

const postPath = (postId) => inCommunity('posts', postId);

/** The posts addressed to me, or to one group: the pinned ones, then the rest from the newest. */
export function useWall(groupId) {
    const { me } = useMembership();
    const path = inCommunity('posts');
    const addressed = readableBy(groupId ? { keys: [groupId] } : me);
    const latest = usePages({ path, where: [addressed], orderBy: [['createdAt', 'desc']], limit: PAGE_SIZE });
    const pinned = useLive({
        path,
        where: [addressed, ['pinnedAt', '>', new Date(0)]],
        orderBy: [['pinnedAt', 'desc']],
        limit: PINNED_ON_TOP,
    });
    // Both show together, or the pinned posts would push the others down.
    const onTop = pinned.problem ? [] : pinned.data;
    return { ...latest, data: latest.data && onTop && uniqBy([...onTop, ...latest.data], (post) => post.id) };
}

export const usePost = (postId) => useLive({ path: postPath(postId) });

/** Until the server has a post, nothing below it can be read or written. */
export { isUnpublished } from './sync/source';

export const publishPost = (postId, { body, photos, poll, audience }) =>
    enqueueWithPhotos({
        label: 'Your post',
        text: wordsOf({ body, poll }),
        ifRefused: 'You can no longer post this there.',
        write: {
            mode: 'set',
            path: postPath(postId),
            data: {
                ...addressingOf(audience, myId()),
                body,
                photos,
                poll: poll && { ...poll, closesAt: timeAt(poll.closesAt) },
                createdAt: SERVER_TIME,
            },
        },
    });

/** For a post that still waits for its photos, a function that drops it unsent. */
export function useWithdrawal(postId) {
    const isItsEntry = ({ status, write }) =>
        status === 'held' && write.mode === 'set' && write.path === postPath(postId);
    const entryId = useOutbox(({ entries }) => entries.find(isItsEntry)?.id);
    return entryId && (() => discardEntry(entryId));
}

export const editPost = (post, { body, photos }) =>
    enqueueWithPhotos({
        label: 'Your change to a post',
        text: body,
        ifRefused: 'The post was deleted.',
        frees: difference(storageKeysOf(post.photos), storageKeysOf(photos)),
        write: { mode: 'update', path: postPath(post.id), data: { body, photos, editedAt: SERVER_TIME } },
    });

export async function deletePost(postId) {
    const { storageKeys } = await ask('deletePost', { postId });
    await removeFiles(storageKeys);
}

export const pinPost = (postId, pinned) => ask('pinPost', { postId, pinned });
