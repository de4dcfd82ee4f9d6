import { DateTime } from 'luxon';
import { asDate, DAY, HOUR } from '../../functions/domain/time.js';
import { foldAction } from '../../functions/tasks/foldAction.js';
import { taskRef } from '../../functions/tasks/stored.js';
import { commentBy } from './posts.mjs';

/** `due` is days from today and an hour of that day; each of `steps` is a title and, if it is ticked, by whom. */
const TASKS = [
    {
        title: 'Load the trailer for Saturday',
        description: 'The trailer is behind the depot. The key hangs by the **side door**.',
        by: 'dana',
        group: 'drivers',
        assignees: ['jonas', 'maya'],
        due: [1, 18],
        comments: { jonas: 'Gloves are in the blue crate by the door.' },
        steps: [
            ['Count 40 pairs of gloves', 'jonas'],
            ['Collect pickers from the depot', 'maya'],
            ['Restock the first-aid kit'],
        ],
    },
    {
        title: 'Renew the council’s riverbank permit',
        description: 'Last year’s form is in the blue folder. They need our insurance certificate too.',
        by: 'maya',
        assignees: ['dana'],
        due: [-1, 17],
        steps: [['Ask the insurer for the certificate', 'dana'], ['Send the form']],
    },
    {
        title: 'Order 120 willow saplings',
        by: 'dana',
        group: 'bank',
        assignees: ['bea', 'hugo', 'carmen', 'owen'],
        due: [4, 12],
        steps: [['Get two quotes'], ['Agree a delivery day'], ['Borrow spades']],
    },
    { title: 'Print the sign-in sheets', by: 'maya', group: 'crew', assignees: ['jonas'], due: [5, 17] },
    {
        title: 'Put up posters for the summer picnic',
        description: 'The library, the bakery and both schools have said yes. Leave a comment if you can take a few.',
        by: 'maya',
        everyone: true,
        due: [18, 17],
    },
    { title: 'Mend the two leaking waders', by: 'dana', group: 'crew', assignees: ['tom'] },
    {
        title: 'Weigh and report last month’s haul',
        by: 'maya',
        group: 'crew',
        assignees: ['amir', 'jonas'],
        due: [-2, 17],
        steps: [
            ['Weigh the bags', 'amir'],
            ['Send the figures to the council', 'jonas'],
        ],
    },
];

export async function seedTasks({ communityId, timeZone, people, groups, as, now }) {
    const today = DateTime.fromMillis(now, { zone: timeZone }).startOf('day');
    for (const { by, group, assignees = [], due, steps = [], comments = {}, ...task } of TASKS) {
        const dueAt = due ? today.plus({ days: due[0] }).set({ hour: due[1] }).toMillis() : null;
        const input = {
            description: '',
            everyone: false,
            ...task,
            groupId: groups[group] ?? null,
            assigneeIds: assignees.map((name) => people[name].id),
            dueAt,
            reminderMinutesBefore: dueAt > now ? 60 : null,
            subTasks: steps.map(([title], index) => ({ id: `step${index}`, title })),
        };
        const { taskId } = await as(people[by], 'createTask', input, now - 5 * DAY);

        for (const [name, body] of Object.entries(comments)) {
            const comment = commentBy(people[name], { parentType: 'task', parentId: taskId, body, at: now - 3 * HOUR });
            await taskRef(communityId, taskId).collection('comments').add(comment);
        }
        for (const [sequence, [, doer]] of steps.entries()) {
            if (!doer) continue;
            const createdAt = now - 3 * DAY + sequence * HOUR;
            const tick = { authorId: people[doer].id, subTaskId: `step${sequence}`, done: true, sequence };
            const { id } = await taskRef(communityId, taskId)
                .collection('actions')
                .add({ ...tick, createdAt: asDate(createdAt) });
            await foldAction({ communityId, taskId, after: { ...tick, id, createdAt }, now: createdAt });
        }
    }
}
