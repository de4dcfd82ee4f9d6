import { useState } from 'react';
import { useMembership } from '../../data/membership';
import { listOf } from '../../functions/domain/words';
import { GroupsSheet } from '../groups/GroupsSheet';
import { Field, PickerBox } from '../ui/Field';

const LABEL = 'Straight into groups';

/** The groups that invited people start in. */
export function GroupChoice({ value, onChange }) {
    const { reachableGroups } = useMembership();
    const [open, setOpen] = useState(false);
    if (reachableGroups.length === 0) return null;
    const names = reachableGroups.filter(({ id }) => value.includes(id)).map(({ name }) => name);
    return (
        <Field label={LABEL}>
            <PickerBox
                label={LABEL}
                icon="people-outline"
                text={listOf(names) || 'None'}
                onPress={() => setOpen(true)}
            />
            {open && (
                <GroupsSheet
                    title={LABEL}
                    groups={reachableGroups}
                    chosenIds={value}
                    onDone={onChange}
                    onClose={() => setOpen(false)}
                />
            )}
        </Field>
    );
}
