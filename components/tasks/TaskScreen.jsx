import { useRef } from 'react';
import { View } from 'react-native';
import { useConfirm } from '../../context/DialogContext';
import { useNow } from '../../context/useNow';
import { useMembership } from '../../data/membership';
import { useSeen } from '../../data/reach';
import { hrefTo } from '../../data/session';
import { setTaskStatus } from '../../data/taskActions';
import { deleteTask, remindAssignees, useTask } from '../../data/tasks';
import { manages } from '../../functions/domain/permissions';
import { reminderObjection, worksOn } from '../../functions/domain/tasks';
import { CommentBar } from '../comments/CommentBar';
import { Comments } from '../comments/Comments';
import { NudgeButton } from '../reach/NudgeButton';
import { SeenButton } from '../reach/SeenTag';
import { DetailScreen, DetailTitle, UnloadedScreen } from '../shell/DetailScreen';
import { useExit } from '../shell/useExit';
import { Markdown } from '../ui/Markdown';
import { MenuButton } from '../ui/Menu';
import { Page } from '../ui/Page';
import { Segments } from '../ui/Segments';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { SubTaskChecklist } from './SubTaskChecklist';
import { TaskFacts } from './TaskFacts';
import { STATUS_OPTIONS } from './TaskList';
import { urgencyOf } from './wording';

const HALF_ROW = { look: 'outline', tight: true, className: 'grow basis-36' };

function TaskMenu({ task }) {
    const exit = useExit();
    const confirm = useConfirm();

    async function remove() {
        const consequence = 'Its sub-tasks and comments go with it, for everyone.';
        if (!(await confirm({ title: 'Delete this task?', consequence, action: 'Delete task' }))) return;
        await deleteTask(task.id);
        exit.backTo('tasks');
    }

    const items = [
        { icon: 'create-outline', title: 'Edit task', href: hrefTo(`tasks/${task.id}/edit`) },
        { icon: 'trash-outline', title: 'Delete task', danger: true, onPress: remove },
    ];
    return <MenuButton label="Task options" title={task.title} items={items} />;
}

function TaskHeading({ task, now }) {
    const group = useMembership().groups.find(task.groupId);
    return (
        <View className="gap-3">
            <View className="flex-row flex-wrap gap-1.5">
                {task.dueAt !== null && task.status !== 'done' && (
                    <Tag icon="alarm-outline" {...urgencyOf(task, now)} />
                )}
                {group && <Tag name={group.name} />}
                {task.everyone && <Tag label="Everyone" />}
                {!group && !task.everyone && <Tag label="Assignees only" tone="plum" />}
            </View>
            <DetailTitle selectable>{task.title}</DetailTitle>
        </View>
    );
}

function FollowUp({ task }) {
    const { me, isOrganizer } = useMembership();
    const mayRemind = manages(me, task) && !reminderObjection(task, me);
    if (!mayRemind && !isOrganizer) return null;
    return (
        <View className="flex-row flex-wrap gap-2">
            {mayRemind && (
                <NudgeButton
                    title="Send reminder"
                    lastAt={task.remindedAt}
                    onSend={() => remindAssignees(task.id)}
                    {...HALF_ROW}
                />
            )}
            <SeenButton itemType="task" item={task} {...HALF_ROW} />
        </View>
    );
}

export function TaskScreen({ taskId }) {
    const { me } = useMembership();
    const live = useTask(taskId);
    const task = live.data;
    const now = useNow(task?.dueAt);
    const page = useRef(null);
    useSeen('task', task);
    if (!task) return <UnloadedScreen live={live} thing="task" parent="tasks" besideList />;

    const onlyWatching = !worksOn(me, task);
    return (
        <DetailScreen
            label="Task"
            title={task.title}
            parent="tasks"
            besideList
            glow
            actions={manages(me, task) && <TaskMenu task={task} />}
            footer={<CommentBar parentType="task" parentId={task.id} pageRef={page} />}
        >
            <Page ref={page}>
                <TaskHeading task={task} now={now} />
                <Segments
                    label="Status"
                    options={STATUS_OPTIONS}
                    value={task.status}
                    disabled={onlyWatching}
                    onChange={(status) => status !== task.status && setTaskStatus(task, status)}
                />
                <TaskFacts task={task} now={now} />
                {Boolean(task.description) && <Markdown text={task.description} />}
                {task.subTasks.length > 0 && <SubTaskChecklist task={task} disabled={onlyWatching} />}
                {onlyWatching && (
                    <Text variant="small" tone="soft">
                        Only assignees and organizers can update this task. To offer a hand, leave a comment.
                    </Text>
                )}
                <FollowUp task={task} />
                <Comments parentType="task" parentId={task.id} />
            </Page>
        </DetailScreen>
    );
}
