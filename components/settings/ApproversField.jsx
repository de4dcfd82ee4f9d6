import { useState } from 'react';
import { View } from 'react-native';
import { useMembership } from '../../data/membership';
import { CHAIN_LIMITS } from '../../functions/domain/approvalChains';
import { bylineOf } from '../../functions/domain/directory';
import { PersonSheet } from '../members/PeopleSheet';
import { Avatar } from '../ui/Avatar';
import { RowCard } from '../ui/Card';
import { Field } from '../ui/Field';
import { IconTile } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';

const movedUp = (list, index) => [...list.slice(0, index - 1), list[index], list[index - 1], ...list.slice(index + 1)];

/** A chain's approvers, in order. */
export function ApproversField({ value, onChange, error, hint }) {
    const { directory } = useMembership();
    const [picking, setPicking] = useState(false);
    return (
        <Field label="Approvers" error={error} hint={hint}>
            <RowCard>
                {value.map(directory.person).map((person, index) => (
                    <Row
                        key={person.id}
                        leading={<Avatar person={person} />}
                        title={bylineOf(person)}
                        detail={`Step ${index + 1}`}
                        divided={index > 0}
                        aside={
                            <View className="-mr-2 flex-row">
                                {index > 0 && (
                                    <IconButton
                                        icon="arrow-up"
                                        label={`Move ${person.name} up`}
                                        look="bare"
                                        onPress={() => onChange(movedUp(value, index))}
                                    />
                                )}
                                <IconButton
                                    icon="close"
                                    label={`Take out ${person.name}`}
                                    look="bare"
                                    onPress={() => onChange(value.filter((userId) => userId !== person.id))}
                                />
                            </View>
                        }
                    />
                ))}
                {value.length < CHAIN_LIMITS.steps && (
                    <Row
                        leading={<IconTile name="person-add-outline" />}
                        title="Add an approver"
                        tone="accent"
                        divided={value.length > 0}
                        chevron={false}
                        onPress={() => setPicking(true)}
                    />
                )}
            </RowCard>
            {picking && (
                <PersonSheet
                    title={`Who decides step ${value.length + 1}?`}
                    people={directory.active.filter((person) => !value.includes(person.id))}
                    onPick={(person) => onChange([...value, person.id])}
                    onClose={() => setPicking(false)}
                />
            )}
        </Field>
    );
}
