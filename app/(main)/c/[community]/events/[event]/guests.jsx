import { useLocalSearchParams } from 'expo-router';
import { deferred } from '../../../../../../components/ui/deferred';

const GuestsScreen = deferred(() => import('../../../../../../components/events/screens'), 'GuestsScreen');

export default function GuestsRoute() {
    const { event } = useLocalSearchParams();
    return <GuestsScreen eventId={event} />;
}
