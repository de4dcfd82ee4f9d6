import * as v from 'valibot';
import { memberAction } from '../core/action.js';
import { runEach } from '../core/runEach.js';
import { db, read } from '../core/store.js';
import {
    answerObjection,
    guestListsOf,
    isAhead,
    recipientsOn,
    UPDATE_AUDIENCES,
    updateSchema,
} from '../domain/events.js';
import { id } from '../domain/fields.js';
import { nudgeObjection } from '../domain/nudges.js';
import { refuseIf } from '../domain/refusal.js';
import { asDate } from '../domain/time.js';
import { readDirectory } from '../members/membership.js';
import { announce } from '../notifications/announce.js';
import { eventRef, readManagedEvent } from './refs.js';
import { noticeAbout } from './wording.js';

/** Tells the people on some of an event's lists, and returns how many. */
async function tellLists(transaction, event, states, notice) {
    const userIds = recipientsOn(guestListsOf(event, await readDirectory(notice.communityId)), states, notice.actorId);
    announce(transaction, userIds, notice);
    return { count: userIds.length };
}

export const chaseReplies = memberAction({ input: v.object({ eventId: id }) }, (call) =>
    db.runTransaction(async (transaction) => {
        const { community, member, now } = call;
        const event = await readManagedEvent(call, transaction);
        refuseIf(answerObjection(event, now));
        refuseIf(nudgeObjection(event.chasedAt, now));
        transaction.update(eventRef(community.id, event.id), { chasedAt: asDate(now) });
        return tellLists(transaction, event, ['noReply'], {
            ...noticeAbout(community.id, event, 'chased', now),
            kind: 'reminders',
            actorId: member.id,
            title: `Please reply: ${event.title}`,
        });
    }),
);

export const sendEventUpdate = memberAction(
    { input: v.object({ eventId: id, ...updateSchema.entries }), creates: true },
    (call) =>
        db.runTransaction(async (transaction) => {
            const { community, member, input, newId } = call;
            const event = await readManagedEvent(call, transaction);
            return tellLists(transaction, event, UPDATE_AUDIENCES.find(({ value }) => value === input.to).states, {
                ...noticeAbout(community.id, event, 'update', newId),
                actorId: member.id,
                title: `Update from ${member.name}: ${event.title}`,
                body: input.message,
            });
        }),
);

export async function sendDueEventReminders(now) {
    const due = await db.collectionGroup('events').where('remindAt', '<=', asDate(now)).select().get();
    await runEach(due.docs, ({ ref }) =>
        db.runTransaction(async (transaction) => {
            const event = await read(ref, transaction);
            if (!event?.remindAt || event.remindAt > now) return;
            transaction.update(ref, { remindAt: null });
            if (!isAhead(event, now)) return;
            await tellLists(transaction, event, ['going', 'maybe'], {
                ...noticeAbout(ref.parent.parent.id, event, 'reminder', event.remindAt),
                kind: 'reminders',
                title: `Coming up: ${event.title}`,
            });
        }),
    );
}
