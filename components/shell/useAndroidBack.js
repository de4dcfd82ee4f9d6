import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import { hrefTo } from '../../data/session';
import { backOrUpTo } from './useExit';

/** A screen that a link opened has nothing beneath it, so Android's Back would leave the app instead of going up. */
export function useAndroidBack(parent) {
    useFocusEffect(
        useCallback(() => {
            if (Platform.OS !== 'android' || parent === null) return undefined;
            const listener = BackHandler.addEventListener('hardwareBackPress', () => {
                backOrUpTo(hrefTo(parent));
                return true;
            });
            return () => listener.remove();
        }, [parent]),
    );
}
