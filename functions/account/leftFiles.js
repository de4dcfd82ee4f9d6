import { chunk, uniq } from 'es-toolkit';
import { db, idFrom, readAll } from '../core/store.js';
import { asDate, DAY } from '../domain/time.js';

const KEYS_PER_DOCUMENT = 1000;
const LIFETIME = 30 * DAY;

const leftFiles = db.collection('leftFiles');

/** The files of a profile, member, post, message, album photo or approval request. */
const storageKeysOf = (record) =>
    [record, record.photos, record.attachments]
        .flat()
        .map((file) => file?.storageKey ?? file?.photoKey)
        .filter(Boolean);

/** Called before records are deleted, so that a run which fails afterwards does not lose the keys of their files. */
export async function noteFiles({ userId, now }, records) {
    for (const storageKeys of chunk(records.flatMap(storageKeysOf), KEYS_PER_DOCUMENT)) {
        const note = { userId, storageKeys, expiresAt: asDate(now + LIFETIME) };
        await leftFiles.doc(idFrom(userId, ...storageKeys)).set(note);
    }
}

export async function readNotedFiles(userId) {
    const notes = await readAll(leftFiles.where('userId', '==', userId));
    return uniq(notes.flatMap((note) => note.storageKeys));
}
