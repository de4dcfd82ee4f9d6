import { collectionOf, idFrom } from '../core/store.js';

/** An address has one invite to a community at a time. */
export const inviteIdFor = (email) => idFrom(email);

export const inviteRef = (communityId, inviteId) => collectionOf(communityId, 'invites').doc(inviteId);
