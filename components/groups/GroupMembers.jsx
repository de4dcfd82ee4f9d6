import { useState } from 'react';
import { View } from 'react-native';
import { changeGroupMembers } from '../../data/groups';
import { useMembership } from '../../data/membership';
import { searchPeople } from '../../functions/domain/directory';
import { managesGroup } from '../../functions/domain/groups';
import { ChangePeopleButton } from '../members/ChangePeopleButton';
import { ExportButton } from '../members/ExportButton';
import { PersonRow } from '../members/PersonRow';
import { List } from '../ui/List';
import { EmptyState, NoMatches } from '../ui/states';
import { SearchBox } from '../ui/TextField';
import { LEAVING_WARNING } from './GroupsSheet';

const SEARCHED_FROM = 8;

export function GroupMembers({ group, header }) {
    const { community, me, isOrganizer } = useMembership();
    const [query, setQuery] = useState('');
    const save = (changes) => changeGroupMembers(group.id, changes);
    return (
        <List
            data={searchPeople(group.members, query)}
            header={
                <>
                    {header}
                    {managesGroup(community, me, group) && (
                        <View className="flex-row items-center gap-2">
                            <View className="flex-1">
                                <ChangePeopleButton
                                    name={group.name}
                                    members={group.members}
                                    removalWarning={LEAVING_WARNING}
                                    onSave={save}
                                />
                            </View>
                            {isOrganizer && group.members.length > 0 && (
                                <ExportButton people={group.members} group={group} />
                            )}
                        </View>
                    )}
                    {(group.members.length >= SEARCHED_FROM || query !== '') && (
                        <SearchBox label="Search members" value={query} onChange={setQuery} />
                    )}
                </>
            }
            empty={
                query ? (
                    <NoMatches />
                ) : (
                    <EmptyState
                        icon="person-add-outline"
                        title="Nobody here yet"
                        text="Whoever is added gets this group’s posts, events and chat."
                    />
                )
            }
            renderItem={(person) => <PersonRow person={person} />}
        />
    );
}
