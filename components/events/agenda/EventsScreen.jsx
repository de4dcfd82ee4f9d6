import { useState } from 'react';
import { useNow } from '../../../context/useNow';
import { useUpcomingEvents } from '../../../data/events';
import { useMembership } from '../../../data/membership';
import { hrefTo } from '../../../data/session';
import { FilterCaption, GroupFilter } from '../../groups/GroupFilter';
import { TopScreen } from '../../shell/TopScreen';
import { IconButton } from '../../ui/IconButton';
import { FilteredAgenda } from './FilteredAgenda';
import { MonthAgenda } from './MonthAgenda';

const MINE = { value: 'mine', label: 'My events' };
const ALL = { value: 'all', label: 'All events in the community' };

export function EventsScreen() {
    const { can, isOrganizer, groups, reachableGroups } = useMembership();
    const now = useNow();
    const [whose, setWhose] = useState(MINE.value);
    const [byMonth, setByMonth] = useState(false);
    const upcoming = useUpcomingEvents(now, whose);

    const count = upcoming.data?.filter((event) => event.status === 'scheduled').length;
    const create = can('createEvents') && { label: 'New event', href: hrefTo('events/new') };
    const caption = whose !== MINE.value && (
        <FilterCaption text={groups.find(whose)?.name ?? ALL.label} onClear={() => setWhose(MINE.value)} />
    );
    const actions = (
        <>
            <GroupFilter
                groups={reachableGroups}
                wider={isOrganizer ? [MINE, ALL] : [MINE]}
                value={whose}
                onChange={setWhose}
            />
            <IconButton
                icon={byMonth ? 'list-outline' : 'calendar-number-outline'}
                label={byMonth ? 'Show agenda' : 'Show calendar'}
                onPress={() => setByMonth(!byMonth)}
            />
        </>
    );
    return (
        <TopScreen
            section="events"
            title="Events"
            eyebrow={count ? `${count}${upcoming.hasMore ? '+' : ''} coming up` : 'Events'}
            headline="What’s on"
            actions={actions}
            create={create}
        >
            {byMonth ? (
                <MonthAgenda whose={whose} caption={caption} now={now} />
            ) : (
                <FilteredAgenda upcoming={upcoming} whose={whose} caption={caption} create={create} now={now} />
            )}
        </TopScreen>
    );
}
