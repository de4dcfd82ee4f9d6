import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { initializeFirestore, memoryLocalCache } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { authPersistence } from './authPersistence';

export function openFirebase(options) {
    const app = initializeApp(options);
    return {
        auth: initializeAuth(app, { persistence: authPersistence }),
        // Phones have no other cache; using it in browsers too means that both run the same offline code.
        db: initializeFirestore(app, { localCache: memoryLocalCache() }),
        functions: getFunctions(app),
    };
}
