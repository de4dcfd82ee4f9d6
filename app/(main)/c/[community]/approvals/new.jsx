import { useLocalSearchParams } from 'expo-router';
import { deferred } from '../../../../../components/ui/deferred';

const NewRequestScreen = deferred(() => import('../../../../../components/approvals/screens'), 'NewRequestScreen');

export default function NewRequestRoute() {
    const { from } = useLocalSearchParams();
    return <NewRequestScreen earlierId={from} />;
}
