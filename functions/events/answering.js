import { FieldValue } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { memberAction } from '../core/action.js';
import { db, readExisting } from '../core/store.js';
import { answerObjection, invitedTo, isAhead } from '../domain/events.js';
import { id, wholeNumber } from '../domain/fields.js';
import { LIMITS } from '../domain/limits.js';
import { manages } from '../domain/permissions.js';
import { invalid, Refusal } from '../domain/refusal.js';
import { ANSWERS, isInterested, seatsOf } from '../domain/seats.js';
import { plural } from '../domain/words.js';
import { readActiveMembers, readDirectory } from '../members/membership.js';
import { announce } from '../notifications/announce.js';
import { eventRef, readManagedEvent, rsvpRef } from './refs.js';
import { settle } from './settle.js';
import { noticeAbout } from './wording.js';

/** An answer that the rules would not take joins the same queue as those that they do. */
async function enterAnswer(batch, { community, input: { eventId }, now }, rsvp) {
    const queued = { eventId, ...rsvp, pending: true, updatedAt: FieldValue.serverTimestamp() };
    await batch.set(rsvpRef(community.id, eventId, rsvp.userId), queued).commit();
    await settle({ communityId: community.id, eventId, now });
}

const answerForSchema = v.object({
    eventId: id,
    userId: id,
    answer: v.picklist(ANSWERS),
    guests: v.optional(wholeNumber(0, LIMITS.guests), 0),
});

export const answerFor = memberAction({ input: answerForSchema }, async (call) => {
    const { userId, answer, guests } = call.input;
    const event = await readManagedEvent(call);
    const [invitee] = await readActiveMembers(call.community.id, [userId]);
    if (!invitee || !invitedTo(event)(invitee)) throw new Refusal('This person is not invited.');
    if (guests > event.maxGuests)
        throw invalid('guests', `This event allows ${plural(event.maxGuests, 'guest')} each.`);
    await enterAnswer(db.batch(), call, {
        userId,
        answer,
        guests,
        enteredBy: userId === call.member.id ? null : call.member.number,
    });
});

/** "I can't come", between the deadline and the start. */
export const dropOut = memberAction({ input: v.object({ eventId: id }) }, async (call) => {
    const { community, member, input, now } = call;
    const event = await readExisting(eventRef(community.id, input.eventId), 'event');
    if (!isInterested(seatsOf(event).find((seat) => seat.number === member.number)))
        throw new Refusal('You are not down for this event.');
    if (!isAhead(event, now)) throw new Refusal(answerObjection(event, now));

    const batch = db.batch();
    const organizers = (await readDirectory(community.id)).active.filter((person) => manages(person, event));
    announce(
        batch,
        organizers.map((person) => person.id),
        {
            ...noticeAbout(community.id, event, 'droppedOut', member.id, event.seatsVersion),
            actorId: member.id,
            title: `${member.name} can’t come: ${event.title}`,
        },
    );
    await enterAnswer(batch, call, { userId: member.id, answer: 'no', guests: 0 });
});
