import { useOneEvent } from '../../data/events';
import { useOnline } from '../../data/network';
import { UnloadedScreen } from '../shell/DetailScreen';

/** Shows `children(event)` once there is an event to show. With `needsLatest`, a saved copy will do only offline. */
export function EventGate({ eventId, needsLatest = false, children }) {
    const live = useOneEvent(eventId);
    const isOutdated = useOnline() && needsLatest && !live.confirmed;
    return live.data && !isOutdated ? (
        children(live.data)
    ) : (
        <UnloadedScreen live={live} thing="event" parent="events" besideList />
    );
}
