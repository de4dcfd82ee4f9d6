import { useMembership } from '../../data/membership';
import { createUnit, editUnit } from '../../data/structure';
import { placementObjection, UNIT_LIMITS, unitSchema } from '../../functions/domain/structure';
import { DraftNotice } from '../ui/DraftNotice';
import { SelectField } from '../ui/SelectField';
import { Sheet } from '../ui/Sheet';
import { SubmitButton } from '../ui/SubmitButton';
import { TextField } from '../ui/TextField';
import { useForm } from '../ui/useForm';
import { HeadField } from './HeadField';

function ParentField({ structure, unit, ...field }) {
    const { community } = useMembership();
    const parents = structure.all
        .filter((parent) => !placementObjection(structure, unit?.id, parent.id))
        .map(({ id, name, above }) => ({
            value: id,
            label: name,
            detail: above.map((unitId) => structure.find(unitId).name).join(' › '),
        }));
    const options = [{ value: null, label: community.name, detail: 'The top of the structure' }, ...parents];
    const hint = unit && 'Its people and sub-units move with it.';
    return <SelectField label="Part of" icon="git-network-outline" options={options} hint={hint} {...field} />;
}

/** Renames or moves `unit`, or without one makes a new unit, at first under `parent`. */
export function UnitEditor({ structure, unit, parent, onClose }) {
    const { name = '', parentId = parent?.id ?? null, headUserId = null } = unit ?? {};
    const form = useForm({
        initial: { name, parentId, headUserId },
        schema: unitSchema,
        draft: unit ? `unit/${unit.id}` : `unit/new/${parentId}`,
        isEdit: Boolean(unit),
        async onSubmit(input, requestId) {
            await (unit ? editUnit(unit.id, input) : createUnit({ ...input, requestId }));
            onClose();
        },
    });
    return (
        <Sheet
            title={unit ? 'Edit or move unit' : 'New unit'}
            onClose={onClose}
            footer={<SubmitButton form={form} title={unit ? 'Save' : 'Create unit'} />}
        >
            <DraftNotice form={form} />
            <TextField
                label="Name"
                placeholder="Board, North chapter, Kitchen…"
                limit={UNIT_LIMITS.name}
                onSubmit={form.submit}
                {...form.field('name')}
            />
            <ParentField structure={structure} unit={unit} {...form.field('parentId')} />
            <HeadField {...form.field('headUserId')} />
        </Sheet>
    );
}
