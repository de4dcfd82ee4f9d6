import { useState } from 'react';
import { useMembership } from '../../data/membership';
import { Button } from '../ui/Button';
import { PeopleSheet } from './PeopleSheet';

/** Changes who is in something that has a `name` and `members`, through `onSave({ add, remove })`. */
export function ChangePeopleButton({ name, members, removalWarning, onSave }) {
    const { directory } = useMembership();
    const [open, setOpen] = useState(false);
    return (
        <>
            <Button
                title="Add or remove people"
                icon="person-add-outline"
                look="outline"
                onPress={() => setOpen(true)}
            />
            {open && (
                <PeopleSheet
                    title={`People in ${name}`}
                    people={directory.active}
                    chosenIds={members.map(({ id }) => id)}
                    action="Save"
                    removalWarning={removalWarning}
                    needsNetwork
                    onDone={(ids, changes) => onSave(changes)}
                    onClose={() => setOpen(false)}
                />
            )}
        </>
    );
}
