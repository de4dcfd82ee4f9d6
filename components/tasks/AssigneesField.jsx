import { useState } from 'react';
import { useMembership } from '../../data/membership';
import { PeopleSheet } from '../members/PeopleSheet';
import { Field, PickerBox } from '../ui/Field';
import { Text } from '../ui/Text';
import { namesOf } from './wording';

/** Lists those already chosen first, then the members of the task's group. */
export function AssigneesField({ value, onChange, error, groupId }) {
    const { directory, me } = useMembership();
    const [open, setOpen] = useState(false);
    const chosen = value.map(directory.person).filter((person) => person.status === 'active');
    const isEmpty = chosen.length === 0;
    const summary = isEmpty ? 'Choose people' : namesOf(chosen, me);
    const chosenIds = new Set(value);
    const rank = (person) => (chosenIds.has(person.id) ? 0 : person.groupIds.includes(groupId) ? 1 : 2);
    return (
        <Field label="Assignees" error={error}>
            <PickerBox
                label="Assignees"
                text={summary}
                icon="person-add-outline"
                error={error}
                onPress={() => setOpen(true)}
            >
                <Text tone={isEmpty ? 'soft' : 'ink'} className="flex-1 py-2">
                    {summary}
                </Text>
            </PickerBox>
            {open && (
                <PeopleSheet
                    title="Assignees"
                    people={[...directory.active].sort((a, b) => rank(a) - rank(b))}
                    chosenIds={chosen.map((person) => person.id)}
                    onDone={onChange}
                    onClose={() => setOpen(false)}
                />
            )}
        </Field>
    );
}
