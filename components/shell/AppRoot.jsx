import Ionicons from '@expo/vector-icons/Ionicons';
import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular';
import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Platform, View } from 'react-native';
import { DialogProvider } from '../../context/DialogContext';
import { ThemeProvider } from '../../context/ThemeContext';
import { useOnline } from '../../data/network';
import { useSession } from '../../data/session';
import { Boundary } from '../ui/Boundary';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { loadDeferred } from '../ui/deferred';
import { ToastHost } from '../ui/ToastHost';
import { Opening } from './WelcomeScreen';

const FONTS = { SpaceGrotesk_400Regular, SpaceGrotesk_500Medium, SpaceGrotesk_700Bold, ...Ionicons.font };
const FIRST_SCREEN_HEAD_START = 1000;

export function AppRoot({ children }) {
    const [fontsLoaded, fontError] = useFonts(FONTS);
    const sessionKnown = useSession((session) => session.known);
    const online = useOnline();
    // A browser swaps fonts in as they arrive; a phone keeps the font that it first drew with.
    const canDraw = Platform.OS === 'web' || fontsLoaded || fontError;

    useEffect(() => {
        const timer = online && setTimeout(loadDeferred, FIRST_SCREEN_HEAD_START);
        return () => clearTimeout(timer);
    }, [online]);

    return (
        <ThemeProvider>
            <DialogProvider>
                <View className="flex-1 bg-page">
                    <StatusBar style="auto" />
                    <Boundary>{canDraw && sessionKnown ? children : <Opening />}</Boundary>
                    <ConfirmDialog />
                    <ToastHost />
                </View>
            </DialogProvider>
        </ThemeProvider>
    );
}
