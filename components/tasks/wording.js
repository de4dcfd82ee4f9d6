import { bylineOf } from '../../functions/domain/directory';
import { countDone, isOverdue } from '../../functions/domain/taskProgress';
import { listOf, plural } from '../../functions/domain/words';
import { daysFrom, formatInstant, formatNearDay } from '../../utils/dates';

const PEOPLE_NAMED = 3;

export const SOON_DAYS = 7;

export const progressOf = ({ subTasks }) => `${countDone(subTasks)} of ${subTasks.length}`;

/** How pressing a task with a due date is, as a `label` and a `tone`. */
export function urgencyOf(task, now) {
    if (isOverdue(task, now)) return { label: 'Overdue', tone: 'bad' };
    return { label: `Due ${formatNearDay(task.dueAt, now)}`, tone: daysFrom(now, task.dueAt) <= 1 ? 'warn' : 'soft' };
}

/** "tomorrow, 5:00 PM", for the middle of a sentence. */
export function momentOf(instant, now) {
    const day = formatNearDay(instant, now);
    return `${Math.abs(daysFrom(now, instant)) <= 1 ? day.toLowerCase() : day}, ${formatInstant(instant, 'time')}`;
}

export const dueLineOf = (task, now) => `${isOverdue(task, now) ? 'Was due' : 'Due'} ${momentOf(task.dueAt, now)}`;

/** The heading that a task stands under in a list by due date. */
export function periodOf({ dueAt }, now) {
    if (dueAt === null) return 'No due date';
    if (dueAt < now) return 'Overdue';
    const days = daysFrom(now, dueAt);
    return days === 0 ? 'Today' : days <= SOON_DAYS ? `Next ${SOON_DAYS} days` : 'Later';
}

export const nameFor = (person, me) => (person.id === me.id ? 'you' : bylineOf(person));

/** "You and Jonas", or "Amir, Bea and 4 others". */
export function namesOf(people, me, you = 'You') {
    if (people.length === 0) return 'Nobody assigned';
    if (people.length === 1) return people[0].id === me.id ? you : bylineOf(people[0]);
    const others = people.filter((person) => person.id !== me.id).map((person) => person.name.split(' ')[0]);
    const names = others.length < people.length ? [you, ...others] : others;
    if (names.length <= PEOPLE_NAMED) return listOf(names);
    return listOf([...names.slice(0, PEOPLE_NAMED - 1), plural(names.length - PEOPLE_NAMED + 1, 'other')]);
}

export const assignmentOf = (people, me) =>
    people.length === 0 ? namesOf(people, me) : `Assigned to ${namesOf(people, me, 'you')}`;
