import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { openDirectory, toEntry } from '../../functions/domain/directory.js';
import { fieldsOf } from '../../functions/domain/eventPlan.js';
import { guestListsOf } from '../../functions/domain/events.js';
import { reseat } from '../../functions/domain/seating.js';
import { ANSWERS, countSeats, packSeats, placesOf, seatsOf, standingOf } from '../../functions/domain/seats.js';
import { planWith } from '../support/plans.js';

const PEOPLE = 9;
const SEEDED = { seed: 20270107, numRuns: 500 };

const entries = Array.from({ length: PEOPLE }, (_, number) => [
    `u${number}`,
    toEntry({ number, name: `P${number}`, status: 'active', groupIds: [] }),
]);
const directory = openDirectory([{ people: Object.fromEntries(entries) }]);
const planned = fieldsOf(planWith());
const eventOf = (seats, capacity) => ({ ...planned, capacity, seats: packSeats(seats) });

const said = (number, answer, guests = 0) => ({ number, answer, guests, answeredAt: 0 });
const seated = (capacity, ...answers) => reseat([], answers, { capacity, promotes: true }).seats;
const statesOf = (seats) => seats.map(({ number, state, guests }) => `${number} ${state} +${guests}`);

const anyNumber = fc.nat(PEOPLE - 1);
const anyCapacity = fc.option(fc.integer({ min: 1, max: 10 }));
const anyAnswer = fc.tuple(anyNumber, fc.constantFrom('going', ...ANSWERS), fc.nat(3)).map((parts) => said(...parts));
const anyStep = fc.oneof(
    fc.record({ answers: fc.array(anyAnswer, { maxLength: 4 }) }),
    fc.record({ capacity: anyCapacity }),
    fc.record({ leaver: anyNumber }),
);

/** Calls `check(event, before, step)` after each step of many random histories. */
const underAnyHistory = (check) =>
    fc.assert(
        fc.property(anyCapacity, fc.array(anyStep, { minLength: 10, maxLength: 60 }), (firstCapacity, steps) => {
            let event = eventOf([], firstCapacity);
            for (const step of steps) {
                const { answers = [], capacity = event.capacity, leaver } = step;
                const before = event;
                const staying = seatsOf(before).filter(({ number }) => number !== leaver);
                event = eventOf(reseat(staying, answers, { capacity, promotes: true }).seats, capacity);
                check(event, before, step);
            }
        }),
        SEEDED,
    );

const taken = (event) => countSeats(seatsOf(event)).going;
const heldBy = (event, number) => placesOf(seatsOf(event).find((seat) => seat.number === number));

test('no place is granted past the capacity', () =>
    underAnyHistory((event, before) => {
        const wasGranted = seatsOf(event).some(({ number }) => heldBy(event, number) > heldBy(before, number));
        assert.ok(!wasGranted || taken(event) <= (event.capacity ?? Infinity));
    }));

test('no party that fits is left waiting', () =>
    underAnyHistory((event) => {
        const free = (event.capacity ?? Infinity) - taken(event);
        assert.deepEqual(
            seatsOf(event).filter(({ state, guests }) => state === 'waiting' && 1 + guests <= free),
            [],
        );
    }));

test('nobody loses a place through what others do', () =>
    underAnyHistory((event, before, { answers = [], leaver }) => {
        const bystanders = seatsOf(before).filter(
            ({ number }) => number !== leaver && !answers.some((answer) => answer.number === number),
        );
        assert.ok(bystanders.every((seat) => heldBy(event, seat.number) >= placesOf(seat)));
    }));

test('counts equal the lists, and everyone is on exactly one', () =>
    underAnyHistory((event) => {
        const lists = guestListsOf(event, directory);
        const going = lists.going.reduce((sum, { seat }) => sum + 1 + seat.guests, 0);
        assert.deepEqual(countSeats(seatsOf(event)), {
            going,
            maybe: lists.maybe.length,
            no: lists.no.length,
            waiting: lists.waiting.length,
        });
        assert.deepEqual(
            Object.values(lists)
                .flat()
                .map(({ id }) => id)
                .sort(),
            entries.map(([id]) => id),
        );
    }));

test('answers give the same seats in one batch as one at a time and each twice', () =>
    fc.assert(
        fc.property(anyCapacity, fc.array(anyAnswer, { maxLength: 40 }), (capacity, answers) => {
            const singly = answers
                .flatMap((answer) => [answer, answer])
                .reduce((seats, answer) => reseat(seats, [answer], { capacity, promotes: true }).seats, []);
            assert.deepEqual(singly, seated(capacity, ...answers));
        }),
        SEEDED,
    ));

test('a party is never split, a smaller one may pass it, and an edit keeps its turn', () => {
    const seats = seated(
        2,
        said(0, 'going'),
        said(1, 'going', 2),
        said(2, 'going'),
        said(3, 'going', 1),
        said(1, 'going', 1),
    );
    assert.deepEqual(statesOf(seats), ['0 going +0', '1 waiting +1', '2 going +0', '3 waiting +1']);
});

test('asking for more guests than fit keeps the places already held', () => {
    const [seat] = seated(3, said(0, 'going', 1), said(0, 'going', 3));
    assert.deepEqual([seat.state, seat.guests, seat.guestsAsked], ['going', 1, 3]);
});

test('nobody moves up after the start', () => {
    const { seats } = reseat(seated(1, said(0, 'going'), said(1, 'going')), [said(0, 'no')], {
        capacity: 1,
        promotes: false,
    });
    assert.deepEqual(statesOf(seats), ['1 waiting +0', '0 no +0']);
});

test('until the server has answered, a capped event grants nothing', () => {
    assert.equal(standingOf(eventOf([], 5), 0, said(0, 'going')).state, 'requesting');
    assert.equal(standingOf(eventOf([], null), 0, said(0, 'going')).state, 'going');
});
