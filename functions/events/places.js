import { runEach } from '../core/runEach.js';
import { collectionOf, db, read, readAll } from '../core/store.js';
import { reseatEvent } from '../domain/seating.js';
import { seatsOf } from '../domain/seats.js';
import { readDirectory } from '../members/membership.js';
import { announce } from '../notifications/announce.js';
import { eventRef } from './refs.js';
import { noticeAbout } from './wording.js';

const KEYS_PER_QUERY = 30;

/** Stores the outcome of `reseatEvent`, and in the same commit tells those who moved up. */
export async function saveSeats(writer, { communityId, event, ...change }, precondition = { exists: true }) {
    const { movedUp, ...seating } = reseatEvent(event, change);
    writer.update(eventRef(communityId, event.id), seating, precondition);
    if (movedUp.length > 0) {
        const directory = change.directory ?? (await readDirectory(communityId));
        announce(
            writer,
            movedUp.map((number) => directory.numbered(number).id),
            {
                ...noticeAbout(communityId, event, 'movedUp', seating.seatsVersion),
                title: `You have a place: ${event.title}`,
            },
        );
    }
}

/** Frees someone's places at the coming events that invited them only through the keys they have lost. */
export async function freeLostPlaces({ communityId, number, lostKeys, now }) {
    const coming = collectionOf(communityId, 'events').where('endsAt', '>', new Date(now));
    const affected =
        lostKeys.length > KEYS_PER_QUERY ? coming : coming.where('readers', 'array-contains-any', lostKeys);
    const isSeated = (event) => seatsOf(event).some((seat) => seat.number === number);

    await runEach((await readAll(affected)).filter(isSeated), ({ id }) =>
        db.runTransaction(async (transaction) => {
            const event = await read(eventRef(communityId, id), transaction);
            if (!event || !isSeated(event)) return;
            await saveSeats(transaction, { communityId, event, directory: await readDirectory(communityId), now });
        }),
    );
}
