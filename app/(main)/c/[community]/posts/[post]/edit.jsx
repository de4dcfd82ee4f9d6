import { useLocalSearchParams } from 'expo-router';
import { deferred } from '../../../../../../components/ui/deferred';

const EditPostScreen = deferred(() => import('../../../../../../components/posts/screens'), 'EditPostScreen');

export default function EditPostRoute() {
    const { post } = useLocalSearchParams();
    return <EditPostScreen postId={post} />;
}
