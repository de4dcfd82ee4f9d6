import { useState } from 'react';
import { View } from 'react-native';
import { useIsDesk } from '../../context/useIsDesk';
import { newId } from '../../data/ids';
import { LIMITS } from '../../functions/domain/limits';
import { Button, TextButton } from '../ui/Button';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { TextBox } from '../ui/TextField';

const inserted = (list, index, item) => [...list.slice(0, index), item, ...list.slice(index)];

/** A list of `{ id, title }`. Enter starts the next line. A phone has room for the arrows or for Remove, not both. */
export function SubTasksField({ value: rows, onChange, error }) {
    const isDesk = useIsDesk();
    const [reordering, setReordering] = useState(false);
    const [addedId, setAddedId] = useState(null);

    const without = (row) => rows.filter((other) => other !== row);

    function addAt(index) {
        const id = newId();
        setAddedId(id);
        onChange(inserted(rows, index, { id, title: '' }));
    }

    function renderRow(row, index) {
        const name = `sub-task ${index + 1}`;
        const arrow = (direction, to) => (
            <IconButton
                icon={`arrow-${direction}`}
                label={`Move ${name} ${direction}`}
                look="bare"
                disabled={!rows[to]}
                onPress={() => onChange(inserted(without(row), to, row))}
            />
        );
        return (
            <View key={row.id} className="flex-row items-center">
                <TextBox
                    label={`Sub-task ${index + 1}`}
                    value={row.title}
                    error={row.title.trim().length > LIMITS.title}
                    autoFocus={row.id === addedId}
                    enterKeyHint="next"
                    // A phone would drop its keyboard between two lines.
                    submitBehavior={row.title.trim() ? 'submit' : 'blurAndSubmit'}
                    className="mr-1 flex-1"
                    onChange={(title) => onChange(rows.map((other) => (other === row ? { ...row, title } : other)))}
                    onSubmit={() => row.title.trim() && addAt(index + 1)}
                />
                {(isDesk || reordering) && arrow('up', index - 1)}
                {(isDesk || reordering) && arrow('down', index + 1)}
                {(isDesk || !reordering) && (
                    <IconButton
                        icon="close"
                        label={`Remove ${name}`}
                        look="bare"
                        onPress={() => onChange(without(row))}
                    />
                )}
            </View>
        );
    }

    const modeSwitch = !isDesk && rows.length > 1 && (
        <TextButton
            title={reordering ? 'Finish reordering' : 'Reorder'}
            className="-my-3.5"
            onPress={() => setReordering(!reordering)}
        />
    );
    return (
        <Field label="Sub-tasks" note={modeSwitch} error={error}>
            {rows.map(renderRow)}
            <Button title="Add a sub-task" icon="add" look="outline" onPress={() => addAt(rows.length)} />
        </Field>
    );
}
