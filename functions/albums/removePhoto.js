import { read } from '../core/store.js';
import { photosOf } from './refs.js';

/** Deletes an album's photo, if it is still there. Returns the storage keys that the caller's device has to remove. */
export async function removePhoto(communityId, albumId, photoId) {
    const ref = photosOf(communityId, albumId).doc(photoId);
    const photo = await read(ref);
    await ref.delete();
    return photo ? [photo.storageKey] : [];
}
