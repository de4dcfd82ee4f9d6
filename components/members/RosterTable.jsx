import { View } from 'react-native';
import { useMembership } from '../../data/membership';
import { formatInstant } from '../../utils/dates';
import { Text } from '../ui/Text';
import { groupNamesOf, PersonRow } from './PersonRow';
import { RoleTag } from './RoleTag';

function Cells({ role, groups, joined }) {
    return (
        <View className="w-[56%] flex-row items-center gap-4">
            <View className="w-[24%] min-w-[5.75rem] flex-row">{role}</View>
            <View className="flex-1">{groups}</View>
            <View className="w-[20%] items-end">{joined}</View>
        </View>
    );
}

const heading = (text) => (
    <Text variant="label" tone="soft">
        {text}
    </Text>
);

export function RosterTableHead() {
    return (
        <View aria-hidden className="mt-1 flex-row items-center justify-between">
            {heading('Name')}
            <Cells role={heading('Role')} groups={heading('Groups')} joined={heading('Joined')} />
        </View>
    );
}

export function RosterTableRow({ person }) {
    const { groups } = useMembership();
    const cells = (
        <Cells
            role={<RoleTag role={person.role} />}
            groups={
                <Text variant="small" tone="soft" numberOfLines={2}>
                    {groupNamesOf(person, groups)}
                </Text>
            }
            joined={
                <Text variant="small" tone="soft">
                    {formatInstant(person.joinedAt, 'monthDay')}
                </Text>
            }
        />
    );
    return <PersonRow person={person} detail={null} trailing={cells} />;
}
