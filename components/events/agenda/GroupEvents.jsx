import { useNow } from '../../../context/useNow';
import { useUpcomingEvents } from '../../../data/events';
import { useMembership } from '../../../data/membership';
import { hrefTo } from '../../../data/session';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/states';
import { Agenda } from './Agenda';

export function GroupEvents({ group, header }) {
    const { can } = useMembership();
    const now = useNow();
    const upcoming = useUpcomingEvents(now, group.id);
    return (
        <Agenda
            live={upcoming}
            now={now}
            header={
                <>
                    {header}
                    {can('createEvents') && (
                        <Button
                            title="Plan an event"
                            icon="add"
                            look="outline"
                            href={hrefTo(`events/new?group=${group.id}`)}
                        />
                    )}
                </>
            }
            empty={
                <EmptyState
                    icon="calendar-outline"
                    tone="plum"
                    title="Nothing planned yet"
                    text="Events that invite this group will show here."
                />
            }
        />
    );
}
