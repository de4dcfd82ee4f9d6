import { View } from 'react-native';
import { useMembership } from '../../data/membership';
import { toggled } from '../../utils/toggled';
import { Chip } from '../ui/Chips';
import { Field } from '../ui/Field';

/** The groups that invited people start in. */
export function GroupChoice({ label = 'Straight into groups', value, onChange }) {
    const { reachableGroups } = useMembership();
    if (reachableGroups.length === 0) return null;
    return (
        <Field label={label}>
            <View className="flex-row flex-wrap gap-x-2">
                {reachableGroups.map(({ id, name }) => (
                    <Chip
                        key={id}
                        role="checkbox"
                        title={name}
                        selected={value.includes(id)}
                        onPress={() => onChange(toggled(value, [id], !value.includes(id)))}
                    />
                ))}
            </View>
        </Field>
    );
}
