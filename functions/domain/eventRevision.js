import { zip } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { fieldsOf, movedTo, planOf } from './eventPlan.js';
import { datesOf } from './recurrence.js';
import { fold } from './words.js';

const TIMING = ['start', 'end', 'allDay', 'timeZone', 'replyBy'];

const dateOf = (event) => planOf(event).start.date;

/** Events stay on their date where the series still has it; the others take the remaining dates in order. */
function pairWithDates(events, dates) {
    const eventOn = new Map(events.map((event) => [dateOf(event), event]));
    const staying = dates.filter((date) => eventOn.has(date)).map((date) => [eventOn.get(date), date]);
    const moving = events.filter((event) => !staying.some(([stays]) => stays === event));
    const openDates = dates.filter((date) => !eventOn.has(date));
    return [...zip(moving, openDates), ...staying];
}

/**
 * What editing the first of `events` into `plan` does to them all, as `{ before, after }` for each date. A new date
 * has no `before`, and a date that the series loses is cancelled. Only what the organizer changed is carried to the
 * later dates, so that each keeps whatever was set for it alone.
 */
export function revise(events, plan, scope) {
    const [first] = events;
    if (first.seriesId && scope === 'date')
        return [{ before: first, after: { ...first, ...fieldsOf(plan), repeat: first.repeat } }];

    const original = planOf(first, events.length);
    const edited = Object.keys(plan).filter((field) => !isEqual(plan[field], original[field]));
    // Times make sense only together.
    const carried = edited.some((field) => TIMING.includes(field) && field !== 'replyBy')
        ? [...edited, ...TIMING]
        : edited;
    const keepsDates = plan.start.date === original.start.date && !edited.includes('repeat');
    const pairs = keepsDates
        ? events.map((event) => [event, dateOf(event)])
        : pairWithDates(events, datesOf(plan.start.date, plan.repeat));

    return pairs.map(([before, date]) => {
        if (!date) return { before, after: { ...before, status: 'cancelled', repeat: null } };
        const wanted = movedTo(plan, date);
        if (!before) return { before: null, after: fieldsOf(wanted) };
        const changes = Object.fromEntries(carried.map((field) => [field, wanted[field]]));
        return { before, after: { ...before, ...fieldsOf({ ...movedTo(planOf(before), date), ...changes }) } };
    });
}

export const isRetimed = ({ before, after }) => before.startsAt !== after.startsAt || before.endsAt !== after.endsAt;

export const isCalledOff = ({ before, after }) => before.status === 'scheduled' && after.status === 'cancelled';

const spelling = (location) => fold(location).replace(/[\s.,'-]/g, '');

/** Mending a location's case, accents or punctuation is no move. Any other change may be, so it counts as one. */
export const isRelocated = ({ before, after }) => spelling(before.location) !== spelling(after.location);
