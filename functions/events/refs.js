import { collectionOf, readExisting } from '../core/store.js';
import { managingObjection } from '../domain/eventRevision.js';
import { manages } from '../domain/permissions.js';
import { notAllowed, Refusal } from '../domain/refusal.js';

export const eventRef = (communityId, eventId) => collectionOf(communityId, 'events').doc(eventId);

export const rsvpRef = (communityId, eventId, userId) => collectionOf(communityId, 'rsvps').doc(`${eventId}_${userId}`);

/** The event that an action names, if the caller may manage it and it is still on. */
export async function readManagedEvent({ community, member, input }, transaction) {
    const event = await readExisting(eventRef(community.id, input.eventId), 'event', transaction);
    const objection = managingObjection(member, event);
    if (objection) throw manages(member, event) ? new Refusal(objection) : notAllowed(objection);
    return event;
}
