import { useState } from 'react';
import { useMembership } from '../../data/membership';
import { hrefTo } from '../../data/session';
import { GroupFilter } from '../groups/GroupFilter';
import { TopScreen } from '../shell/TopScreen';
import { useOpenId } from '../shell/useOpenId';
import { Button } from '../ui/Button';
import { Segments } from '../ui/Segments';
import { EmptyState } from '../ui/states';
import { TaskList } from './TaskList';

export function TasksScreen() {
    const { can, isOrganizer, reachableGroups } = useMembership();
    const [scope, setScope] = useState({ mine: !isOrganizer });
    const openId = useOpenId();
    const { mine } = scope;
    const group = reachableGroups.find(({ id }) => id === scope.groupId);
    const create = can('createTasks') && { label: 'New task', href: hrefTo('tasks/new') };

    const empty = mine ? (
        <EmptyState icon="checkmark-done" tone="good" title="You’re all caught up" text="Tasks given to you show here.">
            <Button title="See all tasks" look="outline" onPress={() => setScope({ mine: false })} />
        </EmptyState>
    ) : (
        <EmptyState
            icon="checkbox-outline"
            tone="good"
            title="Nothing to do"
            text="A task says who does what, by when."
        >
            {create && <Button title="Add a task" href={create.href} />}
        </EmptyState>
    );
    return (
        <TopScreen
            section="tasks"
            title="Tasks"
            eyebrow={mine ? 'Assigned to you' : 'Who does what'}
            headline={mine ? 'My tasks' : 'Our tasks'}
            create={create}
            actions={
                <GroupFilter
                    groups={reachableGroups}
                    value={group?.id ?? null}
                    onChange={(groupId) => setScope({ mine: false, groupId })}
                />
            }
        >
            <TaskList
                scope={{ mine, groupId: group?.id }}
                selectedId={openId}
                header={
                    <Segments
                        label="Whose tasks"
                        options={[
                            { value: true, label: 'Mine' },
                            { value: false, label: group?.name ?? 'All' },
                        ]}
                        value={mine}
                        onChange={(next) => setScope({ mine: next })}
                    />
                }
                empty={empty}
            />
        </TopScreen>
    );
}
