import { partition } from 'es-toolkit/array';

/** The lists of an item's report, each with its `people` (a task's assignees first) and what to say when it is empty. */
export function reachLists(itemType, { assigneeIds = [] }, { seen, unseen, replies }) {
    const assigned = new Set(assigneeIds);
    const lists = [
        {
            value: 'unseen',
            label: 'Not seen',
            people: unseen,
            empty: {
                icon: 'checkmark-done',
                tone: 'good',
                title: 'Nobody is left',
                text: 'Everyone it is for has seen it.',
            },
        },
        {
            value: 'seen',
            label: 'Seen',
            people: seen,
            empty: { icon: 'eye-outline', title: 'Nobody yet', text: 'People show here once they have opened it.' },
        },
        itemType === 'event' && {
            value: 'silent',
            label: 'Opened, no reply',
            people: seen.filter((person) => !replies.has(person.number)),
            empty: { icon: 'checkmark-done', tone: 'good', title: 'Nobody', text: 'Whoever opened it has replied.' },
        },
    ];
    return lists.filter(Boolean).map(({ people, ...list }) => ({
        ...list,
        count: people.length,
        people: assigned.size > 0 ? partition(people, (person) => assigned.has(person.id)).flat() : people,
    }));
}
