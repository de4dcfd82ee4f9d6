import { collectionOf, readExisting } from '../core/store.js';
import { CANCELLED } from '../domain/events.js';
import { manages } from '../domain/permissions.js';
import { notAllowed, Refusal } from '../domain/refusal.js';

export const eventRef = (communityId, eventId) => collectionOf(communityId, 'events').doc(eventId);

export const rsvpRef = (communityId, eventId, userId) => collectionOf(communityId, 'rsvps').doc(`${eventId}_${userId}`);

/** The event that an action names, if the caller may manage it and it is still on. */
export async function readManagedEvent({ community, member, input }, transaction) {
    const event = await readExisting(eventRef(community.id, input.eventId), 'event', transaction);
    if (!manages(member, event)) throw notAllowed('Only organizers and the event’s creator can do this.');
    if (event.status === 'cancelled') throw new Refusal(CANCELLED);
    return event;
}
