import { useLocalSearchParams } from 'expo-router';
import { deferred } from '../../../../../components/ui/deferred';

const NewPostScreen = deferred(() => import('../../../../../components/posts/screens'), 'NewPostScreen');

export default function NewPostRoute() {
    const { group } = useLocalSearchParams();
    return <NewPostScreen groupId={group} />;
}
