import { useLocalSearchParams } from 'expo-router';
import { deferred } from '../../../../../components/ui/deferred';

const GroupScreen = deferred(() => import('../../../../../components/groups/screens'), 'GroupScreen');

export default function GroupRoute() {
    const { group, tab } = useLocalSearchParams();
    return <GroupScreen groupId={group} tab={tab} />;
}
