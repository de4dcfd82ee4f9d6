import { useLocalSearchParams } from 'expo-router';
import { deferred } from '../../../../../../components/ui/deferred';

const EditEventScreen = deferred(() => import('../../../../../../components/events/screens'), 'EditEventScreen');

export default function EditEventRoute() {
    const { event, scope } = useLocalSearchParams();
    return <EditEventScreen eventId={event} scope={scope} />;
}
