import { useLocalSearchParams } from 'expo-router';
import { deferred } from '../../../../../components/ui/deferred';

const UnitScreen = deferred(() => import('../../../../../components/structure/screens'), 'UnitScreen');

export default function UnitRoute() {
    const { unit } = useLocalSearchParams();
    return <UnitScreen unitId={unit} />;
}
