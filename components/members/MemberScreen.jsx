import { View } from 'react-native';
import { useAddressOf } from '../../data/members';
import { useMembership } from '../../data/membership';
import { FORMER_MEMBER } from '../../functions/domain/directory';
import { formatInstant } from '../../utils/dates';
import { MessageButton } from '../chat/MessageButton';
import { DetailScreen, DetailTitle } from '../shell/DetailScreen';
import { UnitRow } from '../structure/UnitRow';
import { Avatar } from '../ui/Avatar';
import { RowCard } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Page } from '../ui/Page';
import { Row } from '../ui/Row';
import { Tag } from '../ui/Tag';
import { copyText } from '../ui/toast';
import { RemoveButton, RoleField } from './MemberControls';
import { MemberGroups } from './MemberGroups';
import { RoleTag } from './RoleTag';

function MemberFacts({ person }) {
    const address = useAddressOf(person.id);
    return (
        <RowCard>
            <Row
                leading={<IconTile name="sparkles-outline" tone="good" />}
                title={formatInstant(person.joinedAt, 'month')}
                detail="Member since"
                divided={false}
            />
            {address && (
                <Row
                    leading={<IconTile name="mail-outline" />}
                    title={address}
                    detail="Seen only by organizers and admins"
                    aside={
                        <IconButton
                            icon="copy-outline"
                            label="Copy address"
                            look="bare"
                            onPress={() => copyText(address, 'Address')}
                        />
                    }
                />
            )}
            <UnitRow person={person} />
        </RowCard>
    );
}

export function MemberScreen({ userId }) {
    const person = useMembership().directory.person(userId);
    const isActive = person.status === 'active';
    return (
        <DetailScreen
            label="Member"
            title={person.name}
            parent="roster"
            glow
            actions={<MessageButton person={person} />}
        >
            <Page>
                <View className="items-center gap-3 pb-2">
                    <Avatar person={person} size={96} />
                    <DetailTitle className="max-w-full text-center">{person.name}</DetailTitle>
                    {isActive ? <RoleTag role={person.role} /> : <Tag label={FORMER_MEMBER} tone="soft" />}
                </View>
                {isActive && (
                    <>
                        <MemberFacts person={person} />
                        <RoleField person={person} />
                        <MemberGroups person={person} />
                        <RemoveButton person={person} />
                    </>
                )}
            </Page>
        </DetailScreen>
    );
}
