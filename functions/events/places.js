import { runEach } from '../core/runEach.js';
import { collectionOf, db, read, readAll } from '../core/store.js';
import { invitedTo, isAhead } from '../domain/events.js';
import { reseat } from '../domain/seating.js';
import { packSeats, seatsOf } from '../domain/seats.js';
import { memberRef, readDirectory } from '../members/membership.js';
import { announce } from '../notifications/announce.js';
import { eventRef } from './refs.js';
import { noticeAbout } from './wording.js';

const KEYS_PER_QUERY = 30;

/**
 * The one way that seats change. Keeps the seats that `stays` accepts, takes the `answers`, and fills free places from
 * the line. Returns the fields to store, and tells those who moved up through `writer`, in the same commit.
 */
export async function reseatEvent(writer, { communityId, event, answers = [], stays = () => true, now }) {
    const ahead = isAhead(event, now);
    const kept = ahead ? seatsOf(event).filter(stays) : seatsOf(event);
    const { seats, movedUp } = reseat(kept, answers, { capacity: event.capacity, promotes: ahead });
    const seatsVersion = event.seatsVersion + 1;
    if (movedUp.length > 0) {
        const directory = await readDirectory(communityId);
        announce(
            writer,
            movedUp.map((number) => directory.numbered(number).id),
            {
                ...noticeAbout(communityId, event, 'movedUp', seatsVersion),
                title: `You have a place: ${event.title}`,
            },
        );
    }
    return { seats: packSeats(seats), seatsVersion };
}

/** Frees someone's places at the coming events that invited them only through the keys they have lost. */
export async function freeLostPlaces({ communityId, userId, number, lostKeys, now }) {
    const coming = collectionOf(communityId, 'events').where('endsAt', '>', new Date(now));
    const affected =
        lostKeys.length > KEYS_PER_QUERY ? coming : coming.where('readers', 'array-contains-any', lostKeys);
    const seated = (await readAll(affected)).filter((event) => seatsOf(event).some((seat) => seat.number === number));

    await runEach(seated, ({ id }) =>
        db.runTransaction(async (transaction) => {
            const event = await read(eventRef(communityId, id), transaction);
            const member = await read(memberRef(communityId, userId));
            if (!event || (member && invitedTo(event)(member))) return;
            const stays = (seat) => seat.number !== number;
            transaction.update(
                eventRef(communityId, id),
                await reseatEvent(transaction, { communityId, event, stays, now }),
            );
        }),
    );
}
