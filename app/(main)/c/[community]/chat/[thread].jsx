import { useLocalSearchParams } from 'expo-router';
import { deferred } from '../../../../../components/ui/deferred';

const ThreadScreen = deferred(() => import('../../../../../components/chat/screens'), 'ThreadScreen');

export default function ThreadRoute() {
    const { thread } = useLocalSearchParams();
    return <ThreadScreen key={thread} threadId={thread} />;
}
