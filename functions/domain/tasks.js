import * as v from 'valibot';
import { id, ids, instant, requiredText, text } from './fields.js';
import { LIMITS } from './limits.js';
import { manages } from './permissions.js';
import { NO_PROGRESS, withSubTasks } from './taskProgress.js';
import { MINUTE } from './time.js';

/** The reminders on offer, by their minutes before the due time. */
export const REMINDERS = {
    0: 'At the due time',
    15: '15 minutes before',
    30: '30 minutes before',
    60: '1 hour before',
    180: '3 hours before',
    1440: '1 day before',
    2880: '2 days before',
    10080: '1 week before',
};

const subTasksSchema = v.pipe(
    v.array(v.object({ id, title: requiredText(LIMITS.title, 'Give each sub-task a title.') })),
    v.maxLength(LIMITS.subTasks, `A task can have at most ${LIMITS.subTasks} sub-tasks.`),
    v.check((list) => new Set(list.map((subTask) => subTask.id)).size === list.length, 'A sub-task is listed twice.'),
);

export const taskSchema = v.pipe(
    v.object({
        title: requiredText(LIMITS.title, 'Give the task a title.'),
        description: text(LIMITS.longText),
        assigneeIds: ids(LIMITS.assignees, 'people'),
        groupId: v.nullable(id),
        everyone: v.boolean(),
        dueAt: v.nullable(instant),
        reminderMinutesBefore: v.nullable(v.picklist(Object.keys(REMINDERS).map(Number), 'Choose a reminder.')),
        subTasks: subTasksSchema,
    }),
    v.forward(
        v.check((task) => task.reminderMinutesBefore === null || task.dueAt !== null, 'A reminder needs a due date.'),
        ['reminderMinutesBefore'],
    ),
);

export const managingObjection = (member, task) =>
    manages(member, task) ? null : 'Only organizers and the task’s creator can do this.';

/** Who may tick a task and set its status. */
export const worksOn = (member, task) => manages(member, task) || task.assigneeIds.includes(member.id);

export const othersAssigned = (task, member) => task.assigneeIds.filter((userId) => userId !== member.id);

export function reminderObjection(task, sender) {
    if (task.status === 'done') return 'This task is done.';
    return othersAssigned(task, sender).length > 0 ? null : 'Nobody else is assigned to this task.';
}

function remindAtFor({ dueAt, reminderMinutesBefore }, now) {
    return reminderMinutesBefore !== null && dueAt > now ? dueAt - reminderMinutesBefore * MINUTE : null;
}

/** The task as its editor left it. A new due date or reminder arms the reminder again; nothing else does. */
export function revisedTask(task, { subTasks, ...fields }, now) {
    const isRescheduled = fields.dueAt !== task.dueAt || fields.reminderMinutesBefore !== task.reminderMinutesBefore;
    const remindAt = isRescheduled ? remindAtFor(fields, now) : task.remindAt;
    return withSubTasks({ ...task, ...fields, remindAt }, subTasks);
}

export const newTask = ({ id: taskId, createdBy }, input, now) =>
    revisedTask({ ...NO_PROGRESS, id: taskId, createdBy, createdAt: now }, input, now);
