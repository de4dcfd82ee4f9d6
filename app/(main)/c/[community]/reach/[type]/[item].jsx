import { useLocalSearchParams } from 'expo-router';
import { deferred } from '../../../../../../components/ui/deferred';

const ReachScreen = deferred(() => import('../../../../../../components/reach/screens'), 'ReachScreen');

export default function ReachRoute() {
    const { type, item } = useLocalSearchParams();
    return <ReachScreen key={item} itemType={type} itemId={item} />;
}
