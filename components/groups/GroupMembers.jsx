import { changeGroupMembers } from '../../data/groups';
import { useMembership } from '../../data/membership';
import { managesGroup } from '../../functions/domain/groups';
import { ChangePeopleButton } from '../members/ChangePeopleButton';
import { PersonRow } from '../members/PersonRow';
import { List } from '../ui/List';
import { EmptyState } from '../ui/states';

export function GroupMembers({ group, header }) {
    const { community, me } = useMembership();
    const save = (changes) => changeGroupMembers(group.id, changes);
    return (
        <List
            data={group.members}
            header={
                <>
                    {header}
                    {managesGroup(community, me, group) && (
                        <ChangePeopleButton name={group.name} members={group.members} onSave={save} />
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
    );
}
