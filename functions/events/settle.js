import { GrpcStatus } from 'firebase-admin/firestore';
import { inRounds } from '../core/inRounds.js';
import { collectionOf, db, readEach, recordOf } from '../core/store.js';
import { invitedTo } from '../domain/events.js';
import { memberRef } from '../members/membership.js';
import { saveSeats } from './places.js';
import { eventRef } from './refs.js';

const BATCH_SIZE = 200;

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

/** Folds the oldest pending answers into the event's seats. Resolves to whether there may be more. */
async function settleBatch({ communityId, eventId, now }, size) {
    const oldestPending = collectionOf(communityId, 'rsvps')
        .where('eventId', '==', eventId)
        .where('pending', '==', true)
        .orderBy('updatedAt');
    // Read outside the transaction, which would otherwise hold up everyone who is answering at this moment.
    const { docs: rsvps } = await oldestPending.limit(size).get();
    if (rsvps.length === 0) return false;

    await db.runTransaction(async (transaction) => {
        const memberRefs = rsvps.map((rsvp) => memberRef(communityId, rsvp.get('userId')));
        const [event, ...members] = await readEach([eventRef(communityId, eventId), ...memberRefs], transaction);
        if (!event) return rsvps.forEach((rsvp) => transaction.delete(rsvp.ref));

        const isInvited = invitedTo(event);
        const answers = members.flatMap((member, index) =>
            member && isInvited(member) ? [answerOf(rsvps[index], member, event)] : [],
        );
        const settledIn = await saveSeats(transaction, { communityId, event, answers, now });
        for (const { ref, updateTime } of rsvps) {
            transaction.update(ref, { pending: false, settledIn }, { lastUpdateTime: updateTime });
        }
    });
    return rsvps.length === size;
}

async function settleAll(target) {
    let size = BATCH_SIZE;
    for (let more = true; more;) {
        try {
            more = await settleBatch(target, size);
            size = BATCH_SIZE;
        } catch (error) {
            // An answer was changed, or settled elsewhere, since it was read. Fewer at a time are less likely to be.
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
