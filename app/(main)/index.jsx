import { Redirect, useLocalSearchParams } from 'expo-router';
import { LastCommunity } from '../../components/shell/LastCommunity';
import { safeNext } from '../../utils/links';

export default function StartRoute() {
    const next = safeNext(useLocalSearchParams().next);
    return next === '/' ? <LastCommunity /> : <Redirect href={next} />;
}
