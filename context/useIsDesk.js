import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

const DESK_WIDTH = 1000;

function subscribe(onChange) {
    const subscription = Dimensions.addEventListener('change', onChange);
    return () => subscription.remove();
}

export const useIsDesk = () => useSyncExternalStore(subscribe, () => Dimensions.get('window').width >= DESK_WIDTH);
