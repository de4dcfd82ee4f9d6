import { useState } from 'react';
import { useNow } from '../../context/useNow';
import { UNFINISHED, useTasks } from '../../data/tasks';
import { STATUS_NAMES } from '../../functions/domain/taskProgress';
import { Chips } from '../ui/Chips';
import { List } from '../ui/List';
import { Section } from '../ui/Section';
import { EmptyState } from '../ui/states';
import { TaskCard } from './TaskCard';
import { periodOf } from './wording';

export const STATUS_OPTIONS = Object.entries(STATUS_NAMES).map(([value, label]) => ({ value, label }));

const FILTERS = [{ value: UNFINISHED, label: 'To do' }, ...STATUS_OPTIONS];

const WHEN_NONE = {
    open: { title: 'No open tasks', text: 'A task is open until someone starts on it.' },
    inProgress: { title: 'Nothing in progress', text: 'A task shows here from its first tick.' },
    done: { title: 'Nothing done yet', text: 'Finished tasks are kept here.' },
};

/** The tasks of a `scope` (see `useTasks`), by status. `empty` shows when there is nothing to do. */
export function TaskList({ scope, header, empty, selectedId }) {
    const [status, setStatus] = useState(UNFINISHED);
    const tasks = useTasks({ ...scope, status });
    const now = useNow();

    function renderTask(task, index) {
        const card = <TaskCard task={task} now={now} selected={task.id === selectedId} />;
        const period = periodOf(task, now);
        const previous = tasks.data?.[index - 1];
        const opensPeriod = status !== 'done' && (!previous || periodOf(previous, now) !== period);
        return opensPeriod ? <Section title={period}>{card}</Section> : card;
    }

    return (
        <List
            cards
            live={tasks}
            header={
                <>
                    {header}
                    <Chips label="Show tasks" options={FILTERS} value={status} onChange={setStatus} />
                </>
            }
            empty={
                status === UNFINISHED ? (
                    empty
                ) : (
                    <EmptyState icon="checkbox-outline" tone="good" {...WHEN_NONE[status]} />
                )
            }
            renderItem={renderTask}
        />
    );
}
