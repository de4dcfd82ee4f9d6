import { useLocalSearchParams } from 'expo-router';
import { deferred } from '../../../../../../components/ui/deferred';

const PostScreen = deferred(() => import('../../../../../../components/posts/screens'), 'PostScreen');

export default function PostRoute() {
    const { post } = useLocalSearchParams();
    return <PostScreen postId={post} />;
}
