import { difference } from 'es-toolkit/array';
import { useState } from 'react';
import { View } from 'react-native';
import { dotted, formatCount, search } from '../../functions/domain/words';
import { toggled } from '../../utils/toggled';
import { Button, TextButton } from '../ui/Button';
import { List } from '../ui/List';
import { Sheet } from '../ui/Sheet';
import { NoMatches } from '../ui/states';
import { Text } from '../ui/Text';
import { SearchBox } from '../ui/TextField';
import { chosenFirst } from './chosenFirst';

const describeChanges = ({ add, remove }) =>
    dotted(
        add.length > 0 && `${formatCount(add.length)} added`,
        remove.length > 0 && `${formatCount(remove.length)} taken out`,
    );

/**
 * Picks any number of named `items`, starting from `chosenIds`. It closes once `onDone(ids, { add, remove })` has
 * succeeded. The changes count from when it opened, so that a colleague's changes meanwhile can stay.
 * `removalWarning` shows once something is taken out.
 */
export function ChecklistSheet({
    title,
    searchLabel,
    filter,
    items,
    renderRow,
    chosenIds,
    action = 'Done',
    removalWarning,
    needsNetwork,
    onDone,
    onClose,
}) {
    const [query, setQuery] = useState('');
    const [idsBefore] = useState(chosenIds);
    const [ids, setIds] = useState(chosenIds);
    const chosen = new Set(ids);
    const changes = { add: difference(ids, idsBefore), remove: difference(idsBefore, ids) };
    const shown = chosenFirst(
        search(items, query, (item) => item.foldedName),
        idsBefore,
    );
    const shownIds = shown.map(({ id }) => id);
    const allChosen = shownIds.every((id) => chosen.has(id));

    async function finish() {
        await onDone(ids, changes);
        onClose();
    }

    const header = (
        <View>
            <View className="flex-row items-center gap-2">
                <SearchBox label={searchLabel} value={query} onChange={setQuery} className="flex-1" />
                {filter}
            </View>
            <View className="-mb-3 min-h-11 flex-row flex-wrap items-center justify-between gap-x-3">
                <Text variant="small" tone="soft" className="shrink">
                    {dotted(`${formatCount(ids.length)} chosen`, idsBefore.length > 0 && describeChanges(changes))}
                </Text>
                {shown.length > 1 && (
                    <TextButton
                        title={`${allChosen ? 'Clear' : 'Choose'} all ${formatCount(shown.length)}`}
                        onPress={() => setIds(toggled(ids, shownIds, !allChosen))}
                    />
                )}
            </View>
        </View>
    );
    const footer = (
        <>
            {removalWarning && changes.remove.length > 0 && (
                <Text variant="small" tone="warn">
                    {removalWarning}
                </Text>
            )}
            <Button title={action} needsNetwork={needsNetwork} onPress={finish} />
        </>
    );
    return (
        <Sheet title={title} onClose={onClose} holdsList footer={footer}>
            <List
                data={shown}
                header={header}
                empty={<NoMatches />}
                renderItem={(item) =>
                    renderRow(item, {
                        checked: chosen.has(item.id),
                        onChange: (on) => setIds(toggled(ids, [item.id], on)),
                    })
                }
            />
        </Sheet>
    );
}
