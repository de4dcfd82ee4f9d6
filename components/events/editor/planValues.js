import { timesOf } from '../../../functions/domain/eventPlan';
import { isLastWeekday, weekdayOf } from '../../../functions/domain/recurrence';
import { instantOf, wallClockOf } from '../../../functions/domain/wallClock';

export const PASSED = 'This has passed, so nobody can reply';

// Lengths are kept by the clock, whatever the zone does meanwhile.
const onTheClock = (moment) => instantOf(moment, 'UTC');

/** The rule of a series whose first date has moved. */
function followStart(repeat, from, to) {
    if (from === to) return repeat;
    if (repeat.pattern === 'monthlyByLastWeekday' && !isLastWeekday(to))
        return { ...repeat, pattern: 'monthlyByWeekday' };
    if (repeat.weekdays.includes(weekdayOf(to))) return repeat;
    // A date that was moved alone is on none of the rule's days, and once a week must stay once a week.
    const left = repeat.weekdays.length === 1 ? repeat.weekdays[0] : weekdayOf(from);
    return { ...repeat, weekdays: [...repeat.weekdays.filter((day) => day !== left), weekdayOf(to)] };
}

/**
 * The changes to a form that a new start brings: the end and the deadline move along. While a date is half typed there
 * is no start, so `lastStart` remembers the one that they were measured from. The repeat follows from
 * `beforeMove`, the rule and the date as they were chosen together, so that dates passed on the way leave no trace.
 */
export function withStart({ lastStart, end, replyBy, repeat, beforeMove }, start) {
    const shift = onTheClock(start) - onTheClock(lastStart);
    if (Number.isNaN(shift)) return { start };
    const move = (moment) =>
        moment && !Number.isNaN(onTheClock(moment)) ? wallClockOf(onTheClock(moment) + shift, 'UTC') : moment;
    const chosen = beforeMove ?? { repeat, date: lastStart.date };
    return {
        start,
        lastStart: start,
        end: move(end),
        replyBy: move(replyBy),
        repeat: chosen.repeat && followStart(chosen.repeat, chosen.date, start.date),
        beforeMove: start.date === chosen.date ? null : chosen,
    };
}

export const withRepeat = (repeat) => ({ repeat, beforeMove: null });

/** An event that is still to come, but that nobody could answer, is rarely meant. */
export function deadlineWarning(values, now) {
    const { startsAt, rsvpDeadline } = timesOf(values);
    return values.replyBy && rsvpDeadline < now && now < startsAt ? PASSED : null;
}

export const valuesOf = (plan) => ({ ...plan, lastStart: plan.start });

/** A text field's props for a whole number that may be left empty. */
export const numberField = (value, onChange, whenEmpty = null) => ({
    inputMode: 'numeric',
    value: value === whenEmpty ? '' : String(value),
    onChange: (typed) =>
        onChange(typed.trim() === '' ? whenEmpty : /^\s*\d{1,9}\s*$/.test(typed) ? Number(typed) : typed),
});
