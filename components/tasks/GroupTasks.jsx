import { useMembership } from '../../data/membership';
import { hrefTo } from '../../data/session';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/states';
import { TaskList } from './TaskList';

export function GroupTasks({ group, header }) {
    const { can } = useMembership();
    return (
        <TaskList
            scope={{ groupId: group.id }}
            header={
                <>
                    {header}
                    {can('createTasks') && (
                        <Button
                            title="New task"
                            icon="add"
                            look="outline"
                            href={hrefTo(`tasks/new?group=${group.id}`)}
                        />
                    )}
                </>
            }
            empty={
                <EmptyState
                    icon="checkbox-outline"
                    tone="good"
                    title="Nothing to do"
                    text="Tasks that are shared with this group show here."
                />
            }
        />
    );
}
