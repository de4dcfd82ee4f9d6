import { httpsCallable } from 'firebase/functions';
import { Refusal } from '../functions/domain/refusal';
import { MINUTE } from '../functions/domain/time';
import { connection } from './connection';
import { isOnline } from './network';
import { currentCommunityId } from './session';

/** Asks the server to perform an action, in the open community unless the input names another. */
export async function ask(action, input = {}) {
    if (!isOnline()) throw new Refusal('You are offline. Try again when you are back.', { code: 'unavailable' });
    await connection.auth.authStateReady();
    try {
        const act = httpsCallable(connection.functions, 'act', { timeout: 5 * MINUTE });
        return (await act({ action, input: { communityId: currentCommunityId(), ...input } })).data;
    } catch (error) {
        // Only the server's own refusals carry details.
        if (error.details) throw new Refusal(error.message, { field: error.details.field });
        throw new Refusal('That didn’t go through. Check your connection and try again.', { code: 'unavailable' });
    }
}
