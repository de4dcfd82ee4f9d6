import { collectionOf } from '../core/store.js';

export const albumRef = (communityId, albumId) => collectionOf(communityId, 'albums').doc(albumId);

export const photosOf = (communityId, albumId) => albumRef(communityId, albumId).collection('photos');
