import { useState } from 'react';
import { View } from 'react-native';
import { useMembership } from '../../data/membership';
import { hrefTo } from '../../data/session';
import { isOverdue } from '../../functions/domain/taskProgress';
import { REMINDERS } from '../../functions/domain/tasks';
import { PersonRow } from '../members/PersonRow';
import { AvatarStack } from '../ui/Avatar';
import { IconTile } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { assignmentOf, dueLineOf, nameFor } from './wording';

/** When a task is due, and who has it. */
export function TaskFacts({ task, now }) {
    const { directory, me } = useMembership();
    const [listing, setListing] = useState(false);
    const assignees = task.assigneeIds.map(directory.person);
    const reminder = REMINDERS[task.reminderMinutesBefore];
    const close = () => setListing(false);
    return (
        <View className="-my-2">
            {task.dueAt !== null && (
                <Row
                    divided={false}
                    leading={<IconTile name="time-outline" tone={isOverdue(task, now) ? 'bad' : 'accent'} />}
                    title={dueLineOf(task, now)}
                    detail={reminder ? `Reminder ${reminder.toLowerCase()}` : 'No reminder'}
                />
            )}
            <Row
                divided={false}
                leading={<IconTile name="people-outline" tone="plum" />}
                title={assignmentOf(assignees, me)}
                detail={`Created by ${nameFor(directory.person(task.createdBy), me)}`}
                trailing={<AvatarStack people={assignees} />}
                onPress={assignees.length > 0 ? () => setListing(true) : undefined}
            />
            {listing && (
                <Sheet title="Assignees" onClose={close}>
                    <View>
                        {assignees.map((person) => (
                            <PersonRow
                                key={person.id}
                                person={person}
                                href={hrefTo(`roster/${person.id}`)}
                                onPress={close}
                            />
                        ))}
                    </View>
                </Sheet>
            )}
        </View>
    );
}
