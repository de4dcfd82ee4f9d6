import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { openFirebase } from '../../data/openFirebase';
import { PROJECT_ID } from '../addresses.mjs';
import { createLocalMedia } from './localMedia';
import { createLocalPush } from './localPush';
import { host, originOf, ports } from './origins';
import { SignInPanel } from './SignInPanel';

/** What the dev entry hands to `start`: the emulators, and stand-ins for whatever a deployment brings. */
export function localServices() {
    const firebase = openFirebase({ projectId: PROJECT_ID, apiKey: 'emulator' });
    connectAuthEmulator(firebase.auth, originOf('auth'), { disableWarnings: true });
    connectFirestoreEmulator(firebase.db, host, ports.firestore);
    connectFunctionsEmulator(firebase.functions, host, ports.functions);
    return {
        ...firebase,
        webUrl: originOf('app'),
        pushService: createLocalPush(firebase.db),
        mediaStore: createLocalMedia(originOf('media')),
        SignInPanel,
    };
}
