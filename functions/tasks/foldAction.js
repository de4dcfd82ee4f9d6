import * as v from 'valibot';
import { applyAction, STATUS_NAMES } from '../domain/taskProgress.js';
import { changeTask } from './stored.js';

const stamped = { id: v.string(), authorId: v.string(), sequence: v.number(), createdAt: v.number() };

const actionSchema = v.union([
    v.strictObject({ ...stamped, subTaskId: v.string(), done: v.boolean() }),
    v.strictObject({ ...stamped, status: v.picklist(Object.keys(STATUS_NAMES)) }),
]);

/** Carries someone's own tick or change of status into the task, which only the server writes. */
export async function foldAction({ communityId, taskId, after, now }) {
    if (v.is(actionSchema, after)) await changeTask({ communityId, taskId, now }, (task) => applyAction(task, after));
}
