import { isEqual, mapValues } from 'es-toolkit';
import { collectionOf, db, read } from '../core/store.js';
import { readersOf } from '../domain/audience.js';
import { ITEM_TYPES } from '../domain/items.js';
import { asDate } from '../domain/time.js';

const AFTER_ANY_DUE_DATE = Date.UTC(3000, 0);

export const taskRef = (communityId, taskId) => collectionOf(communityId, 'tasks').doc(taskId);

/** The one way to write a task: its readers, and what its lists are ordered by, follow from the rest. */
export function saveTask(transaction, communityId, { id, ...task }, now) {
    const { createdAt, dueAt, remindAt, remindedAt } = task;
    // Firestore would list tasks without a due date first.
    const dueOrder = dueAt ?? AFTER_ANY_DUE_DATE + createdAt;
    const doneAt = task.status === 'done' ? (task.doneAt ?? now) : null;
    transaction.set(taskRef(communityId, id), {
        ...task,
        ...mapValues({ createdAt, dueAt, remindAt, remindedAt, dueOrder, doneAt }, asDate),
        readers: readersOf(ITEM_TYPES.task.audienceOf(task), task.createdBy),
        revision: (task.revision ?? 0) + 1,
    });
}

/** Saves what `change(task, transaction)` returns, unless the task is gone or comes back unchanged. */
export const changeTask = ({ communityId, taskId, now }, change) =>
    db.runTransaction(async (transaction) => {
        const task = await read(taskRef(communityId, taskId), transaction);
        const changed = task && (await change(task, transaction));
        if (!isEqual(changed, task)) saveTask(transaction, communityId, changed, now);
    });
