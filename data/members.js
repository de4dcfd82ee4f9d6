import { ask } from './ask';
import { useMembership } from './membership';
import { inCommunity } from './session';
import { fetchOnce } from './sync/listen';
import { useLive } from './sync/useLive';

/** A member's e-mail address, which only they and organizers may see. */
export function useAddressOf(userId) {
    const { me, isOrganizer } = useMembership();
    return useLive((isOrganizer || userId === me.id) && { path: inCommunity('contacts', userId) }).data?.email;
}

export async function fetchAddresses() {
    const contacts = await fetchOnce({ path: inCommunity('contacts') });
    return new Map(contacts.map(({ id, email }) => [id, email]));
}

export const changeRole = (userId, role) => ask('changeRole', { userId, role });

export const removeMember = (userId) => ask('removeMember', { userId });
