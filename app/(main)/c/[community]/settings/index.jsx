import { useLocalSearchParams } from 'expo-router';
import { deferred } from '../../../../../components/ui/deferred';

const SettingsScreen = deferred(() => import('../../../../../components/settings/screens'), 'SettingsScreen');

export default function SettingsRoute() {
    const { tab } = useLocalSearchParams();
    return <SettingsScreen tab={tab} />;
}
