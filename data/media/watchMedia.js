import { useNetwork } from '../network';
import { onRefusal, useOutbox } from '../sync/outbox';
import { dropStrayKept, releaseKept } from './keptFiles';
import { removeFiles, resumeRemovals } from './removals';
import { retryUploads, uploadHeld } from './uploads';

function followOutbox({ userId, entries }, before) {
    if (userId !== before.userId) return;
    const remaining = new Set(entries.map(({ id }) => id));
    for (const { keptKeys, frees, status } of before.entries.filter(({ id }) => !remaining.has(id))) {
        if (keptKeys) releaseKept(userId, keptKeys);
        // An entry that leaves while it is waiting has landed.
        if (frees?.length > 0 && status === 'waiting') removeFiles(frees);
    }
    uploadHeld();
}

/** Runs a person's uploads and removals, whatever screen is open, until the returned function is called. */
export function watchMedia(userId) {
    function resume() {
        retryUploads();
        resumeRemovals(userId);
    }
    const stops = [
        useOutbox.subscribe(followOutbox),
        useNetwork.subscribe(resume),
        onRefusal(({ uploaded }) => uploaded && removeFiles(Object.values(uploaded))),
    ];
    resume();
    dropStrayKept(userId);
    return () => stops.forEach((stop) => stop());
}
