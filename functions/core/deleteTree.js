import { db } from './store.js';

const MOST_ATTEMPTS = 6;

/** Deletes a document or a collection with everything below it. */
export function deleteTree(ref) {
    const writer = db.bulkWriter({ throttling: false });
    writer.onWriteError(({ failedAttempts }) => {
        if (failedAttempts >= MOST_ATTEMPTS) return false;
        // A delete that is queued again after the writer's last flush would wait for ever.
        setImmediate(() => writer.flush());
        return true;
    });
    return db.recursiveDelete(ref, writer).finally(() => writer.close());
}
