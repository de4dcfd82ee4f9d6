import { router, useNavigation } from 'expo-router';
import { hrefTo } from '../../data/session';

/** Back, or up to the given parent when the screen was opened from a link. */
export const backOrUpTo = (parent) => (router.canGoBack() ? router.back() : router.replace(parent));

/** Ways out of a screen. They do nothing once it has been left, as it may be while a slow save is under way. */
export function useExit() {
    const navigation = useNavigation();
    const whileHere = (leave) => (path) => void (navigation.isFocused() && leave(hrefTo(path)));
    return {
        back: whileHere(backOrUpTo),
        onTo: whileHere(router.replace),
        backTo: whileHere(router.dismissTo),
    };
}
