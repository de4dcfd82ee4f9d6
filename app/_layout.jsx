import { Slot } from 'expo-router';
import { AppRoot } from '../components/shell/AppRoot';

export default function RootLayout() {
    return (
        <AppRoot>
            <Slot />
        </AppRoot>
    );
}
