import { colorScheme } from 'nativewind';
import { createContext, use, useEffect, useLayoutEffect, useState } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { sharedStorage } from '../utils/deviceStorage';
import { palette } from '../utils/palette';

const ThemeContext = createContext(null);

export function ThemeProvider({ children }) {
    const [preference, setPreference] = useState('system');
    const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    const scheme = preference === 'system' ? systemScheme : preference;

    useEffect(() => {
        sharedStorage.get('theme').then((saved) => saved && setPreference(saved));
    }, []);

    // In a browser NativeWind paints 'system' as light.
    const applied = Platform.OS === 'web' ? scheme : preference;
    useLayoutEffect(() => colorScheme.set(applied), [applied]);

    function prefer(next) {
        setPreference(next);
        return sharedStorage.set('theme', next);
    }

    return <ThemeContext value={{ scheme, preference, prefer }}>{children}</ThemeContext>;
}

/** `{ scheme, preference, prefer }`, where a preference is 'system', 'light' or 'dark'. */
export const useTheme = () => use(ThemeContext);

/** Colours for what takes no class names. */
export const usePalette = () => palette[useTheme().scheme];
