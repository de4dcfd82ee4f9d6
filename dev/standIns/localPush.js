import { collection, deleteDoc, doc, limit, onSnapshot, orderBy, query, setDoc } from 'firebase/firestore';
import { deviceStorage } from '../../utils/deviceStorage';

const storage = deviceStorage('goodturn-dev/');

async function endpointIdOf(db) {
    const endpointId = (await storage.get('endpoint')) ?? doc(collection(db, 'ids')).id;
    await storage.set('endpoint', endpointId);
    return endpointId;
}

/** A PushService with no vendor: while the app runs, it delivers the notifications that the functions write. */
export function createLocalPush(db) {
    const handlers = new Set();
    let registration = null;

    function deliverNew(userId, onListening) {
        const latest = query(collection(db, 'users', userId, 'notifications'), orderBy('createdAt', 'desc'), limit(5));
        let known = null;
        return onSnapshot(
            latest,
            { includeMetadataChanges: true },
            ({ docs, metadata }) => {
                if (metadata.fromCache) return;
                known ??= new Set(docs.map(({ id }) => id));
                onListening();
                for (const notification of docs.filter(({ id }) => !known.has(id)).reverse()) {
                    known.add(notification.id);
                    const { push, communityId, title, body, path } = notification.data();
                    if (push)
                        handlers.forEach((handler) => handler({ id: notification.id, communityId, title, body, path }));
                }
            },
            onListening,
        );
    }

    return {
        async register(userId) {
            const endpointId = await endpointIdOf(db);
            const tokenRef = doc(db, 'users', userId, 'deviceTokens', endpointId);
            registration?.stop();
            await new Promise((listening) => (registration = { tokenRef, stop: deliverNew(userId, listening) }));
            await setDoc(tokenRef, { userId, endpointId, platform: process.env.EXPO_OS, token: `local-${endpointId}` });
        },
        async unregister() {
            const ending = registration;
            registration = null;
            ending?.stop();
            if (ending) await deleteDoc(ending.tokenRef);
        },
        onMessage(handler) {
            handlers.add(handler);
            return () => void handlers.delete(handler);
        },
    };
}
