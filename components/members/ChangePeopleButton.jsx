import { difference } from 'es-toolkit/array';
import { useState } from 'react';
import { useMembership } from '../../data/membership';
import { Button } from '../ui/Button';
import { PeopleSheet } from './PeopleSheet';

/** Changes who is in something that has a `name` and `members`, through `onSave({ add, remove })`. */
export function ChangePeopleButton({ name, members, onSave }) {
    const { directory } = useMembership();
    // Changes count from the members as they were when the sheet opened, so a colleague's changes meanwhile stay.
    const [idsBefore, setIdsBefore] = useState(null);
    return (
        <>
            <Button
                title="Add or remove people"
                icon="person-add-outline"
                look="outline"
                onPress={() => setIdsBefore(members.map(({ id }) => id))}
            />
            {idsBefore && (
                <PeopleSheet
                    title={`People in ${name}`}
                    people={directory.active}
                    chosenIds={idsBefore}
                    action="Save"
                    needsNetwork
                    onDone={(ids) => onSave({ add: difference(ids, idsBefore), remove: difference(idsBefore, ids) })}
                    onClose={() => setIdsBefore(null)}
                />
            )}
        </>
    );
}
