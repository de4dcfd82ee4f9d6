import { partition } from 'es-toolkit';
import * as v from 'valibot';
import { memberAction } from '../core/action.js';
import { deleteTree } from '../core/deleteTree.js';
import { db, read, readExisting } from '../core/store.js';
import { id } from '../domain/fields.js';
import { nudgeObjection } from '../domain/nudges.js';
import { isOrganizer } from '../domain/permissions.js';
import { invalid, notAllowed, refuseIf } from '../domain/refusal.js';
import {
    managingObjection,
    newTask,
    othersAssigned,
    reminderObjection,
    revisedTask,
    taskSchema,
} from '../domain/tasks.js';
import { groupRef } from '../groups/existing.js';
import { readActiveMembers } from '../members/membership.js';
import { announce } from '../notifications/announce.js';
import { removeReach } from '../reach/receipts.js';
import { taskNotice } from './notices.js';
import { saveTask, taskRef } from './stored.js';

const withTaskId = v.object({ taskId: id });

async function readManaged({ community, member, input }, transaction) {
    const task = await readExisting(taskRef(community.id, input.taskId), 'task', transaction);
    const objection = managingObjection(member, task);
    if (objection) throw notAllowed(objection);
    return task;
}

/** The editor's input with a real group and active assignees only, since their ids become readers. */
async function addressed({ community, member, input: { taskId, ...fields } }, transaction, before) {
    const { groupId, assigneeIds } = fields;
    if (groupId && groupId !== before?.groupId) {
        const group = await read(groupRef(community.id, groupId), transaction);
        if (!group) throw invalid('groupId', 'This group no longer exists.');
        if (!isOrganizer(member) && !member.groupIds.includes(groupId)) {
            throw invalid('groupId', 'Choose one of your own groups.');
        }
    }
    const assignees = await readActiveMembers(community.id, assigneeIds, transaction);
    return { ...fields, assigneeIds: assignees.map((assignee) => assignee.id) };
}

function saveAndTell({ community, member, now }, transaction, task, before) {
    saveTask(transaction, community.id, task, now);
    if (task.status === 'done') return;
    const tell = (userIds, notice) =>
        announce(transaction, userIds, taskNotice(community, task, { ...notice, kind: 'tasks', actorId: member.id }));
    const [kept, added] = partition(task.assigneeIds, (userId) => Boolean(before?.assigneeIds.includes(userId)));
    tell(added, { cause: ['assigned', now], headline: 'New task', news: `${member.name} assigned it to you.` });
    if (before && task.dueAt !== null && task.dueAt !== before.dueAt) {
        tell(kept, { cause: ['moved', now], headline: 'New due date', news: `${member.name} changed it.` });
    }
}

export const createTask = memberAction({ input: taskSchema, permission: 'createTasks', creates: true }, (call) =>
    db.runTransaction(async (transaction) => {
        const { community, member, newId: taskId, now } = call;
        if (!(await read(taskRef(community.id, taskId), transaction))) {
            const fields = await addressed(call, transaction);
            saveAndTell(call, transaction, newTask({ id: taskId, createdBy: member.id }, fields, now));
        }
        return { taskId };
    }),
);

export const editTask = memberAction({ input: v.intersect([withTaskId, taskSchema]) }, (call) =>
    db.runTransaction(async (transaction) => {
        const task = await readManaged(call, transaction);
        saveAndTell(call, transaction, revisedTask(task, await addressed(call, transaction, task), call.now), task);
    }),
);

export const deleteTask = memberAction({ input: withTaskId }, async (call) => {
    const task = await readManaged(call);
    await removeReach(call.community.id, 'task', task.id);
    await deleteTree(taskRef(call.community.id, task.id));
});

export const remindAssignees = memberAction({ input: withTaskId }, (call) =>
    db.runTransaction(async (transaction) => {
        const { community, member, now } = call;
        const task = await readManaged(call, transaction);
        refuseIf(reminderObjection(task, member) ?? nudgeObjection(task.remindedAt, now));
        const userIds = othersAssigned(task, member);
        const notice = taskNotice(community, task, {
            kind: 'reminders',
            cause: ['reminded', now],
            actorId: member.id,
            headline: 'Reminder',
            news: `From ${member.name}.`,
        });
        saveTask(transaction, community.id, { ...task, remindedAt: now }, now);
        announce(transaction, userIds, notice);
        return { count: userIds.length };
    }),
);
