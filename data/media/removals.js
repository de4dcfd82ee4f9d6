import { chunk } from 'es-toolkit/array';
import { personalStorage } from '../../utils/deviceStorage';
import { within } from '../../utils/waiting';
import { connection } from '../connection';
import { newId } from '../ids';
import { isOnline } from '../network';
import { myId } from '../session';
import { isKept } from './keptFiles';

const AT_ONCE = 20;
const PATIENCE = 15_000;

let lastRound = Promise.resolve();

const queueOf = (userId) => personalStorage(userId, 'removals');

async function removeQueued(userId) {
    if (!connection.mediaStore || !isOnline()) return;
    for (const [id, keys] of await queueOf(userId).entries()) {
        const results = await within(
            PATIENCE,
            Promise.allSettled(keys.map((key) => connection.mediaStore.remove(key))),
        );
        if (results.every(({ status }) => status === 'fulfilled')) await queueOf(userId).remove(id);
    }
}

/** Works through the queue. What fails stays in it for the next round. */
export function resumeRemovals(userId) {
    lastRound = lastRound.then(() => removeQueued(userId)).catch((error) => console.warn('Files remain.', error));
    return lastRound;
}

/** Queues files for removal from the MediaStore. Resolves once the queue is saved. */
export async function removeFiles(storageKeys) {
    const userId = myId();
    const stored = storageKeys.filter((key) => !isKept(key));
    await Promise.all(chunk(stored, AT_ONCE).map((keys) => queueOf(userId).set(newId(), keys)));
    resumeRemovals(userId);
}
