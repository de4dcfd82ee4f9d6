import { useMembership } from '../../data/membership';
import { useIsLatest } from '../../data/sync/useLive';
import { createTask, editTask, useTask } from '../../data/tasks';
import { LIMITS } from '../../functions/domain/limits';
import { permissionObjection } from '../../functions/domain/permissions';
import { managingObjection, taskSchema } from '../../functions/domain/tasks';
import { DetailScreen, RefusedScreen, UnloadedScreen } from '../shell/DetailScreen';
import { useExit } from '../shell/useExit';
import { DraftNotice } from '../ui/DraftNotice';
import { MarkdownField } from '../ui/MarkdownField';
import { Page } from '../ui/Page';
import { SwitchRow } from '../ui/Row';
import { SelectField } from '../ui/SelectField';
import { SubmitButton } from '../ui/SubmitButton';
import { TextField } from '../ui/TextField';
import { useForm } from '../ui/useForm';
import { AssigneesField } from './AssigneesField';
import { DueFields } from './DueFields';
import { SubTasksField } from './SubTasksField';
import { BLANK_TASK, inputOf, valuesOf } from './taskValues';

function TaskEditor({ label, action, parent, task, draft, onSubmit }) {
    const { groups, reachableGroups } = useMembership();
    const form = useForm({
        initial: valuesOf(task, groups),
        schema: taskSchema,
        toInput: inputOf,
        draft,
        isEdit: Boolean(task.id),
        onSubmit,
    });
    const offered = groups.all.filter((group) => group.id === task.groupId || reachableGroups.includes(group));
    const { groupId, everyone } = form.values;
    const readers = everyone
        ? 'Every member sees it.'
        : `Only ${groupId ? 'the group, ' : ''}assignees and organizers see it.`;
    return (
        <DetailScreen label={label} parent={parent} footer={<SubmitButton form={form} title={action} />}>
            <Page>
                <DraftNotice form={form} />
                <TextField
                    label="Title"
                    placeholder="What needs doing?"
                    limit={LIMITS.title}
                    {...form.field('title')}
                />
                {(offered.length > 0 || groupId !== null) && (
                    <SelectField
                        label="Group"
                        icon="people-outline"
                        options={[
                            { value: null, label: 'No group' },
                            ...offered.map(({ id, name }) => ({ value: id, label: name })),
                        ]}
                        {...form.field('groupId')}
                    />
                )}
                <AssigneesField groupId={groupId} {...form.field('assigneeIds')} />
                <DueFields form={form} />
                <SubTasksField {...form.field('subTasks')} />
                <MarkdownField label="Description" lines={3} limit={LIMITS.longText} {...form.field('description')} />
                <SwitchRow title="Show to everyone" detail={readers} {...form.field('everyone')} />
            </Page>
        </DetailScreen>
    );
}

export function NewTaskScreen({ groupId }) {
    const exit = useExit();
    const { community, me } = useMembership();
    const objection = permissionObjection(community, me, 'createTasks');
    if (objection) return <RefusedScreen parent="tasks" label="New task" objection={objection} />;

    async function create(input, requestId) {
        const { taskId } = await createTask({ ...input, requestId });
        exit.onTo(`tasks/${taskId}`);
    }

    return (
        <TaskEditor
            label="New task"
            action="Create task"
            parent="tasks"
            task={{ ...BLANK_TASK, groupId }}
            draft={`task/new/${groupId ?? ''}`}
            onSubmit={create}
        />
    );
}

export function EditTaskScreen({ taskId }) {
    const exit = useExit();
    const { me } = useMembership();
    const live = useTask(taskId);
    const page = `tasks/${taskId}`;
    if (!useIsLatest(live)) return <UnloadedScreen live={live} thing="task" parent="tasks" />;
    const objection = managingObjection(me, live.data);
    if (objection) return <RefusedScreen parent="tasks" label="Edit task" objection={objection} />;

    async function save(input) {
        await editTask(taskId, input);
        exit.back(page);
    }

    return (
        <TaskEditor
            key={taskId}
            label="Edit task"
            action="Save"
            parent={page}
            task={live.data}
            draft={`task/${taskId}`}
            onSubmit={save}
        />
    );
}
