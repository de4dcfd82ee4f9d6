import { useLocalSearchParams } from 'expo-router';
import { deferred } from '../../../components/ui/deferred';

const JoinScreen = deferred(() => import('../../../components/welcome/screens'), 'JoinScreen');

export default function JoinRoute() {
    const { code } = useLocalSearchParams();
    return <JoinScreen key={code} code={code} />;
}
