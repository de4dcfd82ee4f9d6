import { useLocalSearchParams } from 'expo-router';
import { deferred } from '../../../../../../components/ui/deferred';

const EventScreen = deferred(() => import('../../../../../../components/events/screens'), 'EventScreen');

export default function EventRoute() {
    const { event } = useLocalSearchParams();
    return <EventScreen eventId={event} />;
}
