import { useState } from 'react';
import { View } from 'react-native';
import { useIsDesk } from '../../context/useIsDesk';
import { useMembership } from '../../data/membership';
import { hrefTo } from '../../data/session';
import { searchPeople } from '../../functions/domain/directory';
import { ROLE_NAMES, ROLES } from '../../functions/domain/permissions';
import { plural } from '../../functions/domain/words';
import { FilterCaption, PeopleFilter } from '../groups/GroupFilter';
import { inGroup } from '../groups/inGroup';
import { InviteRow } from '../invites/InviteRow';
import { ResendNotices } from '../invites/ResendNotices';
import { useInviteSearch } from '../invites/useInviteSearch';
import { TopScreen } from '../shell/TopScreen';
import { ImportCard } from '../spreadsheets/ImportCard';
import { Chips } from '../ui/Chips';
import { hasLargeText } from '../ui/hasLargeText';
import { List } from '../ui/List';
import { EmptyState, NoMatches } from '../ui/states';
import { SearchBox } from '../ui/TextField';
import { ExportButton } from './ExportButton';
import { PersonRow } from './PersonRow';
import { leaderTagOf } from './RoleTag';
import { RosterTableHead, RosterTableRow } from './RosterTable';

const EVERYONE = { value: 'all', label: 'Everyone' };
const INVITED = { value: 'invited', label: 'Invited' };

const NO_INVITES = (
    <EmptyState icon="mail-outline" title="No pending invites" text="People you invite wait here until they join." />
);

const NOBODY = <EmptyState icon="people-outline" title="Nobody on this list" text="Try another role or group." />;

export function RosterScreen({ initialFilter = EVERYONE.value }) {
    const { directory, groups, can, isOrganizer } = useMembership();
    const asTable = useIsDesk() && !hasLargeText();
    const [query, setQuery] = useState('');
    const [filter, setFilter] = useState(initialFilter);
    const [groupId, setGroupId] = useState(null);

    const showsInvites = filter === INVITED.value;
    const invites = useInviteSearch({ enabled: showsInvites, query, groupId });
    const found = searchPeople(directory.active, query).filter(inGroup(groupId));
    const withRole = (role) => found.filter((person) => person.role === role);
    const people = ROLES.includes(filter) ? withRole(filter) : found;
    const filters = [
        { ...EVERYONE, count: found.length },
        (isOrganizer || can('invitePeople')) && { ...INVITED, count: invites.data?.length },
        ...ROLES.map((role) => ({ value: role, label: `${ROLE_NAMES[role]}s`, count: withRole(role).length })),
    ];
    const isAlone = directory.active.length === 1 && !showsInvites;

    function renderItem(item) {
        if (item.code) return <InviteRow invite={item} />;
        return asTable ? (
            <RosterTableRow person={item} />
        ) : (
            <PersonRow person={item} chevron trailing={leaderTagOf(item)} />
        );
    }

    const header = (
        <>
            <View className="flex-row items-center gap-2">
                <SearchBox label="Search people" value={query} onChange={setQuery} className="flex-1" />
                <PeopleFilter value={groupId} onChange={setGroupId} />
            </View>
            <Chips label="Show" options={filters.filter(Boolean)} value={filter} onChange={setFilter} />
            {groupId && (
                <FilterCaption
                    text={`In ${groups.find(groupId)?.name ?? 'no group'}`}
                    onClear={() => setGroupId(null)}
                />
            )}
            {showsInvites && can('invitePeople') && <ResendNotices invites={invites.data ?? []} />}
            {!showsInvites && asTable && <RosterTableHead />}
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
            actions={isOrganizer && !showsInvites && <ExportButton people={people} />}
        >
            <List
                live={showsInvites ? invites : { data: people }}
                header={header}
                empty={query ? <NoMatches /> : showsInvites ? NO_INVITES : NOBODY}
                footer={
                    isAlone &&
                    can('invitePeople') && (
                        <View className="pt-3">
                            <ImportCard />
                        </View>
                    )
                }
                renderItem={renderItem}
            />
        </TopScreen>
    );
}
