import * as v from 'valibot';
import { audienceSchema, isNobody } from './audience.js';
import { requiredText, text, timeZone, wholeNumber } from './fields.js';
import { ITEM_TYPES } from './items.js';
import { LIMITS } from './limits.js';
import { datesOf, repeatObjection, repeatSchema } from './recurrence.js';
import { addDays, daysBetween, instantOf, wallClock, wallClockOf } from './wallClock.js';

const MIDNIGHT = '00:00';
const MAX_REMINDER_MINUTES = 14 * 24 * 60;

export const NOBODY_INVITED = 'Choose who to invite.';

/** A plan's instants. An all-day event runs from its first midnight to the one after its last day. */
export function timesOf({ start, end, replyBy, allDay, timeZone: zone }) {
    return {
        startsAt: instantOf(allDay ? { ...start, time: MIDNIGHT } : start, zone),
        endsAt: instantOf(allDay ? { date: addDays(end.date, 1), time: MIDNIGHT } : end, zone),
        rsvpDeadline: replyBy && instantOf(replyBy, zone),
    };
}

/** The same plan on another first day, at the same times by the clock. */
export function movedTo(plan, date) {
    const days = daysBetween(plan.start.date, date);
    const move = (moment) => moment && { ...moment, date: addDays(moment.date, days) };
    return { ...plan, start: move(plan.start), end: move(plan.end), replyBy: move(plan.replyBy) };
}

/** One plan for each date. */
export const occurrencesOf = (plan) => datesOf(plan.start.date, plan.repeat).map((date) => movedTo(plan, date));

const hasLength = (plan) => timesOf(plan).endsAt > timesOf(plan).startsAt;

/** Rules across fields, tried once each field is good by itself. */
const RULES = {
    end: (plan) => !hasLength(plan) && 'The end must be after the start.',
    replyBy: (plan) => timesOf(plan).rsvpDeadline > timesOf(plan).startsAt && 'Replies must close before the start.',
    repeat: (plan) =>
        repeatObjection(plan.start.date, plan.repeat) ??
        (hasLength(plan) && !occurrencesOf(plan).every(hasLength) && 'The clocks skip this hour on one of the dates.'),
};

/** An event as its organizer describes it: times by the clock in its zone, and perhaps a rule for repeating. */
export const planSchema = v.pipe(
    v.object({
        title: requiredText(LIMITS.title, 'Give the event a title.'),
        start: wallClock,
        end: wallClock,
        allDay: v.boolean(),
        timeZone,
        location: text(LIMITS.location),
        details: text(LIMITS.longText),
        audience: v.pipe(
            audienceSchema,
            v.check((audience) => !isNobody(audience), NOBODY_INVITED),
        ),
        replyBy: v.nullable(wallClock),
        capacity: v.nullable(wholeNumber(1, 100000)),
        maxGuests: wholeNumber(0, LIMITS.guests),
        reminderMinutesBefore: v.nullable(wholeNumber(1, MAX_REMINDER_MINUTES)),
        repeat: v.nullable(repeatSchema),
    }),
    v.rawCheck(({ dataset, addIssue }) => {
        if (dataset.issues) return;
        for (const [key, rule] of Object.entries(RULES)) {
            const message = rule(dataset.value);
            if (message) addIssue({ message, path: [{ key }] });
        }
    }),
);

export const PLAN_DEFAULTS = {
    allDay: false,
    location: '',
    details: '',
    replyBy: null,
    capacity: null,
    maxGuests: 0,
    reminderMinutesBefore: 24 * 60,
    repeat: null,
};

/** The fields of an event that follow from its plan. */
export function fieldsOf(plan) {
    const { start, end, replyBy, audience, ...asPlanned } = plan;
    const invited = {
        invitedEveryone: audience.everyone,
        invitedGroupIds: audience.groupIds,
        invitedUserIds: audience.userIds,
    };
    return { ...asPlanned, ...timesOf(plan), ...invited, ruleDate: plan.repeat && start.date };
}

/** The plan that gives this event, as the first of `dateCount` if it repeats. */
export function planOf(event, dateCount = 1) {
    const { title, allDay, timeZone: zone, location, details, capacity, maxGuests, reminderMinutesBefore } = event;
    return {
        title,
        allDay,
        timeZone: zone,
        location,
        details,
        capacity,
        maxGuests,
        reminderMinutesBefore,
        start: wallClockOf(event.startsAt, zone),
        end: wallClockOf(allDay ? event.endsAt - 1 : event.endsAt, zone),
        replyBy: event.rsvpDeadline && wallClockOf(event.rsvpDeadline, zone),
        audience: ITEM_TYPES.event.audienceOf(event),
        repeat: event.repeat && { ...event.repeat, count: event.repeat.count && dateCount },
    };
}
