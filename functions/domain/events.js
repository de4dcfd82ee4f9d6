import * as v from 'valibot';
import { addressedBy } from './audience.js';
import { requiredText, text } from './fields.js';
import { ITEM_TYPES } from './items.js';
import { LIMITS } from './limits.js';
import { seatsOf } from './seats.js';

export const CANCELLED = 'This event is cancelled.';

/** Whether a change is for one date of a series, or for it and those that follow. */
export const scopeSchema = v.optional(v.picklist(['date', 'following']), 'date');

export const UPDATE_AUDIENCES = [
    { value: 'coming', label: 'Going and Maybe', states: ['going', 'maybe'] },
    { value: 'going', label: 'Going', states: ['going'] },
    { value: 'maybe', label: 'Maybe', states: ['maybe'] },
    { value: 'waiting', label: 'Waiting', states: ['waiting'] },
    { value: 'invited', label: 'Everyone invited', states: ['going', 'maybe', 'no', 'waiting', 'noReply'] },
];

export const updateSchema = v.object({
    to: v.picklist(UPDATE_AUDIENCES.map(({ value }) => value)),
    message: requiredText(LIMITS.message, 'Write your update.'),
});

export const cancellationSchema = v.object({ scope: scopeSchema, reason: v.optional(text(LIMITS.description), '') });

/** A test for whether a member, or a person of the directory, is invited. */
export const invitedTo = (event) => addressedBy(ITEM_TYPES.event.audienceOf(event));

export const locksAt = (event) => Math.min(event.startsAt, event.rsvpDeadline ?? Infinity);

export const isAhead = (event, now) => event.status === 'scheduled' && now < event.startsAt;

export function answerObjection(event, now) {
    if (event.status === 'cancelled') return CANCELLED;
    if (now >= event.endsAt) return 'This event is over.';
    if (now >= event.startsAt) return 'This event has started.';
    return now >= locksAt(event) ? 'Replies are closed.' : null;
}

/** `{ id, person, seat }` rows for each state and for `noReply`: the waiting in their turn, the rest by name. */
export function guestListsOf(event, directory) {
    const lists = { going: [], maybe: [], no: [], waiting: [], noReply: [] };
    const add = (person, seat) => lists[seat?.state ?? 'noReply'].push({ id: person.id, person, seat });
    const isInvited = invitedTo(event);
    const unlisted = new Map(seatsOf(event).map((seat) => [seat.number, seat]));

    for (const person of directory.active) {
        const seat = unlisted.get(person.number);
        if (seat?.state === 'waiting' || !(seat || isInvited(person))) continue;
        add(person, seat);
        unlisted.delete(person.number);
    }
    // What is left is the line, and former members at events that have begun.
    for (const seat of unlisted.values())
        add(directory.numbered(seat.number) ?? directory.person(`${seat.number}`), seat);
    return lists;
}

/** An event, and then the later dates of its `series` in order. */
export const fromDateOn = (event, series) => [
    event,
    ...series
        .filter(({ id, startsAt }) => id !== event.id && startsAt >= event.startsAt)
        .sort((a, b) => a.startsAt - b.startsAt),
];

export const canAnswer = (event, member, now) => !answerObjection(event, now) && invitedTo(event)(member);

/** The ids of the members on some of an event's lists, without the one who is writing to them. */
export const recipientsOn = (lists, states, senderId) =>
    states
        .flatMap((state) => lists[state])
        .filter(({ id, person }) => person.status === 'active' && id !== senderId)
        .map(({ id }) => id);
