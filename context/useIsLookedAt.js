import { useIsFocused } from 'expo-router';
import { useIsInFront } from './useIsInFront';

/** Whether this screen is the open one, in an app or a tab that is in front. */
export function useIsLookedAt() {
    const isFocused = useIsFocused();
    return useIsInFront() && isFocused;
}
