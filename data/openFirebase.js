import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { initializeFirestore, memoryEagerGarbageCollector, memoryLocalCache } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { authPersistence } from './authPersistence';

export function openFirebase(options) {
    const app = initializeApp(options);
    // Phones have no other cache; using it in browsers too means that both run the same offline code. It knows nothing
    // of the rules, so a document must leave it with its last listener, or the next person to sign in could be shown it.
    const localCache = memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() });
    return {
        auth: initializeAuth(app, { persistence: authPersistence }),
        db: initializeFirestore(app, { localCache }),
        functions: getFunctions(app),
    };
}
