import { instantOf, wallClockOf } from '../../functions/domain/wallClock';
import { deviceZone } from '../../utils/dates';

const USUAL_REMINDER = 60;

export const NO_DUE_DATE = { date: '', time: '' };

export const hasDueDate = ({ due }) => Boolean(due.date || due.time);

export const BLANK_TASK = { title: '', description: '', assigneeIds: [], everyone: false, dueAt: null, subTasks: [] };

/** A task as its editor holds it. `groups` tells whether its group still exists. */
export const valuesOf = ({ title, description, assigneeIds, everyone, dueAt, ...task }, groups) => ({
    title,
    description,
    assigneeIds,
    everyone,
    groupId: groups.find(task.groupId)?.id ?? null,
    due: dueAt === null ? NO_DUE_DATE : wallClockOf(dueAt, deviceZone()),
    reminderMinutesBefore: dueAt === null ? USUAL_REMINDER : task.reminderMinutesBefore,
    subTasks: task.subTasks.map((subTask) => ({ id: subTask.id, title: subTask.title })),
});

export const inputOf = (values) => ({
    ...values,
    ...(hasDueDate(values)
        ? { dueAt: instantOf(values.due, deviceZone()) }
        : { dueAt: null, reminderMinutesBefore: null }),
    subTasks: values.subTasks.filter((subTask) => subTask.title.trim()),
});
