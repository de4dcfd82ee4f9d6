import { router } from 'expo-router';
import { createGroup, editGroup } from '../../data/groups';
import { hrefTo } from '../../data/session';
import { groupSchema } from '../../functions/domain/groups';
import { LIMITS } from '../../functions/domain/limits';
import { DraftNotice } from '../ui/DraftNotice';
import { Sheet } from '../ui/Sheet';
import { SubmitButton } from '../ui/SubmitButton';
import { TextField } from '../ui/TextField';
import { useForm } from '../ui/useForm';

/** Edits `group`, or without one makes a new group and opens it. */
export function GroupEditor({ group, onClose }) {
    const { name = '', category = '', description = '' } = group ?? {};
    const form = useForm({
        initial: { name, category, description },
        schema: groupSchema,
        draft: `group/${group?.id ?? 'new'}`,
        isEdit: Boolean(group),
        async onSubmit(input, requestId) {
            const created = await (group ? editGroup(group.id, input) : createGroup({ ...input, requestId }));
            onClose();
            if (created) router.push(hrefTo(`groups/${created.groupId}?tab=members`));
        },
    });
    return (
        <Sheet
            title={group ? 'Edit group' : 'New group'}
            onClose={onClose}
            footer={<SubmitButton form={form} title={group ? 'Save' : 'Create group'} />}
        >
            <DraftNotice form={form} />
            <TextField label="Name" limit={LIMITS.groupName} onSubmit={form.submit} {...form.field('name')} />
            <TextField
                label="Category"
                placeholder="Team, place, project…"
                limit={LIMITS.category}
                onSubmit={form.submit}
                {...form.field('category')}
            />
            <TextField label="Description" lines={2} limit={LIMITS.description} {...form.field('description')} />
        </Sheet>
    );
}
