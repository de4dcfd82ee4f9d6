import { inAccount, useSession } from './session';
import { enqueue } from './sync/outbox';
import { useLive } from './sync/useLive';
import { SERVER_TIME } from './sync/values';

export const useProfile = () => useLive({ path: inAccount(), essential: true });

export function createProfile(displayName) {
    const { email } = useSession.getState().user;
    const data = { displayName, email, photoKey: null, mutedKinds: [], blockedIds: [], createdAt: SERVER_TIME };
    return enqueue({ label: 'Your name', communityId: null, write: { mode: 'set', path: inAccount(), data } });
}

/** Changes fields of my profile. `label` names the change, should it be refused. */
export const updateProfile = (label, data) =>
    enqueue({ label, communityId: null, write: { mode: 'update', path: inAccount(), data } });
