import { invitedTo, isAhead } from './events.js';
import { countSeats, packSeats, placesOf, seatsOf } from './seats.js';

/** The seats of one event while they are being changed. A map keeps its order, and that order is the line. */
class Seating {
    movedUp = new Set();

    constructor(seats, { capacity, promotes }) {
        this.seats = new Map(seats.map((seat) => [seat.number, seat]));
        this.free = (capacity ?? Infinity) - countSeats(seats).going;
        this.promotes = promotes;
    }

    #put(seat, { keepsTurn }) {
        this.free += placesOf(this.seats.get(seat.number)) - placesOf(seat);
        if (!keepsTurn) this.seats.delete(seat.number);
        this.seats.set(seat.number, seat);
    }

    /** The first parties in line that fit move up. */
    promote() {
        for (const seat of this.seats.values()) {
            if (!this.promotes || this.free <= 0) return;
            if (seat.state !== 'waiting' || 1 + seat.guests > this.free) continue;
            this.#put({ ...seat, state: 'going' }, { keepsTurn: true });
            this.movedUp.add(seat.number);
        }
    }

    take({ number, answer, guests, answeredAt, enteredBy = null }) {
        const held = this.seats.get(number);
        const party = answer === 'going' ? guests : 0;
        const seat = { number, state: answer, guests: party, guestsAsked: party, answeredAt, enteredBy };
        const fits = placesOf(seat) - placesOf(held) <= Math.max(0, this.free);

        if (answer !== 'going') this.movedUp.delete(number);
        if (fits) this.#put(seat, { keepsTurn: held?.state === answer });
        else if (held?.state === 'going') this.#put({ ...seat, guests: held.guests }, { keepsTurn: true });
        else this.#put({ ...seat, state: 'waiting' }, { keepsTurn: held?.state === 'waiting' });

        if (placesOf(seat) < placesOf(held)) this.promote();
    }
}

/** Seats after `answers`, taken in order under `{ capacity, promotes }`, and the numbers that moved up from the line. */
export function reseat(seats, answers, terms) {
    const seating = new Seating(seats, terms);
    seating.promote();
    for (const answer of answers) seating.take(answer);
    return { seats: [...seating.seats.values()], movedUp: [...seating.movedUp] };
}

/**
 * The one way that an event's seats change: `{ seats, seatsVersion, movedUp }` after `answers`. Until the start the
 * line moves up and, given the `directory`, whoever is no longer invited loses their seat.
 */
export function reseatEvent(event, { answers = [], directory, now }) {
    const ahead = isAhead(event, now);
    const isInvited = invitedTo(event);
    const kept = seatsOf(event).filter(({ number }) => !ahead || !directory || isInvited(directory.numbered(number)));
    const { seats, movedUp } = reseat(kept, answers, { capacity: event.capacity, promotes: ahead });
    return { seats: packSeats(seats), seatsVersion: event.seatsVersion + 1, movedUp };
}
