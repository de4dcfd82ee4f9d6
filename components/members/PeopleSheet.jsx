import { useState } from 'react';
import { View } from 'react-native';
import { useMembership } from '../../data/membership';
import { searchPeople } from '../../functions/domain/directory';
import { formatCount } from '../../functions/domain/words';
import { toggled } from '../../utils/toggled';
import { Avatar } from '../ui/Avatar';
import { Button, TextButton } from '../ui/Button';
import { List } from '../ui/List';
import { CheckRow } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { NoMatches } from '../ui/states';
import { Text } from '../ui/Text';
import { SearchBox } from '../ui/TextField';
import { groupNamesOf, PersonRow } from './PersonRow';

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
                renderItem={(person) => <PersonRow person={person} onPress={() => pick(person)} />}
            />
        </Sheet>
    );
}

/** Picks any number of `people`, starting from `chosenIds`. It closes once `onDone(ids)` has succeeded. */
export function PeopleSheet({ title, people, chosenIds, action = 'Done', needsNetwork, onDone, onClose }) {
    const [query, setQuery] = useState('');
    const [ids, setIds] = useState(chosenIds);
    const chosen = new Set(ids);
    const shown = searchPeople(people, query);
    const allChosen = shown.every((person) => chosen.has(person.id));
    const toggleShown = () =>
        setIds(
            toggled(
                ids,
                shown.map((person) => person.id),
                !allChosen,
            ),
        );

    async function finish() {
        await onDone(ids);
        onClose();
    }

    const header = (
        <View>
            <SearchBox label="Search people" value={query} onChange={setQuery} />
            <View className="-mb-3 min-h-11 flex-row items-center justify-between">
                <Text variant="small" tone="soft">
                    {formatCount(ids.length)} chosen
                </Text>
                {shown.length > 0 && (
                    <TextButton
                        title={`${allChosen ? 'Clear' : 'Choose'} all ${formatCount(shown.length)}`}
                        onPress={toggleShown}
                    />
                )}
            </View>
        </View>
    );
    return (
        <Sheet
            title={title}
            onClose={onClose}
            holdsList
            footer={<Button title={action} needsNetwork={needsNetwork} onPress={finish} />}
        >
            <List
                data={shown}
                header={header}
                empty={<NoMatches />}
                renderItem={(person) => (
                    <PersonCheckRow
                        person={person}
                        checked={chosen.has(person.id)}
                        onChange={(on) => setIds(toggled(ids, [person.id], on))}
                    />
                )}
            />
        </Sheet>
    );
}
