import { View } from 'react-native';
import { useMembership } from '../../data/membership';
import { excerpt, listOf, plural } from '../../functions/domain/words';
import { toggled } from '../../utils/toggled';
import { Chip } from '../ui/Chips';
import { Field } from '../ui/Field';
import { Notice } from '../ui/Notice';

/** Says what becomes of the group names that match no group, and lets those that are `unwanted` be switched off. */
export function UnknownGroups({ creatable, leftOut, unwanted, onChange }) {
    const { isOrganizer } = useMembership();
    const advice = isOrganizer
        ? 'Check the column, or have the groups created first.'
        : 'You can invite people only into your own groups.';
    return (
        <>
            {creatable.length > 0 && (
                <Field label="New groups to create" hint="Switch one off to invite its people without it.">
                    <View className="flex-row flex-wrap gap-x-2">
                        {creatable.map((name) => (
                            <Chip
                                key={name}
                                role="checkbox"
                                title={name}
                                selected={!unwanted.includes(name)}
                                onPress={() => onChange(toggled(unwanted, [name], !unwanted.includes(name)))}
                            />
                        ))}
                    </View>
                </Field>
            )}
            {leftOut.length > 0 && (
                <Notice
                    tone="warn"
                    icon="people-outline"
                    title={`${plural(leftOut.length, 'group')} will be left out`}
                    text={`${excerpt(listOf(leftOut), 120)}\n${advice}`}
                />
            )}
        </>
    );
}
