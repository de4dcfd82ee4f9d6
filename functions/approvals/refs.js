import { collectionOf } from '../core/store.js';

export const chainsOf = (communityId) => collectionOf(communityId, 'approvalTemplates');

export const requestsOf = (communityId) => collectionOf(communityId, 'approvalRequests');
