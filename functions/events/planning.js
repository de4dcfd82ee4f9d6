import * as v from 'valibot';
import { memberAction } from '../core/action.js';
import { collectionOf, db, idFrom, read, readAll } from '../core/store.js';
import { isNobody, readersOf } from '../domain/audience.js';
import { fieldsOf, NOBODY_INVITED, occurrencesOf, planSchema } from '../domain/eventPlan.js';
import { revise } from '../domain/eventRevision.js';
import { cancellationSchema, fromDateOn, invitedTo, scopeSchema } from '../domain/events.js';
import { id } from '../domain/fields.js';
import { ITEM_TYPES } from '../domain/items.js';
import { invalid } from '../domain/refusal.js';
import { packSeats } from '../domain/seats.js';
import { asDate, MINUTE } from '../domain/time.js';
import { existingAudience } from '../groups/existing.js';
import { readDirectory } from '../members/membership.js';
import { announceRevisions } from './news.js';
import { reseatEvent } from './places.js';
import { eventRef, readManagedEvent } from './refs.js';

const INSTANTS = ['startsAt', 'endsAt', 'rsvpDeadline', 'remindAt', 'chasedAt', 'createdAt'];

const UNANSWERED = { status: 'scheduled', cancelReason: '', seats: packSeats([]), seatsVersion: 0, chasedAt: null };

/** A reminder that is already due, or sent, stays so until the start or the offset changes. */
function remindAtOf({ before, after }, now) {
    const dueAt = (event) => event.reminderMinutesBefore && event.startsAt - event.reminderMinutesBefore * MINUTE;
    if (after.status === 'cancelled') return null;
    if (before && dueAt(before) === dueAt(after)) return before.remindAt;
    return dueAt(after) > now ? dueAt(after) : null;
}

/** Stores new and revised dates with all that follows from them: readers, reminders, seats and notices. */
async function commitRevisions(transaction, call, revisions) {
    const { community, now } = call;
    const directory = await readDirectory(community.id);
    const numbered = revisions.map(({ before, after }) => ({
        before,
        after: { ...after, revision: before ? before.revision + 1 : 0 },
    }));

    for (const revision of numbered) {
        const { id: eventId, ...event } = revision.after;
        const isInvited = invitedTo(event);
        const stays = (seat) => isInvited(directory.numbered(seat.number));
        const fields = {
            ...event,
            ...(await reseatEvent(transaction, { communityId: community.id, event: revision.after, stays, now })),
            readers: readersOf(ITEM_TYPES.event.audienceOf(event), event.createdBy),
            remindAt: remindAtOf(revision, now),
        };
        for (const field of INSTANTS) fields[field] = asDate(fields[field]);
        transaction.set(eventRef(community.id, eventId), fields);
    }
    announceRevisions(transaction, call, numbered, directory);
}

async function withExistingAudience(communityId, plan) {
    const audience = await existingAudience(communityId, plan.audience);
    if (isNobody(audience)) throw invalid('audience', NOBODY_INVITED);
    return { ...plan, audience };
}

/** The event that an action names, and after it the later dates of its series if the scope takes them in. */
async function readScope(call, transaction) {
    const event = await readManagedEvent(call, transaction);
    if (!event.seriesId || call.input.scope === 'date') return [event];
    const series = await readAll(
        collectionOf(call.community.id, 'events').where('seriesId', '==', event.seriesId),
        transaction,
    );
    return fromDateOn(event, series);
}

export const createEvent = memberAction(
    { input: planSchema, permission: 'createEvents', creates: true },
    async (call) => {
        const { community, member, input, now, newId } = call;
        const plan = await withExistingAudience(community.id, input);
        const origin = { ...UNANSWERED, seriesId: plan.repeat && newId, createdBy: member.id, createdAt: now };
        const revisions = occurrencesOf(plan).map((occurrence, index) => ({
            before: null,
            after: { ...origin, ...fieldsOf(occurrence), id: index === 0 ? newId : idFrom(newId, index) },
        }));
        await db.runTransaction(async (transaction) => {
            if (!(await read(eventRef(community.id, newId), transaction)))
                await commitRevisions(transaction, call, revisions);
        });
        return { eventId: newId };
    },
);

export const editEvent = memberAction(
    { input: v.intersect([v.object({ eventId: id, scope: scopeSchema }), planSchema]) },
    async (call) => {
        const { eventId, scope, ...input } = call.input;
        const plan = await withExistingAudience(call.community.id, input);
        await db.runTransaction(async (transaction) => {
            const events = await readScope(call, transaction);
            const [{ createdBy, seriesId, revision }] = events;
            const revisions = revise(events, plan, scope).map(({ before, after }, index) => ({
                before,
                after: {
                    ...(before ?? {
                        ...UNANSWERED,
                        id: idFrom(eventId, revision, index),
                        createdBy,
                        createdAt: call.now,
                    }),
                    ...after,
                    seriesId: after.repeat && (seriesId ?? idFrom(eventId, revision)),
                },
            }));
            await commitRevisions(transaction, call, revisions);
        });
    },
);

export const cancelEvent = memberAction({ input: v.object({ eventId: id, ...cancellationSchema.entries }) }, (call) =>
    db.runTransaction(async (transaction) => {
        const events = (await readScope(call, transaction)).filter((event) => event.status === 'scheduled');
        const cancel = (before) => ({
            before,
            after: { ...before, status: 'cancelled', cancelReason: call.input.reason },
        });
        await commitRevisions(transaction, call, events.map(cancel));
    }),
);
