import { useState } from 'react';
import { View } from 'react-native';
import { useMembership } from '../../data/membership';
import { bylineOf } from '../../functions/domain/directory';
import { PersonSheet } from '../members/PeopleSheet';
import { Field, PickerBox } from '../ui/Field';
import { IconButton } from '../ui/IconButton';

export function HeadField({ value, onChange, error }) {
    const { directory } = useMembership();
    const [picking, setPicking] = useState(false);
    return (
        <Field label="Head" error={error}>
            <View className="flex-row items-center gap-2">
                <PickerBox
                    label="Head"
                    icon="person-outline"
                    text={value ? bylineOf(directory.person(value)) : 'Nobody yet'}
                    error={error}
                    className="flex-1"
                    onPress={() => setPicking(true)}
                />
                {value && <IconButton icon="close" label="Remove the head" onPress={() => onChange(null)} />}
            </View>
            {picking && (
                <PersonSheet
                    title="Who heads this unit?"
                    people={directory.active}
                    onPick={(person) => onChange(person.id)}
                    onClose={() => setPicking(false)}
                />
            )}
        </Field>
    );
}
