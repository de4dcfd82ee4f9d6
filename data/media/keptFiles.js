import { Refusal } from '../../functions/domain/refusal';
import { DAY } from '../../functions/domain/time';
import { deviceFiles } from '../../utils/deviceFiles';
import { personalStorage } from '../../utils/deviceStorage';
import { newId } from '../ids';
import { myId } from '../session';

// Until it is uploaded a file has a key of this device's own, `kept:<time>.<id>.<type>.<subtype>`, which stands
// wherever its storage key will.
const KEPT = 'kept:';

// Time for a file to pass from a form to its draft or to the outbox.
const HANDOVER = 2000;

const inForms = new Set();

const nameOf = (key) => key.slice(KEPT.length);

export const isKept = (key) => key.startsWith(KEPT);

/** Moves a file to where it lasts, and returns its key. */
export async function keepFile({ uri, mimeType }) {
    const name = [Date.now(), newId(), ...mimeType.split('/')].join('.');
    try {
        await deviceFiles(myId()).keep(name, uri);
    } catch {
        throw new Refusal('This device has no room for the file. Free some space and try again.');
    }
    return KEPT + name;
}

/** A kept file as a MediaStore takes it. */
export async function openKept(key) {
    const [, id, type, subtype] = nameOf(key).split('.');
    return {
        uri: await deviceFiles(myId()).uriOf(nameOf(key)),
        name: `${id}.${subtype}`,
        mimeType: `${type}/${subtype}`,
    };
}

async function dropUnused(userId, isCandidate) {
    const stored = await Promise.all(['drafts', 'outbox'].map((area) => personalStorage(userId, area).entries()));
    const mentions = JSON.stringify([stored, ...inForms]);
    await deviceFiles(userId).removeWhere((name) => isCandidate(name) && !mentions.includes(name));
}

/** Deletes these files shortly, but for those that a form, a draft or the outbox still names. */
export function releaseKept(userId, keys) {
    const names = keys.filter(isKept).map(nameOf);
    if (names.length > 0) setTimeout(() => dropUnused(userId, (name) => names.includes(name)), HANDOVER);
}

/** Keeps the files that a form shows, until the returned function releases them. */
export function holdKept(keys) {
    const userId = myId();
    inForms.add(keys);
    return () => {
        inForms.delete(keys);
        releaseKept(userId, keys);
    };
}

/** Deletes what was left when the app closed. Younger files may belong to a form in another tab. */
export const dropStrayKept = (userId) => dropUnused(userId, (name) => parseInt(name, 10) < Date.now() - DAY);

export const dropAllKept = (userId) => deviceFiles(userId).removeWhere(() => true);
