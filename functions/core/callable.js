import { HttpsError, onCall } from 'firebase-functions/https';
import { Refusal } from '../domain/refusal.js';

/** One function serves every action, so that a quiet community meets one cold start and not one for each button. */
export const callableFor = (actions) =>
    onCall({ memory: '512MiB', timeoutSeconds: 300 }, async ({ auth, data }) => {
        if (!Object.hasOwn(actions, data?.action)) {
            throw new HttpsError('not-found', 'Update Goodturn to do this.', { field: null });
        }
        try {
            return await actions[data.action]({ auth, data: data.input, now: Date.now() });
        } catch (error) {
            throw error instanceof Refusal ? new HttpsError(error.code, error.message, { field: error.field }) : error;
        }
    });
