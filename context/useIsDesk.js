import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

const DESK_WIDTH = 1000;
const WIDE_DESK_WIDTH = 1200;

function subscribe(onChange) {
    const subscription = Dimensions.addEventListener('change', onChange);
    return () => subscription.remove();
}

const useIsAtLeast = (width) => useSyncExternalStore(subscribe, () => Dimensions.get('window').width >= width);

export const useIsDesk = () => useIsAtLeast(DESK_WIDTH);

/** At a narrower desk, a screen beside its list has little more room than on a phone. */
export const useIsWideDesk = () => useIsAtLeast(WIDE_DESK_WIDTH);
