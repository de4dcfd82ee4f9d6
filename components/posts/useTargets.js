import { useMembership } from '../../data/membership';

/** The walls that I may post on, as an `offer` for `AudienceField`. */
export function useTargets() {
    const { can, reachableGroups } = useMembership();
    return { everyone: can('postCommunityWall'), groups: can('postGroupWall') ? reachableGroups : [], people: [] };
}

export const hasTarget = ({ everyone, groups }) => everyone || groups.length > 0;

export const hasGroup = ({ groups }, groupId) => groups.some((group) => group.id === groupId);
