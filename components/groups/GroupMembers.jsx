import { difference } from 'es-toolkit/array';
import { useState } from 'react';
import { changeGroupMembers } from '../../data/groups';
import { useMembership } from '../../data/membership';
import { manages } from '../../functions/domain/permissions';
import { PeopleSheet } from '../members/PeopleSheet';
import { PersonRow } from '../members/PersonRow';
import { Button } from '../ui/Button';
import { List } from '../ui/List';
import { EmptyState } from '../ui/states';

export function GroupMembers({ group, header }) {
    const { me, directory } = useMembership();
    // Changes count from the members as they were when the sheet opened, so a colleague's changes meanwhile stay.
    const [idsBefore, setIdsBefore] = useState(null);
    const save = (ids) =>
        changeGroupMembers(group.id, { add: difference(ids, idsBefore), remove: difference(idsBefore, ids) });
    return (
        <>
            <List
                data={group.members}
                header={
                    <>
                        {header}
                        {manages(me, group) && (
                            <Button
                                title="Add or remove people"
                                icon="person-add-outline"
                                look="outline"
                                onPress={() => setIdsBefore(group.members.map(({ id }) => id))}
                            />
                        )}
                    </>
                }
                empty={
                    <EmptyState
                        icon="person-add-outline"
                        title="Nobody here yet"
                        text="Whoever is added gets this group’s posts, events and chat."
                    />
                }
                renderItem={(person) => <PersonRow person={person} />}
            />
            {idsBefore && (
                <PeopleSheet
                    title={`People in ${group.name}`}
                    people={directory.active}
                    chosenIds={idsBefore}
                    action="Save"
                    needsNetwork
                    onDone={save}
                    onClose={() => setIdsBefore(null)}
                />
            )}
        </>
    );
}
