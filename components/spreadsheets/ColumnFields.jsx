import { View } from 'react-native';
import { excerpt } from '../../functions/domain/words';
import { SelectField } from '../ui/SelectField';

const NONE = { value: null, label: 'None' };

function optionFor({ letter, heading }, index, rows) {
    const examples = rows
        .slice(0, 20)
        .map(({ cells }) => cells[index])
        .filter(Boolean)
        .slice(0, 3);
    return {
        value: index,
        label: excerpt(heading, 40) || `Column ${letter}`,
        detail: excerpt(examples.join(', '), 80),
    };
}

export function ColumnFields({ table, columns, onChange }) {
    const options = table.columns.map((column, index) => optionFor(column, index, table.rows));
    const labels = {
        name: columns.lastName === null ? 'Name' : 'First name',
        lastName: 'Last name',
        email: 'E-mail address',
        groups: 'Groups',
    };
    return (
        <View className="flex-row flex-wrap gap-3">
            {Object.entries(labels).map(([part, label]) => (
                <View key={part} className="grow basis-36">
                    <SelectField
                        label={label}
                        options={part === 'email' ? options : [NONE, ...options]}
                        value={columns[part]}
                        onChange={(index) => onChange({ ...columns, [part]: index })}
                    />
                </View>
            ))}
        </View>
    );
}
