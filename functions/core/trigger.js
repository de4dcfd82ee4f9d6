import { onDocumentWritten } from 'firebase-functions/firestore';
import { recordOf } from './store.js';

/**
 * Runs `handler({ ...pathParameters, before, after, now })` when a document is written; a side that does not exist is
 * null. Deliveries repeat and come in any order, so a handler works from what is stored now.
 */
export const onWritten = (document, handler, options = {}) =>
    onDocumentWritten({ document, retry: true, ...options }, ({ params, data }) =>
        handler({ ...params, before: recordOf(data.before), after: recordOf(data.after), now: Date.now() }),
    );

/** Options for a trigger that may write to every member's inbox. */
export const FANS_OUT = { memory: '1GiB', timeoutSeconds: 300, concurrency: 8 };

/** Options for a trigger that works in rounds: few instances with many deliveries each, so that a rush shares them. */
export const IN_ROUNDS = { memory: '512MiB', concurrency: 500, maxInstances: 3 };
