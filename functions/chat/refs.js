import { collectionOf } from '../core/store.js';

export const threadRef = (communityId, threadId) => collectionOf(communityId, 'threads').doc(threadId);

export const messagesOf = (communityId, threadId) => threadRef(communityId, threadId).collection('messages');
