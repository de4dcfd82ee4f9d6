import { useState } from 'react';
import { useMembership } from '../../data/membership';
import { EVERYONE, NOBODY, peopleIn } from '../../functions/domain/audience';
import { countPeople, plural, search } from '../../functions/domain/words';
import { toggled } from '../../utils/toggled';
import { GroupCheckRow } from '../groups/GroupsSheet';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/Icon';
import { List } from '../ui/List';
import { CheckRow } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { NoMatches } from '../ui/states';
import { SearchBox } from '../ui/TextField';
import { chosenFirst } from './chosenFirst';
import { PersonCheckRow } from './PeopleSheet';

const EVERYONE_ROW = { id: 'everyone', foldedName: 'everyone' };

/** `offer` is `{ everyone, groups, people }`: whether Everyone, and which groups and people, can be chosen. */
export function AudienceSheet({ title, value, onChange, offer, footer, onClose }) {
    const membership = useMembership();
    const { directory } = membership;
    const { everyone, groups, people } = {
        everyone: true,
        groups: membership.groups.all,
        people: directory.active,
        ...offer,
    };
    const [query, setQuery] = useState('');
    const [idsBefore] = useState([...value.groupIds, ...value.userIds]);
    const rows = [...(everyone ? [EVERYONE_ROW] : []), ...chosenFirst([...groups, ...people], idsBefore)];

    const choice = (list, id) => ({
        checked: value[list].includes(id),
        onChange: (on) => onChange({ ...value, everyone: false, [list]: toggled(value[list], [id], on) }),
    });

    function renderRow(row) {
        if (row === EVERYONE_ROW) {
            return (
                <CheckRow
                    leading={<IconTile name="earth-outline" />}
                    title="Everyone"
                    detail={plural(directory.active.length, 'member')}
                    checked={value.everyone}
                    onChange={(on) => onChange(on ? EVERYONE : NOBODY)}
                />
            );
        }
        if (!row.members) return <PersonCheckRow person={row} {...choice('userIds', row.id)} />;
        return <GroupCheckRow group={row} {...choice('groupIds', row.id)} />;
    }

    const done = <Button title={`Done · ${countPeople(peopleIn(value, directory).length)}`} onPress={onClose} />;
    return (
        <Sheet title={title} onClose={onClose} holdsList footer={footer ?? done}>
            <List
                data={search(rows, query, (row) => row.foldedName)}
                header={
                    <SearchBox
                        label={people.length > 0 ? 'Search groups and people' : 'Search groups'}
                        value={query}
                        onChange={setQuery}
                    />
                }
                empty={<NoMatches />}
                renderItem={renderRow}
            />
        </Sheet>
    );
}
