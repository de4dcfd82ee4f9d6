import { deleteTree } from '../core/deleteTree.js';
import { read } from '../core/store.js';
import { removeReach } from '../reach/receipts.js';
import { postRef } from './refs.js';

/** Deletes a post with its comments, votes and receipts. Returns its photos' storage keys, for the caller to remove. */
export async function removePost(communityId, postId) {
    const ref = postRef(communityId, postId);
    const post = await read(ref);
    await removeReach(communityId, 'post', postId);
    await deleteTree(ref);
    return post?.photos?.map((photo) => photo.storageKey) ?? [];
}
