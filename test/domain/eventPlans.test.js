import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOBODY } from '../../functions/domain/audience.js';
import { fieldsOf, occurrencesOf, planOf, planSchema, timesOf } from '../../functions/domain/eventPlan.js';
import { check } from '../../functions/domain/fields.js';
import { datesOf } from '../../functions/domain/recurrence.js';
import { HOUR } from '../../functions/domain/time.js';
import { on, planWith, repeating, TUESDAY } from '../support/plans.js';

const startsOf = (changes) =>
    occurrencesOf(planWith(changes)).map((plan) => new Date(timesOf(plan).startsAt).toISOString().slice(0, 16));

test('weekly at 18:00 in Stockholm keeps its clock time when the clocks change', () => {
    assert.deepEqual(
        startsOf({ ...on('2027-10-21'), timeZone: 'Europe/Stockholm', repeat: repeating(3, { weekdays: [4] }) }),
        ['2027-10-21T16:00', '2027-10-28T16:00', '2027-11-04T17:00'],
    );
});

test('09:00 on 12 June in Los Angeles is 16:00Z', () => {
    assert.deepEqual(startsOf({ ...on('2027-06-12', '09:00'), timeZone: 'America/Los_Angeles' }), ['2027-06-12T16:00']);
});

const SERIES = {
    'the last Friday of each month': [
        '2027-01-29',
        repeating(4, { pattern: 'monthlyByLastWeekday' }),
        '01-29 02-26 03-26 04-30',
    ],
    'the second Tuesday of every other month': [
        '2027-01-12',
        repeating(3, { pattern: 'monthlyByWeekday', every: 2 }),
        '01-12 03-09 05-11',
    ],
    'the fifth Friday, in months that have one': [
        '2027-01-29',
        repeating(3, { pattern: 'monthlyByWeekday' }),
        '01-29 04-30 07-30',
    ],
    'the 31st, in months that have one': [
        '2027-01-31',
        repeating(3, { pattern: 'monthlyByDate' }),
        '01-31 03-31 05-31',
    ],
    'two days of every other week, through the last date': [
        '2027-01-07',
        repeating(null, { every: 2, weekdays: [4, 2], until: '2027-02-02' }),
        '01-07 01-19 01-21 02-02',
    ],
};

for (const [name, [start, repeat, dates]] of Object.entries(SERIES)) {
    test(`a series falls on ${name}`, () =>
        assert.deepEqual(
            datesOf(start, repeat),
            dates.split(' ').map((date) => `2027-${date}`),
        ));
}

test('an all-day weekend covers its days, the extra hour included, and is edited as those days', () => {
    const plan = planWith({
        allDay: true,
        timeZone: 'Europe/Stockholm',
        start: on('2027-10-30').start,
        end: on('2027-10-31').end,
    });
    const event = fieldsOf(plan);
    assert.equal(event.endsAt - event.startsAt, 49 * HOUR);
    assert.deepEqual(fieldsOf(planOf(event)), event);
});

const REFUSED = [
    ['end', on(TUESDAY, '18:00', '18:00'), /after the start/],
    ['start', on('2027-02-30'), /Choose a date/],
    ['start', on(TUESDAY, ''), /Choose a time/],
    ['title', { title: ' ' }, /title/],
    ['details', { details: 'x'.repeat(5001) }, /5,000/],
    ['audience', { audience: NOBODY }, /who to invite/],
    ['capacity', { capacity: 'ten' }, /number/],
    ['replyBy', { replyBy: { date: TUESDAY, time: '18:01' } }, /before the start/],
    ['repeat', { repeat: repeating(105) }, /104/],
    ['repeat', { repeat: repeating(null, { until: '2199-01-01' }) }, /104/],
    ['repeat', { repeat: repeating(null, { until: '2001-01-01' }) }, /before its first date/],
];

for (const [field, changes, message] of REFUSED) {
    test(`a plan is refused at its ${field}: ${message.source}`, () =>
        assert.match(check(planSchema, planWith(changes)).errors[field], message));
}
