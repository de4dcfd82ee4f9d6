import { View } from 'react-native';
import { useMembership } from '../../data/membership';
import { hrefTo } from '../../data/session';
import { countDone, isOverdue, STATUS_NAMES } from '../../functions/domain/taskProgress';
import { AvatarStack } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { Meter } from '../ui/Meter';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { dueLineOf, momentOf, namesOf, progressOf, urgencyOf } from './wording';

const STATUS_LOOKS = {
    open: { name: 'ellipse-outline', tone: 'soft' },
    inProgress: { name: 'contrast', tone: 'accent' },
    done: { name: 'checkmark-circle', tone: 'good' },
};

export const TaskMeter = ({ task: { subTasks } }) => (
    <Meter parts={[{ tone: 'good', value: countDone(subTasks) }]} total={subTasks.length} />
);

function timingOf(task, now) {
    if (task.status === 'done') return { tone: 'soft', text: `Finished ${momentOf(task.doneAt ?? now, now)}` };
    return task.dueAt !== null && { tone: urgencyOf(task, now).tone, text: dueLineOf(task, now) };
}

export function TaskCard({ task, now, selected }) {
    const { directory, groups, me } = useMembership();
    const assignees = task.assigneeIds.map(directory.person);
    const group = groups.find(task.groupId);
    const look = STATUS_LOOKS[task.status];
    const timing = timingOf(task, now);
    return (
        <Card href={hrefTo(`tasks/${task.id}`)} selected={selected} className="gap-3">
            <View className="flex-row items-center gap-3">
                {isOverdue(task, now) ? <IconTile name="alarm-outline" tone="bad" /> : <IconTile {...look} />}
                <View className="flex-1">
                    <Text variant="heading" numberOfLines={2}>
                        {task.title}
                    </Text>
                    {timing && (
                        <Text variant="small" tone={timing.tone}>
                            {timing.text}
                        </Text>
                    )}
                    {group && (
                        <Text variant="small" tone="soft" numberOfLines={1}>
                            {group.name}
                        </Text>
                    )}
                </View>
            </View>
            {task.subTasks.length > 0 && (
                <View className="flex-row items-center gap-3">
                    <View className="flex-1">
                        <TaskMeter task={task} />
                    </View>
                    <Text variant="smallStrong">{progressOf(task)}</Text>
                </View>
            )}
            <View className="flex-row flex-wrap items-center gap-2">
                <AvatarStack people={assignees} />
                <Text variant="small" tone="soft" numberOfLines={1} className="shrink grow basis-20">
                    {namesOf(assignees, me)}
                </Text>
                <Tag label={STATUS_NAMES[task.status]} tone={look.tone} />
            </View>
        </Card>
    );
}
