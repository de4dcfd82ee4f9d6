import { Slot } from 'expo-router';
import { AccountGate } from '../../components/shell/AccountGate';

export default function MainLayout() {
    return (
        <AccountGate>
            <Slot />
        </AccountGate>
    );
}
