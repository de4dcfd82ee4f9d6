import { collectionOf } from '../core/store.js';

export const unitsOf = (communityId) => collectionOf(communityId, 'orgUnits');
