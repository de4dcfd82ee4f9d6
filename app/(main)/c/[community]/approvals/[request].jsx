import { useLocalSearchParams } from 'expo-router';
import { deferred } from '../../../../../components/ui/deferred';

const RequestScreen = deferred(() => import('../../../../../components/approvals/screens'), 'RequestScreen');

export default function RequestRoute() {
    const { request } = useLocalSearchParams();
    return <RequestScreen approvalId={request} />;
}
