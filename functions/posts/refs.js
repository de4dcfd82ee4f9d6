import { collectionOf } from '../core/store.js';

export const postRef = (communityId, postId) => collectionOf(communityId, 'posts').doc(postId);
