import { useLocalSearchParams } from 'expo-router';
import { deferred } from '../../../../../components/ui/deferred';

const NewEventScreen = deferred(() => import('../../../../../components/events/screens'), 'NewEventScreen');

export default function NewEventRoute() {
    const { date, group, copy } = useLocalSearchParams();
    return <NewEventScreen date={date} groupId={group} copyId={copy} />;
}
