import { useLocalSearchParams } from 'expo-router';
import { deferred } from '../../../../../components/ui/deferred';

const RosterScreen = deferred(() => import('../../../../../components/members/screens'), 'RosterScreen');

export default function RosterRoute() {
    const { show } = useLocalSearchParams();
    return <RosterScreen key={show} initialFilter={show} />;
}
