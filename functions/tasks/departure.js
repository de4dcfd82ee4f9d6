import { runEach } from '../core/runEach.js';
import { collectionOf, communityRef, read, readAll, readEach } from '../core/store.js';
import { othersAssigned } from '../domain/tasks.js';
import { memberRef } from '../members/membership.js';
import { announce } from '../notifications/announce.js';
import { taskNotice } from './notices.js';
import { changeTask } from './stored.js';

async function tellCreator(transaction, community, task) {
    const creator = await read(memberRef(community.id, task.createdBy), transaction);
    if (creator?.status !== 'active') return;
    const notice = taskNotice(community, task, {
        kind: 'tasks',
        cause: ['unassigned', task.revision],
        headline: 'Needs someone',
        news: 'Its only assignee is no longer a member.',
    });
    announce(transaction, [creator.id], notice);
}

/** Takes someone who has left off their tasks, and tells the creator of each unfinished one that now has nobody. */
export async function unassignDeparted({ communityId, userId, now }) {
    const [community, member] = await readEach([communityRef(communityId), memberRef(communityId, userId)]);
    // A late delivery may find them back.
    if (!community || member?.status === 'active') return;
    const assigned = collectionOf(communityId, 'tasks').where('assigneeIds', 'array-contains', userId);
    await runEach(await readAll(assigned.select()), ({ id: taskId }) =>
        changeTask({ communityId, taskId, now }, async (task, transaction) => {
            if (!task.assigneeIds.includes(userId)) return task;
            const assigneeIds = othersAssigned(task, { id: userId });
            if (assigneeIds.length === 0 && task.status !== 'done') await tellCreator(transaction, community, task);
            return { ...task, assigneeIds };
        }),
    );
}
