import { EVERYONE_KEY } from './audience.js';
import { isOrganizer, permissionObjection } from './permissions.js';
import { excerpt, plural } from './words.js';

/** A channel's id is its readers' key. Both people work out a direct thread's id, so a first message can wait offline. */
export const directThreadId = (oneId, otherId) => [oneId, otherId].sort().join('_');

export const readersOfThread = (threadId) => threadId.split('_');

/** The other person of a direct thread; undefined for a channel, or for a thread of two other people. */
export const partnerIn = (threadId, userId) =>
    readersOfThread(threadId).find((readerId) => readerId !== userId && directThreadId(readerId, userId) === threadId);

export const channelIdsOf = (member) => [EVERYONE_KEY, ...member.groupIds];

/** No role opens a thread: an admin is in the same ones as anybody else would be. */
export const isInThread = (member, threadId) =>
    channelIdsOf(member).includes(threadId) || Boolean(partnerIn(threadId, member.id));

/** Anyone may write to an organizer, and answer in a thread that has begun. */
export function directMessageObjection(community, member, partner, hasBegun = false) {
    if (partner.status !== 'active') return 'This person is no longer a member.';
    return hasBegun || isOrganizer(partner) ? null : permissionObjection(community, member, 'startDirectChat');
}

export const canStartChat = (community, member, partner) =>
    partner.id !== member.id && !directMessageObjection(community, member, partner);

export const previewOf = ({ body, photos }) => excerpt(body) || plural(photos.length, 'photo');
