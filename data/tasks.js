import { create } from 'zustand';
import { ask } from './ask';
import { readableBy, useMembership } from './membership';
import { inCommunity, myId } from './session';
import { useLive } from './sync/useLive';
import { usePages } from './sync/usePages';
import { useWithMyActions } from './taskActions';

const PAGE_SIZE = 20;

export const UNFINISHED = 'unfinished';

const useHandedOver = create(() => ({ task: null, userId: null }));

/** Lets a task's page start from the row that was pressed: at once, and offline even if it was never opened. */
export const handOverTask = (task) => useHandedOver.setState({ task, userId: myId() });

function scopeFilters({ mine, groupId }, { me, isOrganizer }) {
    if (mine) return [['assigneeIds', 'array-contains', me.id]];
    if (groupId) return [['readers', 'array-contains-any', [groupId]]];
    return isOrganizer ? [] : [readableBy(me)];
}

/**
 * The tasks that are `mine`, a group's, or all that I may see, in one `status`. The longest overdue come first and the
 * undated last; done ones come latest first.
 */
export function useTasks({ status = UNFINISHED, limit = PAGE_SIZE, ...scope }) {
    const live = usePages({
        path: inCommunity('tasks'),
        where: [
            ...scopeFilters(scope, useMembership()),
            ['status', 'in', status === UNFINISHED ? ['open', 'inProgress'] : [status]],
        ],
        orderBy: [status === 'done' ? ['doneAt', 'desc'] : ['dueOrder', 'asc']],
        limit,
    });
    const tasks = useWithMyActions(live.data ?? []);
    return { ...live, data: live.data && tasks };
}

export function useTask(taskId) {
    const live = useLive({ path: inCommunity('tasks', taskId) });
    const { me } = useMembership();
    const row = useHandedOver(({ task, userId }) => (task?.id === taskId && userId === me.id ? task : null));
    const stored = row && !live.confirmed && row.revision > (live.data?.revision ?? 0) ? row : live.data;
    const [task] = useWithMyActions(stored ? [stored] : [], { always: true });
    return { ...live, data: stored && task };
}

export const createTask = (input) => ask('createTask', input);

export const editTask = (taskId, input) => ask('editTask', { ...input, taskId });

export const deleteTask = (taskId) => ask('deleteTask', { taskId });

export const remindAssignees = (taskId) => ask('remindAssignees', { taskId });
