import { runEach } from '../core/runEach.js';
import { db, read } from '../core/store.js';
import { asDate } from '../domain/time.js';
import { announce } from '../notifications/announce.js';
import { taskNotice } from './notices.js';
import { changeTask } from './stored.js';

async function remind(ref, now) {
    const community = await read(ref.parent.parent);
    await changeTask({ communityId: community.id, taskId: ref.id, now }, (task, transaction) => {
        // An edit or another sweep may have come first.
        if (task.remindAt === null || task.remindAt > now) return task;
        if (task.status !== 'done') {
            const notice = { kind: 'reminders', cause: ['due', task.dueAt, task.remindAt], headline: 'Reminder' };
            announce(transaction, task.assigneeIds, taskNotice(community, task, notice));
        }
        return { ...task, remindAt: null };
    });
}

export async function sendDueTaskReminders(now) {
    const due = await db.collectionGroup('tasks').where('remindAt', '<=', asDate(now)).select().get();
    await runEach(due.docs, ({ ref }) => remind(ref, now));
}
