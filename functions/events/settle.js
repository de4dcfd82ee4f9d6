import { GrpcStatus } from 'firebase-admin/firestore';
import { inRounds } from '../core/inRounds.js';
import { collectionOf, db, readEach, recordOf } from '../core/store.js';
import { invitedTo } from '../domain/events.js';
import { memberRef } from '../members/membership.js';
import { saveSeats } from './places.js';
import { eventRef } from './refs.js';

const BATCH_SIZE = 2000;

// An answer's own timestamp is set before its commit, so in a rush an earlier one may not be readable yet.
const byCommitTime = (a, b) =>
    a.updateTime.seconds - b.updateTime.seconds || a.updateTime.nanoseconds - b.updateTime.nanoseconds;

function answerOf(rsvp, member, event) {
    const { answer, guests, updatedAt, enteredBy } = recordOf(rsvp);
    return {
        number: member.number,
        answer,
        guests: Math.min(guests, event.maxGuests),
        answeredAt: updatedAt,
        enteredBy,
    };
}

/**
 * Folds the oldest pending answers into the event's seats, and resolves to whether there are more. A transaction
 * would hold up everyone who is answering, so each write instead requires that its document has not changed.
 */
async function settleBatch({ communityId, eventId, now }, size) {
    const pending = collectionOf(communityId, 'rsvps')
        .where('eventId', '==', eventId)
        .where('pending', '==', true)
        .orderBy('updatedAt');
    const [stored, { docs }] = await Promise.all([eventRef(communityId, eventId).get(), pending.get()]);
    const rsvps = docs.toSorted(byCommitTime).slice(0, size);
    const event = recordOf(stored);
    if (!event || rsvps.length === 0) return false;

    const members = await readEach(rsvps.map((rsvp) => memberRef(communityId, rsvp.get('userId'))));
    const isInvited = invitedTo(event);
    const answers = members.flatMap((member, index) =>
        member && isInvited(member) ? [answerOf(rsvps[index], member, event)] : [],
    );

    const batch = db.batch();
    await saveSeats(batch, { communityId, event, answers, now }, { lastUpdateTime: stored.updateTime });
    for (const { ref, updateTime } of rsvps) batch.update(ref, { pending: false }, { lastUpdateTime: updateTime });
    await batch.commit();
    return docs.length > size;
}

async function settleAll(target) {
    let size = BATCH_SIZE;
    for (let more = true; more;) {
        try {
            more = await settleBatch(target, size);
            size = BATCH_SIZE;
        } catch (error) {
            // Something changed since it was read, which is less likely with fewer answers at a time.
            if (error.code !== GrpcStatus.FAILED_PRECONDITION || size === 1) throw error;
            size = Math.ceil(size / 2);
        }
    }
}

const settleInRounds = inRounds((path, targets) => settleAll(targets.at(-1)));

/** Settles all of an event's pending answers. In a rush, many calls share one round. */
export const settle = (target) => settleInRounds(eventRef(target.communityId, target.eventId).path, target);

export const settleAnswer = ({ communityId, after, now }) =>
    after?.pending && settle({ communityId, eventId: after.eventId, now });
