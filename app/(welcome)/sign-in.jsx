import { useLocalSearchParams } from 'expo-router';
import { deferred } from '../../components/ui/deferred';
import { safeNext } from '../../utils/links';

const SignInScreen = deferred(() => import('../../components/welcome/screens'), 'SignInScreen');

export default function SignInRoute() {
    const { next } = useLocalSearchParams();
    return <SignInScreen next={safeNext(next)} />;
}
