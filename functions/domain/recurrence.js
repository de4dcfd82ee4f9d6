import * as v from 'valibot';
import { wholeNumber } from './fields.js';
import { LIMITS } from './limits.js';
import { calendarDate, dayOf } from './wallClock.js';

const TOO_MANY = `A series can have at most ${LIMITS.seriesDates} dates.`;

const weekdayFrom = (first, weekday) => first.plus({ days: (weekday - first.weekday + 7) % 7 });

export const weekdayOf = (date) => dayOf(date).weekday;

export const nthWeekdayOf = (date) => Math.ceil(dayOf(date).day / 7);

export const isLastWeekday = (date) => dayOf(date).day + 7 > dayOf(date).daysInMonth;

/** Each pattern's candidates in the week or month that begins at `first`. Weeks begin on Monday, as in RFC 5545. */
const PATTERNS = {
    weekly: (first, start, { weekdays }) => [...new Set(weekdays)].sort().map((weekday) => weekdayFrom(first, weekday)),
    monthlyByDate: (first, start) => [first.plus({ days: start.day - 1 })],
    monthlyByWeekday: (first, start) => [
        weekdayFrom(first, start.weekday).plus({ weeks: Math.ceil(start.day / 7) - 1 }),
    ],
    monthlyByLastWeekday: (first, start) => [weekdayFrom(first.plus({ days: first.daysInMonth - 7 }), start.weekday)],
};

/** A series ends after `count` dates or on the date `until`; the other is null. */
export const repeatSchema = v.pipe(
    v.object({
        pattern: v.picklist(Object.keys(PATTERNS)),
        every: wholeNumber(1, 52),
        weekdays: v.pipe(v.array(wholeNumber(1, 7)), v.nonEmpty('Choose at least one day.'), v.maxLength(7)),
        count: v.nullable(
            v.pipe(wholeNumber(1, Infinity, 'Enter the number of dates.'), v.maxValue(LIMITS.seriesDates, TOO_MANY)),
        ),
        until: v.nullable(calendarDate),
    }),
    v.check(({ count, until }) => (count === null) !== (until === null), 'Say when the series ends.'),
);

/** The calendar dates of a series, stopping one past the limit. A month that lacks the date is skipped. */
export function datesOf(startDate, repeat) {
    if (!repeat) return [startDate];
    const start = dayOf(startDate);
    const unit = repeat.pattern === 'weekly' ? 'week' : 'month';
    const dates = [];
    for (let first = start.startOf(unit); ; first = first.plus({ [unit]: repeat.every })) {
        for (const candidate of PATTERNS[repeat.pattern](first, start, repeat)) {
            if (candidate < start || !candidate.hasSame(first, unit)) continue;
            if (repeat.until && candidate > dayOf(repeat.until)) return dates;
            if (dates.push(candidate.toISODate()) === (repeat.count ?? LIMITS.seriesDates + 1)) return dates;
        }
    }
}

export function repeatObjection(startDate, repeat) {
    const dates = datesOf(startDate, repeat);
    if (dates.length === 0) return 'The series ends before its first date.';
    if (dates.length > LIMITS.seriesDates) return TOO_MANY;
    return v.is(calendarDate, dates.at(-1)) ? null : 'The series runs too far into the future.';
}
