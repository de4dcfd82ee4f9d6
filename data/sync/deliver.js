import { doc, getDocFromServer, onSnapshot, serverTimestamp, writeBatch } from 'firebase/firestore';
import { DAY } from '../../functions/domain/time';
import { ask } from '../ask';
import { connection } from '../connection';
import { resolveValues } from './values';

export const MARKER_LIFETIME = 30 * DAY;

const LANDED = { outcome: 'landed' };
const UNKNOWN = { outcome: 'unknown' };
const refused = (reason) => ({ outcome: 'refused', reason });

const fromServer = (...path) => getDocFromServer(doc(connection.db, ...path));

const WRITERS = {
    set: (batch, ref, data) => batch.set(ref, data),
    merge: (batch, ref, data) => batch.set(ref, data, { merge: true }),
    update: (batch, ref, data) => batch.update(ref, data),
    delete: (batch, ref) => batch.delete(ref),
};

async function explainDenial(userId, entry) {
    // A marker can be created only once, so a denial with its marker in place is a repeat of a write that landed.
    if ((await fromServer('users', userId, 'ops', entry.id)).exists()) return LANDED;
    const member = entry.communityId && (await fromServer('communities', entry.communityId, 'members', userId));
    const hasLeft = member && member.get('status') !== 'active';
    return refused(hasLeft ? 'You are no longer a member of this community.' : entry.ifRefused);
}

async function deliverWrite(userId, entry) {
    const { mode, path, data = null } = entry.write;
    try {
        const batch = writeBatch(connection.db);
        const fields = resolveValues(data, { serverTime: serverTimestamp, instant: (millis) => new Date(millis) });
        WRITERS[mode](batch, doc(connection.db, path), fields);
        const expiresAt = new Date(Date.now() + MARKER_LIFETIME);
        await batch.set(doc(connection.db, 'users', userId, 'ops', entry.id), { expiresAt }).commit();
        return LANDED;
    } catch (error) {
        if (error.code !== 'permission-denied') console.error(error);
        // Firestore retries whatever can be retried, so a rejection is final.
        return explainDenial(userId, entry).catch(() => UNKNOWN);
    }
}

/** Resolves when the server has cleared a document's `pending`, or the document can no longer be read. */
function untilSettled(path) {
    return new Promise((resolve) => {
        const follow = (snapshot) => {
            if (snapshot.metadata.fromCache || snapshot.get('pending')) return;
            stop();
            resolve();
        };
        const stop = onSnapshot(doc(connection.db, path), { includeMetadataChanges: true }, follow, resolve);
    });
}

const deliverCall = ({ call, communityId }) =>
    ask(call.action, { ...call.input, communityId }).then(
        () => LANDED,
        (refusal) => (refusal.code === 'unavailable' ? UNKNOWN : refused(refusal.message)),
    );

/**
 * Sends an outbox entry, at most once in effect. The outcome is 'landed', 'refused' with a reason, or 'unknown'. What
 * is written as `pending` has landed only once the server has settled it, so that it shows until its effect does.
 */
export async function deliver(userId, entry) {
    const result = await (entry.write ? deliverWrite(userId, entry) : deliverCall(entry));
    if (result === LANDED && entry.write?.data?.pending) await untilSettled(entry.write.path);
    return result;
}
