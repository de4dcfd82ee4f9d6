import { askToNotify, showNotification } from '../utils/localNotifications';
import { connection } from './connection';

// Offline, a service cannot reach its server, and that must not hold up a sign-out.
const UNREGISTER_PATIENCE = 2000;

/** Registers this device and shows what arrives. Without a service or the permission, there are badges only. */
export function startPush(userId) {
    const { pushService } = connection;
    if (!pushService) return undefined;
    askToNotify()
        .then((allowed) => allowed && pushService.register(userId))
        .catch((error) => console.warn('Push is not available.', error));
    return pushService.onMessage(showNotification);
}

export const stopPush = () =>
    Promise.any([connection.pushService?.unregister(), new Promise((done) => setTimeout(done, UNREGISTER_PATIENCE))]);
