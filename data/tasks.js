import { ask } from './ask';
import { readableBy, useMembership } from './membership';
import { inCommunity } from './session';
import { useLive } from './sync/useLive';
import { usePages } from './sync/usePages';
import { useWithMyActions } from './taskActions';

const PAGE_SIZE = 20;

export const UNFINISHED = 'unfinished';

function scopeFilters({ mine, groupId }, { me, isOrganizer }) {
    if (mine) return [['assigneeIds', 'array-contains', me.id]];
    if (groupId) return [['readers', 'array-contains-any', [groupId]]];
    return isOrganizer ? [] : [readableBy(me)];
}

/**
 * The tasks that are `mine`, a group's, or all that I may see, in one `status`. The longest overdue come first and the
 * undated last; done ones come latest first.
 */
export function useTasks({ status = UNFINISHED, ...scope }) {
    const live = usePages({
        path: inCommunity('tasks'),
        where: [
            ...scopeFilters(scope, useMembership()),
            ['status', 'in', status === UNFINISHED ? ['open', 'inProgress'] : [status]],
        ],
        orderBy: [status === 'done' ? ['doneAt', 'desc'] : ['dueOrder', 'asc']],
        limit: PAGE_SIZE,
    });
    const tasks = useWithMyActions(live.data ?? []);
    return { ...live, data: live.data && tasks };
}

export function useTask(taskId) {
    const live = useLive({ path: inCommunity('tasks', taskId) });
    const [task] = useWithMyActions(live.data ? [live.data] : [], { always: true });
    return { ...live, data: live.data && task };
}

export const createTask = (input) => ask('createTask', input);

export const editTask = (taskId, input) => ask('editTask', { ...input, taskId });

export const deleteTask = (taskId) => ask('deleteTask', { taskId });

export const remindAssignees = (taskId) => ask('remindAssignees', { taskId });
