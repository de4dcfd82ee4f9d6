import { create } from 'zustand';
import { MINUTE } from '../../functions/domain/time';
import { inOneTab, within } from '../../utils/waiting';
import { connection } from '../connection';
import { isOnline } from '../network';
import { amendEntry, discardEntry, resumeOutbox, useOutbox } from '../sync/outbox';
import { openKept } from './keptFiles';
import { removeFiles } from './removals';

const AT_ONCE = 3;
const PATIENCE = MINUTE;

/** The ids of the held entries whose upload has failed. A restart or a new connection tries them again. */
export const useFailedUploads = create(() => []);

const running = new Set();

/** A held entry names its `keptKeys`, and notes in `uploaded` the storage key that each has been given. */
export const isHeld = (entry) => entry.status === 'held';

export const awaitedKeys = (entry) => entry.keptKeys.filter((key) => !entry.uploaded[key]);

export async function upload(keptKey, albumId = null) {
    const sending = connection.mediaStore.upload(await openKept(keptKey), albumId);
    try {
        return (await within(PATIENCE, sending)).storageKey;
    } catch (error) {
        // A slow upload cannot be called off, and nothing will name the file if it still arrives.
        sending.then(({ storageKey }) => removeFiles([storageKey])).catch(() => {});
        throw error;
    }
}

/** The entry as it is stored now, if it is still held: another tab may have got further with it. */
async function stillHeld(entryId) {
    await resumeOutbox(useOutbox.getState().userId);
    return useOutbox.getState().entries.find((entry) => entry.id === entryId && isHeld(entry));
}

function released({ write, keptKeys }, uploaded) {
    const withStorageKeys = (_, value) => (keptKeys.includes(value) ? uploaded[value] : value);
    return { status: 'waiting', write: JSON.parse(JSON.stringify(write), withStorageKeys) };
}

async function uploadNext(entryId) {
    const entry = await stillHeld(entryId);
    if (!entry) return;
    const [keptKey, ...others] = awaitedKeys(entry);
    const storageKey = await upload(keptKey, entry.albumId);
    if (!(await stillHeld(entryId))) return removeFiles([storageKey]);
    const uploaded = { ...entry.uploaded, [keptKey]: storageKey };
    await amendEntry(entryId, { uploaded, ...(others.length === 0 && released(entry, uploaded)) });
}

async function advance(entryId) {
    running.add(entryId);
    try {
        await inOneTab(`upload/${entryId}`, () => uploadNext(entryId));
    } catch {
        if (isOnline()) useFailedUploads.setState((failed) => [...failed, entryId], true);
    }
    running.delete(entryId);
    uploadHeld();
}

/** Uploads what held entries wait for, oldest first, and lets each go when its last file is in. */
export function uploadHeld() {
    if (!isOnline()) return;
    const failed = useFailedUploads.getState();
    for (const { id } of useOutbox.getState().entries.filter(isHeld)) {
        if (running.size < AT_ONCE && !running.has(id) && !failed.includes(id)) advance(id);
    }
}

/** Tries one failed entry again, or all of them. */
export function retryUploads(entryId) {
    useFailedUploads.setState((failed) => (entryId ? failed.filter((id) => id !== entryId) : []), true);
    uploadHeld();
}

/** Gives up on a held entry. One with typed text stays among the unsent, where the text can be copied. */
export async function cancelUpload(entryId) {
    const entry = await stillHeld(entryId);
    if (!entry) return;
    if (entry.text) return amendEntry(entryId, { status: 'refused', reason: 'Its photos did not upload.' });
    await discardEntry(entryId);
    await removeFiles(Object.values(entry.uploaded));
}
