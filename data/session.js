import { create } from 'zustand';

/** Who is signed in, and in which community. `user` is `{ id, email }` or null once `known`. */
export const useSession = create(() => ({ known: false, user: null, communityId: null }));

export const myId = () => useSession.getState().user.id;

export const currentCommunityId = () => useSession.getState().communityId;

export const enterCommunity = (communityId) => useSession.setState({ communityId });

// Ids come from addresses, where anyone can type a slash.
const pathOf = (...segments) => segments.map(encodeURIComponent).join('/');

/** The path of a document or collection in the open community. */
export const inCommunity = (...segments) => pathOf('communities', currentCommunityId(), ...segments);

/** The path of a document or collection that belongs to the signed-in person. */
export const inAccount = (...segments) => pathOf('users', myId(), ...segments);

/** The address of a screen in a community. */
export const hrefIn = (communityId, path) => ['/c', communityId, path].filter(Boolean).join('/');

/** The address of a screen in the open community, such as `hrefTo('events/new')`. */
export const hrefTo = (path) => hrefIn(currentCommunityId(), path);
