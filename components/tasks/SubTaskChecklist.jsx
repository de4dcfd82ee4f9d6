import { View } from 'react-native';
import { useMembership } from '../../data/membership';
import { tickSubTask } from '../../data/taskActions';
import { knock } from '../../utils/haptics';
import { Avatar } from '../ui/Avatar';
import { RowCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { TaskMeter } from './TaskCard';
import { nameFor, progressOf } from './wording';

function SubTaskRow({ task, subTask, disabled }) {
    const { directory, me } = useMembership();
    const { done, title } = subTask;
    const doer = done && directory.person(subTask.doneBy);

    function toggle() {
        knock();
        return tickSubTask(task, subTask, !done);
    }

    return (
        <View className="border-t border-line">
            <Touchable
                role="checkbox"
                aria-checked={done}
                disabled={disabled}
                onPress={toggle}
                className="min-h-14 flex-row items-center gap-3 rounded-xl py-2"
            >
                <Icon name={done ? 'checkmark-circle' : 'ellipse-outline'} tone={done ? 'good' : 'soft'} size={26} />
                <View className="flex-1">
                    <Text variant="strong" tone={done ? 'soft' : 'ink'} className={done ? 'line-through' : ''}>
                        {title}
                    </Text>
                    {doer && (
                        <Text variant="small" tone="soft">
                            Ticked by {nameFor(doer, me)}
                        </Text>
                    )}
                </View>
                {doer && <Avatar person={doer} size={27} />}
            </Touchable>
        </View>
    );
}

export function SubTaskChecklist({ task, disabled }) {
    return (
        <RowCard>
            <Section
                title="Sub-tasks"
                action={<Text variant="strong">{progressOf(task)}</Text>}
                className="pb-3.5 pt-2.5"
            >
                <TaskMeter task={task} />
            </Section>
            {task.subTasks.map((subTask) => (
                <SubTaskRow key={subTask.id} task={task} subTask={subTask} disabled={disabled} />
            ))}
        </RowCard>
    );
}
