import { useNow } from '../../context/useNow';
import { hrefTo } from '../../data/session';
import { useTasks } from '../../data/tasks';
import { daysFrom } from '../../utils/dates';
import { TextButton } from '../ui/Button';
import { RowCard } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { dueLineOf, progressOf, SOON_DAYS, urgencyOf } from './wording';

const SHOWN = 3;

/** Home's short list of my tasks that are overdue or due soon. It reads what Tasks does, so that is saved too. */
export function DueTasks() {
    const { data = [] } = useTasks({ mine: true });
    const now = useNow();
    const due = data.filter(
        ({ status, dueAt }) => status !== 'done' && dueAt !== null && daysFrom(now, dueAt) <= SOON_DAYS,
    );
    if (due.length === 0) return null;
    return (
        <Section title="Your tasks" action={<TextButton title="All tasks" href={hrefTo('tasks')} className="-my-3" />}>
            <RowCard>
                {due.slice(0, SHOWN).map((task, index) => (
                    <Row
                        key={task.id}
                        href={hrefTo(`tasks/${task.id}`)}
                        divided={index > 0}
                        leading={<IconTile name="alarm-outline" tone={urgencyOf(task, now).tone} />}
                        title={task.title}
                        detail={dueLineOf(task, now)}
                        trailing={task.subTasks.length > 0 && <Text variant="smallStrong">{progressOf(task)}</Text>}
                    />
                ))}
            </RowCard>
        </Section>
    );
}
