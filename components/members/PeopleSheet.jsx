import { useState } from 'react';
import { useMembership } from '../../data/membership';
import { searchPeople } from '../../functions/domain/directory';
import { PeopleFilter } from '../groups/GroupFilter';
import { inGroup } from '../groups/inGroup';
import { Avatar } from '../ui/Avatar';
import { List } from '../ui/List';
import { CheckRow } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { NoMatches } from '../ui/states';
import { SearchBox } from '../ui/TextField';
import { ChecklistSheet } from './ChecklistSheet';
import { groupNamesOf, PersonRow } from './PersonRow';
import { leaderTagOf } from './RoleTag';

export function PersonCheckRow({ person, ...row }) {
    const { groups } = useMembership();
    return (
        <CheckRow
            leading={<Avatar person={person} />}
            title={person.name}
            detail={groupNamesOf(person, groups)}
            {...row}
        />
    );
}

/** Picks one of `people`, and closes. */
export function PersonSheet({ title, people, onPick, onClose }) {
    const [query, setQuery] = useState('');
    function pick(person) {
        onClose();
        return onPick(person);
    }
    return (
        <Sheet title={title} onClose={onClose} holdsList>
            <List
                data={searchPeople(people, query)}
                header={<SearchBox label="Search people" value={query} onChange={setQuery} />}
                empty={<NoMatches />}
                renderItem={(person) => (
                    <PersonRow person={person} chevron trailing={leaderTagOf(person)} onPress={() => pick(person)} />
                )}
            />
        </Sheet>
    );
}

/** A `ChecklistSheet` of `people`. Narrowed to a group, "Choose all" takes that whole group. */
export function PeopleSheet({ people, ...checklist }) {
    const [groupId, setGroupId] = useState(null);
    return (
        <ChecklistSheet
            searchLabel="Search people"
            filter={<PeopleFilter value={groupId} onChange={setGroupId} />}
            items={people.filter(inGroup(groupId))}
            renderRow={(person, choice) => <PersonCheckRow person={person} {...choice} />}
            {...checklist}
        />
    );
}
