import { MINUTE } from './time.js';

export const ANSWERS = ['going', 'maybe', 'no'];

export const STATE_NAMES = { going: 'Going', maybe: 'Maybe', no: 'Not going', waiting: 'Waiting', noReply: 'No reply' };

const STATES = [...ANSWERS, 'waiting'];

const unpacked = new WeakMap();

function unpack([number, state, minute, guests = 0, guestsAsked = 0, enteredBy = null]) {
    return { number, state: STATES[state], answeredAt: minute * MINUTE, guests, guestsAsked, enteredBy };
}

/**
 * Everyone's settled answer to an event, in the order of the line: `{ number, state, guests, guestsAsked, answeredAt,
 * enteredBy }`. People are member numbers, and `enteredBy` is null for their own answer.
 */
export function seatsOf(event) {
    if (!unpacked.has(event)) unpacked.set(event, JSON.parse(event.seats).map(unpack));
    return unpacked.get(event);
}

/** Seats are one short string on the event, so that a single read gives its counts and its whole guest list. */
export const packSeats = (seats) =>
    JSON.stringify(
        seats.map(({ number, state, answeredAt, guests, guestsAsked, enteredBy }) => [
            number,
            STATES.indexOf(state),
            Math.floor(answeredAt / MINUTE),
            ...(guestsAsked > 0 || enteredBy !== null ? [guests, guestsAsked, enteredBy] : []),
        ]),
    );

export const placesOf = (seat) => (seat?.state === 'going' ? 1 + seat.guests : 0);

/** Whether someone still has a stake in the event. */
export const isInterested = (seat) => Boolean(seat) && seat.state !== 'no';

/** How many are in each state. Going counts guests too. */
export function countSeats(seats) {
    const counts = { going: 0, maybe: 0, no: 0, waiting: 0 };
    for (const seat of seats) counts[seat.state] += placesOf(seat) || 1;
    return counts;
}

export const placesLeft = ({ capacity }, counts) => (capacity === null ? null : Math.max(0, capacity - counts.going));

/**
 * Where a member stands: `{ answer, state, guests, guestsAsked, position }`, or null before they reply. An `unsettled`
 * answer counts at once, except that only the server can grant a limited place: till then the state is 'requesting'.
 */
export function standingOf(event, number, unsettled) {
    const seats = seatsOf(event);
    const seat = seats.find((candidate) => candidate.number === number);
    const position = seats.filter(({ state }) => state === 'waiting').indexOf(seat) + 1;
    if (!unsettled) return seat ? { ...seat, position, answer: position ? 'going' : seat.state } : null;

    const { answer, guests, sending } = unsettled;
    const needsPlace = answer === 'going' && event.capacity !== null && placesOf(seat) < 1 + guests;
    return { answer, guests, guestsAsked: guests, sending, enteredBy: null, state: needsPlace ? 'requesting' : answer };
}
