import { useEffect } from 'react';
import { personalStorage } from '../utils/deviceStorage';
import { ask } from './ask';
import { myId, useSession } from './session';
import { forgetCopies } from './sync/feeds';
import { useLive, useLiveEach } from './sync/useLive';

/** The communities that I am a member of, each with my `role`, by name. */
export function useMyCommunities() {
    const memberships = useLive({
        path: 'members',
        everywhere: true,
        essential: true,
        where: [['userId', '==', myId()]],
    });
    // Someone who was removed from a community that they did not have open will never open it again.
    useEffect(() => {
        if (!memberships.confirmed) return;
        for (const { communityId, status } of memberships.data ?? [])
            if (status !== 'active') forgetCommunity(communityId);
    }, [memberships]);

    const active = memberships.data?.filter(({ status }) => status === 'active');
    const sources = active?.map(({ communityId }) => ({
        path: `communities/${communityId}`,
        essential: true,
    }));
    const communities = useLiveEach(sources ?? []);
    if (!sources || communities.some(({ data, problem }) => data === undefined && !problem)) {
        return { ...memberships, data: undefined };
    }
    const data = communities.flatMap((live, index) => (live.data ? [{ ...live.data, role: active[index].role }] : []));
    return { ...memberships, data: data.sort((a, b) => a.name.localeCompare(b.name)) };
}

export function useMyInvites() {
    const email = useSession((session) => session.user?.email.toLowerCase());
    return useLive({
        path: 'invites',
        everywhere: true,
        where: [
            ['email', '==', email],
            ['acceptedAt', '==', null],
        ],
    });
}

export const createCommunity = (input) => ask('createCommunity', input);

export const joinCommunity = (code) => ask('joinCommunity', { code });

const places = () => personalStorage(myId(), 'places');

export const lastCommunityId = () => places().get('community');

export const rememberCommunity = (communityId) =>
    places()
        .set('community', communityId)
        .catch(() => {});

/** Clears what this device saved of a community that the person no longer belongs to. */
export async function forgetCommunity(communityId) {
    await forgetCopies((key) => key.includes(communityId));
    if ((await lastCommunityId()) === communityId) await places().remove('community');
}
