import { useLocalSearchParams } from 'expo-router';
import { deferred } from '../../../../../components/ui/deferred';

const InviteScreen = deferred(() => import('../../../../../components/members/screens'), 'InviteScreen');

export default function InviteRoute() {
    const { group } = useLocalSearchParams();
    return <InviteScreen groupId={group} />;
}
