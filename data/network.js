import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { create } from 'zustand';
import { connection } from './connection';

export const useNetwork = create(() => ({ online: true }));

export const useOnline = () => useNetwork((state) => state.online);

export const isOnline = () => useNetwork.getState().online;

function follow({ isConnected }) {
    const online = isConnected !== false;
    if (online === isOnline()) return;
    // Told of the change, Firestore answers from its cache at once and skips its back-off on the way back.
    (online ? enableNetwork : disableNetwork)(connection.db);
    useNetwork.setState({ online });
}

export async function watchNetwork() {
    addNetworkStateListener(follow);
    follow(await getNetworkStateAsync());
}
