import { useState } from 'react';
import { View } from 'react-native';
import { useMembership } from '../../data/membership';
import { isNobody, peopleIn } from '../../functions/domain/audience';
import { formatCount } from '../../functions/domain/words';
import { Field, PickerBox } from '../ui/Field';
import { Text } from '../ui/Text';
import { AudienceSheet } from './AudienceSheet';
import { AudienceTags } from './AudienceTags';

/** Chooses an audience, with its live head count. `offer` narrows the choice; see AudienceSheet. */
export function AudienceField({ label, placeholder, value, onChange, error, offer, children }) {
    const { directory } = useMembership();
    const [open, setOpen] = useState(false);
    const summary = isNobody(value) ? placeholder : `${formatCount(peopleIn(value, directory).length)} in all`;
    return (
        <Field label={label} error={error}>
            <PickerBox
                label={label}
                text={summary}
                icon={isNobody(value) ? 'people-outline' : null}
                error={error}
                onPress={() => setOpen(true)}
            >
                {isNobody(value) ? (
                    <Text tone="soft" className="flex-1">
                        {summary}
                    </Text>
                ) : (
                    <>
                        <View className="flex-1 flex-row flex-wrap gap-1.5 py-2">
                            <AudienceTags audience={value} />
                        </View>
                        <Text variant="small" tone="soft">
                            {summary}
                        </Text>
                    </>
                )}
            </PickerBox>
            {children}
            {open && (
                <AudienceSheet
                    title={label}
                    value={value}
                    onChange={onChange}
                    offer={offer}
                    onClose={() => setOpen(false)}
                />
            )}
        </Field>
    );
}
