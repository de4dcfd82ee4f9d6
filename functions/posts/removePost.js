import { db, read } from '../core/store.js';
import { postRef } from './refs.js';

/** Deletes a post with its comments, votes and results. Returns its photos' storage keys, for the caller to remove. */
export async function removePost(communityId, postId) {
    const ref = postRef(communityId, postId);
    const post = await read(ref);
    await db.recursiveDelete(ref);
    return post?.photos?.map((photo) => photo.storageKey) ?? [];
}
