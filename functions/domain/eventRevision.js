import { difference, minBy, sortBy, union } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { fieldsOf, movedTo, planOf } from './eventPlan.js';
import { CANCELLED } from './events.js';
import { manages } from './permissions.js';
import { datesOf } from './recurrence.js';
import { daysBetween } from './wallClock.js';
import { fold } from './words.js';

const TIMING = ['start', 'end', 'allDay', 'timeZone'];

const dateOf = (event) => planOf(event).start.date;

/** The date that its series gave an event, which stays when that one date is moved. */
const slotOf = (event) => event.ruleDate ?? dateOf(event);

const firstOpen = (event, slots) => slots[0];

function nearestInTheWeek(event, slots) {
    const distance = (slot) => Math.abs(daysBetween(slotOf(event), slot));
    return minBy(
        slots.filter((slot) => distance(slot) < 7),
        distance,
    );
}

/** `[event, slot]` pairs, with either missing. An event keeps its slot if the series still has it, or `moves`. */
function pairWithSlots(events, slots, moves) {
    let open = difference(slots, events.map(slotOf));
    const pairs = events.map((event) => {
        const slot = slots.includes(slotOf(event)) ? slotOf(event) : moves(event, open);
        open = difference(open, [slot]);
        return [event, slot];
    });
    return [...pairs, ...open.map((slot) => [null, slot])];
}

/** Pairs for a series with a new first date. None leaps over those that stay: it is cancelled, and another added. */
function pairAfterMove(events, slots) {
    const pairs = pairWithSlots(events, slots, firstOpen);
    const taken = sortBy(
        pairs.filter(([event, slot]) => event && slot),
        [([event]) => slotOf(event)],
    );
    const keepsOrder = taken.every(([, slot], index) => index === 0 || slot > taken[index - 1][1]);
    return keepsOrder ? pairs : pairWithSlots(events, slots, nearestInTheWeek);
}

/** The slots that a new rule gives from `events` on. Those that the first was put off beyond are earlier dates' own. */
function slotsUnder(repeat, events) {
    const from = slotOf(events[0]);
    if (!repeat) return [from];
    const passed = difference(datesOf(from, { ...repeat, count: null, until: dateOf(events[0]) }), events.map(slotOf));
    return difference(datesOf(from, { ...repeat, count: repeat.count && repeat.count + passed.length }), passed);
}

/** A date's own audience, with those added and without those removed between `from` and `to`. */
function followAudience(own, from, to) {
    const follow = (list) =>
        union(difference(own[list], difference(from[list], to[list])), difference(to[list], from[list]));
    return {
        everyone: from.everyone === to.everyone ? own.everyone : to.everyone,
        groupIds: follow('groupIds'),
        userIds: follow('userIds'),
    };
}

/** The plan from which an edit of `events` starts. One date of a series has no rule to change, nor one to keep to. */
export function planToRevise(events, scope) {
    const plan = planOf(events[0], events.length);
    if (scope === 'date') return { ...plan, repeat: null };
    // From a date that was put off beyond the rule's last, only a count can say what is left.
    const hasRunOut = datesOf(plan.start.date, plan.repeat).length === 0;
    return hasRunOut ? { ...plan, repeat: { ...plan.repeat, count: events.length, until: null } } : plan;
}

/**
 * What editing the first of `events` into `plan` does to them all, as `{ before, after }` for each date. A new date
 * has no `before`, and a date that the series loses is cancelled. Only what the organizer changed is carried to the
 * later dates, so that each keeps whatever was set for it alone.
 */
export function revise(events, plan, scope) {
    const [first] = events;
    if (first.seriesId && scope === 'date') {
        return [
            { before: first, after: { ...first, ...fieldsOf(plan), repeat: first.repeat, ruleDate: first.ruleDate } },
        ];
    }

    const original = planToRevise(events, scope);
    const edited = Object.keys(plan).filter((field) => !isEqual(plan[field], original[field]));
    // Times make sense only together.
    const carried = edited.some((field) => TIMING.includes(field)) ? [...edited, ...TIMING, 'replyBy'] : edited;

    const hasMoved = plan.start.date !== original.start.date;
    const slotsInPlace = edited.includes('repeat') ? slotsUnder(plan.repeat, events) : events.map(slotOf);

    const pairs = hasMoved
        ? pairAfterMove(events, datesOf(plan.start.date, plan.repeat))
        : pairWithSlots(events, slotsInPlace, nearestInTheWeek);
    return pairs.map(([before, slot]) => {
        if (!slot) return { before, after: { ...before, status: 'cancelled', repeat: null, ruleDate: null } };
        if (!before) return { before, after: fieldsOf(movedTo(plan, slot)) };

        const date = slot === slotOf(before) && !(hasMoved && before === first) ? dateOf(before) : slot;
        const own = movedTo(planOf(before), date);
        const wanted = {
            ...movedTo(plan, date),
            audience: followAudience(own.audience, original.audience, plan.audience),
        };
        const changes = Object.fromEntries(carried.map((field) => [field, wanted[field]]));
        return { before, after: { ...before, ...fieldsOf({ ...own, ...changes }), ruleDate: plan.repeat && slot } };
    });
}

/** Leaves out each new date whose day the `series` has already, as an earlier date or one that was moved there. */
export function withoutDoubles(revisions, series) {
    const revised = (event) => revisions.find(({ before }) => before?.id === event.id)?.after ?? event;
    const days = series
        .map(revised)
        .filter((event) => event.repeat)
        .map(dateOf);
    return revisions.filter(({ before, after }) => before || !days.includes(dateOf(after)));
}

export const isRetimed = ({ before, after }) => before.startsAt !== after.startsAt || before.endsAt !== after.endsAt;

export const isCalledOff = ({ before, after }) => before.status === 'scheduled' && after.status === 'cancelled';

const spelling = (location) => fold(location).replace(/[\s.,'-]/g, '');

/**
 * Mending a location's case, accents or punctuation is no move. One letter may be (Mill Road, Hill Road), so any other
 * change counts unless the organizer calls it a correction.
 */
export const isRelocated = ({ before, after, isCorrection }) =>
    !isCorrection && spelling(before.location) !== spelling(after.location);

export function managingObjection(member, event) {
    if (!manages(member, event)) return 'Only organizers and the event’s creator can do this.';
    return event.status === 'cancelled' ? CANCELLED : null;
}
