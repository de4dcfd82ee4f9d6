import { collectionOf, readEach } from '../core/store.js';
import { readDirectory } from '../members/membership.js';

export const groupRef = (communityId, groupId) => collectionOf(communityId, 'groups').doc(groupId);

export async function existingGroupIds(communityId, groupIds, transaction) {
    const refs = groupIds.map((groupId) => groupRef(communityId, groupId));
    return (await readEach(refs, transaction)).filter(Boolean).map((group) => group.id);
}

/** An audience as a client sent it, cut down to real groups and active members, since its ids become readers. */
export async function existingAudience(communityId, { everyone, groupIds, userIds }) {
    const [groups, directory] = await Promise.all([
        existingGroupIds(communityId, groupIds),
        userIds.length > 0 && readDirectory(communityId),
    ]);
    return { everyone, groupIds: groups, userIds: userIds.filter((id) => directory.person(id).status === 'active') };
}
