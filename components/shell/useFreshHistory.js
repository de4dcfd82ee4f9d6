import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useSession } from '../../data/session';

/**
 * A mailed link opens over whatever the phone was showing. While nobody is signed in, that is forgotten, so that Back
 * never leads to the sign-in screen, or to the screens of the account before.
 */
export function useFreshHistory() {
    const navigation = useNavigation();
    const isSignedOut = useSession((session) => !session.user);
    useEffect(() => {
        const state = navigation.getState();
        if (isSignedOut && state.index > 0) navigation.reset({ ...state, index: 0, routes: state.routes.slice(-1) });
    }, [isSignedOut, navigation]);
}
