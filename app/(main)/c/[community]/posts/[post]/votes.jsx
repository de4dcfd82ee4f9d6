import { useLocalSearchParams } from 'expo-router';
import { deferred } from '../../../../../../components/ui/deferred';

const VotersScreen = deferred(() => import('../../../../../../components/posts/screens'), 'VotersScreen');

export default function VotersRoute() {
    const { post } = useLocalSearchParams();
    return <VotersScreen postId={post} />;
}
