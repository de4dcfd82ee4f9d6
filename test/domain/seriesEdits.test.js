import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { fieldsOf, movedTo, occurrencesOf } from '../../functions/domain/eventPlan.js';
import { planToRevise, revise, withoutDoubles } from '../../functions/domain/eventRevision.js';
import { fromDateOn } from '../../functions/domain/events.js';
import { weekdayOf } from '../../functions/domain/recurrence.js';
import { addDays } from '../../functions/domain/wallClock.js';
import { on, planWith, repeating } from '../support/plans.js';

const SEEDED = { seed: 20270108, numRuns: 500 };

const shifted = (plan, days) => movedTo(plan, addDays(plan.start.date, days));

/** What an organizer may do from one date of a series: its scope, and the change to the plan. */
const EDITS = {
    rename: ['following', (plan) => ({ ...plan, title: `${plan.title}!` })],
    moveOne: ['date', shifted],
    moveAll: [
        'following',
        (plan, days) => {
            const moved = shifted(plan, days);
            const until = plan.repeat.until && addDays(plan.repeat.until, Math.max(days, 0));
            return { ...moved, repeat: { ...plan.repeat, weekdays: [weekdayOf(moved.start.date)], until } };
        },
    ],
    extend: [
        'following',
        ({ repeat: { count, until, ...rule }, ...plan }) => ({
            ...plan,
            repeat: { ...rule, count: count && count + 2, until: until && addDays(until, 14) },
        }),
    ],
};

const repeats = fc.constantFrom(repeating(4), repeating(null, { until: '2027-05-11' }));
const edits = fc.array(
    fc.record({
        kind: fc.constantFrom(...Object.keys(EDITS)),
        from: fc.nat(7),
        days: fc.integer({ min: -22, max: 22 }),
    }),
    { maxLength: 4 },
);

/** Plays any few edits on a series, and calls `inspect({ kind, revisions, series })` after each. */
function afterEachEdit(inspect) {
    const play = (repeat, steps) => {
        let lastId = 0;
        const born = (fields) => ({ id: ++lastId, seriesId: 'series', status: 'scheduled', ...fields });
        let series = occurrencesOf(planWith({ ...on('2027-04-20'), repeat })).map((plan) => born(fieldsOf(plan)));
        for (const { kind, from, days } of steps) {
            const scheduled = series.filter(({ status }) => status === 'scheduled');
            const event = scheduled[from % scheduled.length];
            const [scope, change] = EDITS[kind];
            const events = scope === 'date' ? [event] : fromDateOn(event, series);
            const revisions = withoutDoubles(revise(events, change(planToRevise(events, scope), days), scope), series);
            const revised = revisions.map(({ before, after }) => (before ? after : born(after)));
            const untouched = series.filter((date) => !events.includes(date));
            series = sortBy([...untouched, ...revised.filter((date) => date.repeat)], ['startsAt']);
            inspect({ kind, revisions, series });
        }
    };
    fc.assert(fc.property(repeats, edits, play), SEEDED);
}

test('no edit adds a date at a time that the series already has', () =>
    afterEachEdit(({ revisions, series }) => {
        for (const { after } of revisions.filter(({ before }) => !before))
            assert.equal(series.filter(({ startsAt }) => startsAt === after.startsAt).length, 1);
    }));

test('a new title adds, moves and cancels no date', () =>
    afterEachEdit(({ kind, revisions }) => {
        for (const { before, after } of kind === 'rename' ? revisions : [])
            assert.deepEqual([after.startsAt, after.status], [before?.startsAt, before?.status]);
    }));
