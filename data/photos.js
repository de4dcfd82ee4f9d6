import { useEffect, useState } from 'react';
import { Refusal } from '../functions/domain/refusal';
import { connection } from './connection';
import { holdKept, isKept, openKept } from './media/keptFiles';
import { removeFiles } from './media/removals';
import { awaitedKeys, isHeld, upload, useFailedUploads } from './media/uploads';
import { useOnline } from './network';
import { inAccount } from './session';
import { discardEntry, enqueue, useOutbox } from './sync/outbox';

export { removeFiles };

const uploadedNow = new Map();

export const storageKeysOf = (files) => files.map((file) => file.storageKey);

export const hasMediaStore = () => Boolean(connection.mediaStore);

/**
 * `enqueue` for a write that names photos. It is held, and holds up nothing else, until those kept on this device are
 * uploaded. The intent may name their `albumId`, and the storage keys that it `frees`, which leave the MediaStore once
 * it has landed.
 */
export async function enqueueWithPhotos(intent, photos = intent.write.data?.photos ?? []) {
    const keptKeys = storageKeysOf(photos).filter(isKept);
    // An earlier edit that still waits for its photos would land after this one, and undo it.
    const isOvertaken = (entry) =>
        isHeld(entry) && entry.write.mode === 'update' && entry.write.path === intent.write.path;
    const overtaken = useOutbox.getState().entries.filter(isOvertaken);
    const frees = [intent, ...overtaken].flatMap((entry) => entry.frees ?? []);

    await enqueue({ ...intent, frees, ...(keptKeys.length > 0 && { status: 'held', keptKeys, uploaded: {} }) });
    for (const { id, uploaded } of overtaken) await discardEntry(id).then(() => removeFiles(Object.values(uploaded)));
}

function explainFailure() {
    throw new Refusal('A file didn’t upload. Check your connection and try again.', { code: 'unavailable' });
}

async function storedNow(file) {
    const { storageKey } = file;
    if (!isKept(storageKey)) return file;
    if (!uploadedNow.has(storageKey)) uploadedNow.set(storageKey, await upload(storageKey).catch(explainFailure));
    return { ...file, storageKey: uploadedNow.get(storageKey) };
}

/** The files as stored records, for an action that cannot queue. A second try uploads only what is missing. */
export async function uploadNow(files) {
    const stored = [];
    for (const file of files) stored.push(await storedNow(file));
    return stored;
}

/** Replaces the photo of my `profile`; with null, removes it. */
export function changeProfilePhoto(profile, photo) {
    const write = { mode: 'update', path: inAccount(), data: { photoKey: photo?.storageKey ?? null } };
    const frees = profile.photoKey ? [profile.photoKey] : [];
    return enqueueWithPhotos({ label: 'Your photo', communityId: null, write, frees }, photo ? [photo] : []);
}

export const urlOf = async (storageKey) =>
    isKept(storageKey) ? (await openKept(storageKey)).uri : connection.mediaStore.urlFor(storageKey);

/** Where a kept or stored file loads from: undefined until that is known, and null if it cannot be. */
export function useFileUrl(storageKey) {
    const [found, setFound] = useState({});
    const online = useOnline();
    useEffect(() => {
        let isCurrent = true;
        urlOf(storageKey)
            .catch(() => null)
            .then((url) => isCurrent && setFound({ storageKey, url }));
        return () => {
            isCurrent = false;
        };
    }, [storageKey, online]);
    return found.storageKey === storageKey ? found.url : undefined;
}

/** Keeps a form's files on the device while it shows them, and lets go of those that it drops. */
export function useKeptFiles(files) {
    const keys = JSON.stringify(storageKeysOf(files));
    useEffect(() => holdKept(JSON.parse(keys)), [keys]);
}

/** The upload that a file is waiting for, as `{ entryId, failed }`, or null. */
export function useUpload(storageKey) {
    const awaitsIt = (entry) => isHeld(entry) && awaitedKeys(entry).includes(storageKey);
    const entryId = useOutbox(({ entries }) => entries.find(awaitsIt)?.id);
    const failed = useFailedUploads((entryIds) => entryIds.includes(entryId));
    return entryId ? { entryId, failed } : null;
}

/** How many photos are `underWay` and how many have `failed`, with the `failedIds` of their entries. */
export function useUploadCounts() {
    const failedIds = useFailedUploads();
    const count = (hasFailed) => (outbox) =>
        outbox.entries
            .filter((entry) => isHeld(entry) && failedIds.includes(entry.id) === hasFailed)
            .flatMap(awaitedKeys).length;
    return { underWay: useOutbox(count(false)), failed: useOutbox(count(true)), failedIds };
}
