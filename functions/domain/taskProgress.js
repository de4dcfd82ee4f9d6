export const STATUS_NAMES = { open: 'Open', inProgress: 'In progress', done: 'Done' };

export const countDone = (subTasks) => subTasks.filter((subTask) => subTask.done).length;

export const isOverdue = (task, now) => task.dueAt !== null && task.dueAt < now && task.status !== 'done';

const sortable = (number) => String(number).padStart(16, '0');

/** Stamps compare as text: by server time, then by the order in which one device acted, then by id. */
const stampOf = ({ createdAt, sequence, id }) => `${sortable(createdAt)} ${sortable(sequence)} ${id}`;

/** The task with the status that its newest action asks for: the one chosen by hand, or that of its ticks. */
function withStatus(task) {
    if (task.chosenStatus) return { ...task, status: task.chosenStatus };
    if (task.subTasks.length === 0) return task;
    const done = countDone(task.subTasks);
    return { ...task, status: done === task.subTasks.length ? 'done' : done > 0 ? 'inProgress' : 'open' };
}

/**
 * The task after a tick (`{ subTaskId, done }`) or a change of `status`. Each value keeps the stamp of the action that
 * set it, so actions give the same task in any order and however often they are applied.
 */
export function applyAction(task, action) {
    const stamp = stampOf(action);
    const target = task.subTasks.find((subTask) => subTask.id === action.subTaskId);
    if (!target && !action.status) return task;
    const subTasks = task.subTasks.map((subTask) =>
        subTask === target && stamp > subTask.stamp
            ? { ...subTask, done: action.done, doneBy: action.done ? action.authorId : null, stamp }
            : subTask,
    );
    return withStatus({ ...task, subTasks, ...(stamp > task.stamp && { stamp, chosenStatus: action.status ?? null }) });
}

/** The task with these `{ id, title }` as its sub-tasks. Those that it had keep their ticks. */
export function withSubTasks(task, titled) {
    const subTasks = titled.map(({ id, title }, position) => ({
        done: false,
        doneBy: null,
        stamp: task.stamp,
        ...task.subTasks.find((subTask) => subTask.id === id),
        id,
        title,
        position,
    }));
    return withStatus({ ...task, subTasks });
}

export const NO_PROGRESS = { subTasks: [], status: 'open', chosenStatus: null, stamp: '' };
