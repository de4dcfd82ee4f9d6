import { useNow } from '../../../context/useNow';
import { useMembership } from '../../../data/membership';
import { guestListsOf } from '../../../functions/domain/events';
import { DetailScreen, DetailTitle } from '../../shell/DetailScreen';
import { EventGate } from '../EventGate';
import { GuestList } from './GuestList';

function GuestsPage({ event }) {
    const { directory } = useMembership();
    const now = useNow();
    return (
        <DetailScreen label="Guest list" title={`Guest list: ${event.title}`} parent={`events/${event.id}`}>
            <GuestList
                event={event}
                lists={guestListsOf(event, directory)}
                now={now}
                header={<DetailTitle>{event.title}</DetailTitle>}
            />
        </DetailScreen>
    );
}

export function GuestsScreen({ eventId }) {
    return <EventGate eventId={eventId}>{(event) => <GuestsPage event={event} />}</EventGate>;
}
