import { ask } from './ask';
import { newId } from './ids';
import { keepPhoto } from './media/intake';
import { readableBy, useMembership } from './membership';
import { enqueueWithPhotos, removeFiles } from './photos';
import { currentCommunityId, inCommunity, myId } from './session';
import { enqueue } from './sync/outbox';
import { useLive } from './sync/useLive';
import { usePages } from './sync/usePages';
import { SERVER_TIME } from './sync/values';

const NEWEST_FIRST = [['createdAt', 'desc']];

/** A group's albums, or without one all that are shared with me. */
export function useAlbums(groupId) {
    const { me } = useMembership();
    const where = [readableBy(groupId ? { keys: [groupId] } : me)];
    return usePages({ path: inCommunity('albums'), where, orderBy: NEWEST_FIRST, limit: 24 });
}

export const useAlbum = (albumId) => useLive({ path: inCommunity('albums', albumId) });

export const useAlbumPhotos = (albumId) =>
    usePages({ path: inCommunity('albums', albumId, 'photos'), orderBy: NEWEST_FIRST, limit: 60 });

export const createAlbum = (input) => ask('createAlbum', input);

export const renameAlbum = (albumId, title) => ask('renameAlbum', { albumId, title });

export const setAlbumCover = (albumId, photoId) => ask('setAlbumCover', { albumId, photoId });

export async function deleteAlbum(albumId) {
    const { storageKeys } = await ask('deleteAlbum', { albumId });
    await removeFiles(storageKeys);
}

/** A function that adds a chosen file to the album, also once another community has been opened. */
export function adderTo(albumId) {
    const photosPath = inCommunity('albums', albumId, 'photos');
    const intent = {
        label: 'Your photo',
        ifRefused: 'The album was deleted, or is no longer shared with you.',
        communityId: currentCommunityId(),
        albumId,
    };
    return async (file) => {
        const photo = await keepPhoto(file);
        const data = { ...photo, uploaderId: myId(), createdAt: SERVER_TIME };
        await enqueueWithPhotos({ ...intent, write: { mode: 'set', path: `${photosPath}/${newId()}`, data } }, [photo]);
    };
}

/** My own photo goes through the outbox; someone else's is taken down by the server. */
export async function deletePhoto(albumId, photo) {
    if (photo.uploaderId === myId()) {
        const write = { mode: 'delete', path: inCommunity('albums', albumId, 'photos', photo.id) };
        return enqueue({ label: 'The deletion of your photo', write, frees: [photo.storageKey] });
    }
    const { storageKeys } = await ask('takeDownPhoto', { albumId, photoId: photo.id });
    return removeFiles(storageKeys);
}
