import { useLocalSearchParams } from 'expo-router';
import { useFreshHistory } from '../../components/shell/useFreshHistory';
import { deferred } from '../../components/ui/deferred';
import { safeNext } from '../../utils/links';

const FinishSignInScreen = deferred(() => import('../../components/welcome/screens'), 'FinishSignInScreen');

export default function FinishSignInRoute() {
    const { oobCode = '', next } = useLocalSearchParams();
    useFreshHistory();
    return <FinishSignInScreen key={oobCode} oobCode={oobCode} next={safeNext(next)} />;
}
