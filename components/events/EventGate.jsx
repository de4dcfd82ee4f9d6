import { useOneEvent } from '../../data/events';
import { useIsLatest } from '../../data/sync/useLive';
import { UnloadedScreen } from '../shell/DetailScreen';

/** Shows `children(event)` once there is an event to show. With `needsLatest`, a saved copy will do only offline. */
export function EventGate({ eventId, needsLatest = false, children }) {
    const live = useOneEvent(eventId);
    const isLatest = useIsLatest(live);
    return (needsLatest ? isLatest : live.data) ? (
        children(live.data)
    ) : (
        <UnloadedScreen live={live} thing="event" parent="events" besideList />
    );
}
