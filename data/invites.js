import { chunk } from 'es-toolkit/array';
import { mailSignInLink } from './account';
import { ask } from './ask';
import { connection } from './connection';
import { useMembership } from './membership';
import { currentCommunityId, inCommunity } from './session';
import { useLive } from './sync/useLive';

const MAILS_AT_ONCE = 25;

/** Invites that nobody has accepted: all of them for an organizer, their own for anyone else. */
export function usePendingInvites({ enabled = true, limit } = {}) {
    const { me, isOrganizer } = useMembership();
    const where = [['acceptedAt', '==', null], ...(isOrganizer ? [] : [['createdBy', '==', me.id]])];
    return useLive(enabled && { path: inCommunity('invites'), where, limit });
}

/** The community's code, where it works and I may share it. */
export function useJoinCode() {
    const { community, isOrganizer, can } = useMembership();
    const isShared = community.privacy === 'codeJoin' && isOrganizer && can('invitePeople');
    return useLive(isShared && { path: inCommunity('joinCodes', 'current') }).data?.inviteCode;
}

export const joinLink = (code) => `${connection.webUrl}/join/${code}`;

/**
 * Invites `{ email, name, groupIds }` people, or renews their invites, and has Firebase mail each a sign-in link that
 * carries the code. `onProgress(mailed, total)` follows it. Resolves to `{ invited, unmailed, alreadyMembers }`.
 */
export async function inviteAndMail(people, onProgress) {
    const communityId = currentCommunityId();
    const { invites, alreadyMembers } = await ask('invitePeople', { people });
    let mailed = 0;
    for (const part of chunk(invites, MAILS_AT_ONCE)) {
        onProgress?.(mailed, invites.length);
        const outcomes = await Promise.allSettled(
            part.map(({ email, code }) => mailSignInLink(email, `/join/${code}`)),
        );
        const inviteIds = part.filter((_, index) => outcomes[index].status === 'fulfilled').map(({ id }) => id);
        try {
            await ask('noteInvitesMailed', { communityId, inviteIds });
        } catch {
            // The invites exist. Starting over would mail everyone again, while the roster offers to send the rest.
            break;
        }
        mailed += inviteIds.length;
        if (outcomes.some(({ reason }) => reason?.code === 'quota')) break;
    }
    return { invited: invites.length, unmailed: invites.length - mailed, alreadyMembers };
}

export const revokeInvite = (inviteId) => ask('revokeInvite', { inviteId });
