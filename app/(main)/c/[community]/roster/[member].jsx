import { useLocalSearchParams } from 'expo-router';
import { deferred } from '../../../../../components/ui/deferred';

const MemberScreen = deferred(() => import('../../../../../components/members/screens'), 'MemberScreen');

export default function MemberRoute() {
    const { member } = useLocalSearchParams();
    return <MemberScreen userId={member} />;
}
