import { useState } from 'react';
import { View } from 'react-native';
import { useIsDesk } from '../../context/useIsDesk';
import { useMembership } from '../../data/membership';
import { useOnline } from '../../data/network';
import { hrefTo } from '../../data/session';
import { searchPeople } from '../../functions/domain/directory';
import { ROLE_NAMES, ROLES } from '../../functions/domain/permissions';
import { plural } from '../../functions/domain/words';
import { GroupFilter } from '../groups/GroupFilter';
import { InviteRow } from '../invites/InviteRow';
import { UnmailedNotice } from '../invites/UnmailedNotice';
import { useInviteSearch } from '../invites/useInviteSearch';
import { TopScreen } from '../shell/TopScreen';
import { Chips } from '../ui/Chips';
import { IconButton } from '../ui/IconButton';
import { List } from '../ui/List';
import { EmptyState, NoMatches } from '../ui/states';
import { Text } from '../ui/Text';
import { SearchBox } from '../ui/TextField';
import { exportRoster } from './exportRoster';
import { PersonRow } from './PersonRow';
import { RoleTag } from './RoleTag';
import { RosterTableHead, RosterTableRow } from './RosterTable';

const ROLE_FILTERS = [
    { value: 'all', label: 'Everyone' },
    ...ROLES.map((role) => ({ value: role, label: `${ROLE_NAMES[role]}s` })),
];
const INVITED = { value: 'invited', label: 'Invited' };

const NO_INVITES = (
    <EmptyState icon="mail-outline" title="No pending invites" text="People you invite wait here until they join." />
);

export function RosterScreen({ initialFilter = 'all' }) {
    const membership = useMembership();
    const { directory, groups, can, isOrganizer } = membership;
    const isDesk = useIsDesk();
    const online = useOnline();
    const [query, setQuery] = useState('');
    const [filter, setFilter] = useState(initialFilter);
    const [groupId, setGroupId] = useState(null);

    const showsInvites = filter === INVITED.value;
    const invites = useInviteSearch({ enabled: showsInvites, query, groupId });
    const group = groups.find(groupId);
    const people = searchPeople(group?.members ?? directory.active, query).filter(
        ({ role }) => filter === 'all' || role === filter,
    );
    const [everyone, ...roles] = ROLE_FILTERS;

    function renderItem(item) {
        if (item.code) return <InviteRow invite={item} />;
        return isDesk ? (
            <RosterTableRow person={item} />
        ) : (
            <PersonRow person={item} trailing={<RoleTag role={item.role} />} />
        );
    }

    const header = (
        <>
            <View className="flex-row items-center gap-2">
                <SearchBox label="Search people" value={query} onChange={setQuery} className="flex-1" />
                <GroupFilter value={groupId} onChange={setGroupId} />
            </View>
            <Chips
                label="Show"
                options={isOrganizer || can('invitePeople') ? [everyone, INVITED, ...roles] : ROLE_FILTERS}
                value={filter}
                onChange={setFilter}
            />
            {group && (
                <Text variant="smallStrong" tone="soft">
                    In {group.name}
                </Text>
            )}
            {showsInvites ? <UnmailedNotice invites={invites.data ?? []} /> : isDesk && <RosterTableHead />}
        </>
    );
    return (
        <TopScreen
            section="roster"
            title="Roster"
            eyebrow={plural(directory.active.length, 'member')}
            headline="The roster"
            wide
            create={can('invitePeople') && { label: 'Invite people', href: hrefTo('roster/invite') }}
            actions={
                isOrganizer &&
                !showsInvites && (
                    <IconButton
                        icon="download-outline"
                        label="Export as CSV"
                        disabled={!online}
                        onPress={() => exportRoster(people, membership)}
                    />
                )
            }
        >
            <List
                live={showsInvites ? invites : { data: people }}
                header={header}
                empty={showsInvites && !query ? NO_INVITES : <NoMatches />}
                renderItem={renderItem}
            />
        </TopScreen>
    );
}
