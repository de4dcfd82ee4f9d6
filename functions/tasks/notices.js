import { DateTime } from 'luxon';

const DUE_TIME = { weekday: 'short', month: 'short', day: 'numeric', ...DateTime.TIME_SIMPLE, timeZoneName: 'short' };

function dueSentence({ dueAt }, zone) {
    if (dueAt === null) return '';
    return `Due ${DateTime.fromMillis(dueAt, { zone, locale: 'en' }).toLocaleString(DUE_TIME)}.`;
}

/** A notice about a task: "`headline`: its title", over the `news` and when it is due. */
export const taskNotice = (community, task, { headline, news = '', cause, ...notice }) => ({
    ...notice,
    communityId: community.id,
    cause: ['task', task.id, ...cause],
    title: `${headline}: ${task.title}`,
    body: `${news} ${dueSentence(task, community.timeZone)}`.trim(),
    path: `tasks/${task.id}`,
});
