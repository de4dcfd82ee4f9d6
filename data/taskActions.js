import { create } from 'zustand';
import { LIMITS } from '../functions/domain/limits';
import { applyAction } from '../functions/domain/taskProgress';
import { excerpt } from '../functions/domain/words';
import { newId, nextSequence } from './ids';
import { inCommunity, myId } from './session';
import { feedFor } from './sync/feeds';
import { enqueue, useOutbox } from './sync/outbox';
import { useLiveEach } from './sync/useLive';
import { SERVER_TIME } from './sync/values';

/** The tasks that have had an action in the outbox since the app started, by id. */
const useTouched = create(() => ({}));

function noteTouched({ entries }) {
    for (const { taskId } of entries) {
        if (taskId && !useTouched.getState()[taskId]) useTouched.setState({ [taskId]: true });
    }
}

noteTouched(useOutbox.getState());
useOutbox.subscribe(noteTouched);

const myActionsOn = (task) => ({
    path: inCommunity('tasks', task.id, 'actions'),
    where: [['authorId', '==', myId()]],
    orderBy: [['sequence', 'desc']],
    limit: LIMITS.subTasks,
});

// The server has yet to stamp it, and will do so after all that it has now, whatever this device's clock says.
const asNewestIfUnsent = (action) => (action.sending ? { ...action, createdAt: Number.MAX_SAFE_INTEGER } : action);

/**
 * Tasks with my own actions applied. Applying one that the server has folded in changes nothing, so a tick holds from
 * the tap until the task itself shows it. A list reads only the actions of tasks touched here; a page reads `always`.
 */
export function useWithMyActions(tasks, { always = false } = {}) {
    const touched = useTouched();
    const actions = useLiveEach(tasks.map((task) => (always || touched[task.id] ? myActionsOn(task) : null)));
    return tasks.map((task, index) => (actions[index].data ?? []).map(asNewestIfUnsent).reduce(applyAction, task));
}

function act(task, label, fields) {
    // On a weak connection the first answer can take seconds, and the tick must not wait for it.
    const feed = feedFor(myActionsOn(task));
    feed.prime(feed.state.data ?? []);
    const data = { ...fields, authorId: myId(), sequence: nextSequence(), createdAt: SERVER_TIME };
    return enqueue({
        taskId: task.id,
        label,
        ifRefused: 'The task was deleted, or is no longer assigned to you.',
        write: { mode: 'set', path: inCommunity('tasks', task.id, 'actions', newId()), data },
    });
}

export const tickSubTask = (task, subTask, done) =>
    act(task, `Your change to “${excerpt(subTask.title, 40)}”`, { subTaskId: subTask.id, done });

export const setTaskStatus = (task, status) => act(task, `The status of “${excerpt(task.title, 40)}”`, { status });
