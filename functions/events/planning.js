import { mapValues, pick, sumBy } from 'es-toolkit';
import * as v from 'valibot';
import { memberAction } from '../core/action.js';
import { collectionOf, db, idFrom, read, readAll } from '../core/store.js';
import { isNobody, readersOf } from '../domain/audience.js';
import { fieldsOf, NOBODY_INVITED, occurrencesOf, planSchema } from '../domain/eventPlan.js';
import { revise, withoutDoubles } from '../domain/eventRevision.js';
import { cancellationSchema, fromDateOn, scopeSchema } from '../domain/events.js';
import { id } from '../domain/fields.js';
import { ITEM_TYPES } from '../domain/items.js';
import { LIMITS } from '../domain/limits.js';
import { permissionObjection } from '../domain/permissions.js';
import { invalid, refuseIf } from '../domain/refusal.js';
import { reseatEvent } from '../domain/seating.js';
import { packSeats } from '../domain/seats.js';
import { asDate, DAY, MINUTE } from '../domain/time.js';
import { addDays, instantOf, wallClockOf } from '../domain/wallClock.js';
import { formatCount } from '../domain/words.js';
import { existingAudience } from '../groups/existing.js';
import { readDirectory } from '../members/membership.js';
import { announceRevisions } from './news.js';
import { eventRef, readManagedEvent } from './refs.js';

const INSTANTS = ['startsAt', 'endsAt', 'rsvpDeadline', 'remindAt', 'chasedAt', 'createdAt'];

const TOO_MANY_NAMES = `A series can name at most ${formatCount(LIMITS.namesPerSeries)} people and groups, counting each date. Invite them as a group.`;

const UNANSWERED = { status: 'scheduled', cancelReason: '', seats: packSeats([]), seatsVersion: 0, chasedAt: null };

// An all-day event starts at midnight, when nobody wants a reminder.
const MORNING = '09:00';

function dueAt({ startsAt, allDay, timeZone, reminderMinutesBefore }) {
    if (reminderMinutesBefore === null) return null;
    const notice = reminderMinutesBefore * MINUTE;
    if (!allDay) return startsAt - notice;
    const date = addDays(wallClockOf(startsAt, timeZone).date, -Math.ceil(notice / DAY));
    return instantOf({ date, time: MORNING }, timeZone);
}

/** A reminder that is already due, or sent, stays so until the start or the offset changes. */
function remindAtOf({ before, after }, now) {
    if (after.status === 'cancelled') return null;
    if (before && dueAt(before) === dueAt(after)) return before.remindAt;
    return dueAt(after) > now ? dueAt(after) : null;
}

/** Stores new and revised dates with all that follows from them: readers, reminders, seats and notices. */
async function commitRevisions(transaction, call, revisions) {
    const { community, input, now } = call;
    const named = sumBy(revisions, ({ after }) => after.invitedGroupIds.length + after.invitedUserIds.length);
    if (named > LIMITS.namesPerSeries) throw invalid('audience', TOO_MANY_NAMES);

    const directory = await readDirectory(community.id);
    const settled = revisions.map(({ before, after }) => {
        const { movedUp, ...seating } = reseatEvent(after, { directory, now });
        const derived = {
            revision: before ? before.revision + 1 : 0,
            readers: readersOf(ITEM_TYPES.event.audienceOf(after), after.createdBy),
            remindAt: remindAtOf({ before, after }, now),
        };
        return { before, after: { ...after, ...seating, ...derived }, movedUp, isCorrection: input.isCorrection };
    });
    for (const {
        after: { id: eventId, ...event },
    } of settled) {
        transaction.set(eventRef(community.id, eventId), { ...event, ...mapValues(pick(event, INSTANTS), asDate) });
    }
    announceRevisions(transaction, call, settled, directory);
}

async function withExistingAudience(communityId, plan) {
    const audience = await existingAudience(communityId, plan.audience);
    if (isNobody(audience)) throw invalid('audience', NOBODY_INVITED);
    return { ...plan, audience };
}

/** The `events` that an action reaches: the one that it names, then the later ones if the scope takes in its `series`. */
async function readScope(call, transaction) {
    const event = await readManagedEvent(call, transaction);
    if (!event.seriesId || call.input.scope === 'date') return { events: [event], series: [] };
    const series = await readAll(
        collectionOf(call.community.id, 'events').where('seriesId', '==', event.seriesId),
        transaction,
    );
    return { events: fromDateOn(event, series), series };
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
    {
        input: v.intersect([
            v.object({ eventId: id, scope: scopeSchema, isCorrection: v.optional(v.boolean(), false) }),
            planSchema,
        ]),
    },
    async (call) => {
        const { eventId, scope, isCorrection, ...input } = call.input;
        const plan = await withExistingAudience(call.community.id, input);
        await db.runTransaction(async (transaction) => {
            const { events, series } = await readScope(call, transaction);
            const [{ createdBy, seriesId, revision }] = events;
            const revisions = withoutDoubles(revise(events, plan, scope), series).map(({ before, after }, index) => ({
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
            if (revisions.some(({ before }) => !before)) {
                refuseIf(permissionObjection(call.community, call.member, 'createEvents'));
            }
            await commitRevisions(transaction, call, revisions);
        });
    },
);

export const cancelEvent = memberAction({ input: v.object({ eventId: id, ...cancellationSchema.entries }) }, (call) =>
    db.runTransaction(async (transaction) => {
        const { events } = await readScope(call, transaction);
        const scheduled = events.filter((event) => event.status === 'scheduled');
        const cancel = (before) => ({
            before,
            after: { ...before, status: 'cancelled', cancelReason: call.input.reason },
        });
        await commitRevisions(transaction, call, scheduled.map(cancel));
    }),
);
