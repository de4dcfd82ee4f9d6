import { createContext, use, useMemo } from 'react';
import { openDirectory } from '../functions/domain/directory';
import { openGroups } from '../functions/domain/groups';
import { isAdmin, isOrganizer, permissionObjection } from '../functions/domain/permissions';
import { inCommunity, myId } from './session';
import { useLive, useLiveEach } from './sync/useLive';

export const MembershipContext = createContext(null);

/**
 * What every screen of a community can count on:
 * `{ community, me, isOrganizer, isAdmin, can(permission), directory, groups, reachableGroups }`. The last are the
 * groups whose content I may open: mine, or all of them for an organizer.
 */
export const useMembership = () => use(MembershipContext);

/** The filter for what is addressed to me, or made by me. */
export const readableBy = (me) => ['readers', 'array-contains-any', me.keys];

const essential = (...path) => ({ path: inCommunity(...path), essential: true });

/** The value for `MembershipContext`, live. `data` is null for someone who is not an active member. */
export function useLiveMembership() {
    const member = useLive(essential('members', myId()));
    const me = member.data?.status === 'active' ? member.data : null;
    const parts = useLiveEach(me ? [essential(), essential('directory'), essential('groups')] : []);
    const [community, pages, groupRows] = parts.map((part) => part.data);

    const directory = useMemo(() => pages && openDirectory(pages), [pages]);
    const groups = useMemo(() => groupRows && directory && openGroups(groupRows, directory), [groupRows, directory]);
    const membership = useMemo(() => {
        if (!community || !groups) return undefined;
        const can = (permission) => !permissionObjection(community, me, permission);
        const reachableGroups = groups.all.filter((group) => isOrganizer(me) || me.groupIds.includes(group.id));
        return {
            community,
            me,
            can,
            isOrganizer: isOrganizer(me),
            isAdmin: isAdmin(me),
            directory,
            groups,
            reachableGroups,
        };
    }, [community, me, directory, groups]);

    if (!me) return { ...member, data: member.confirmed ? null : undefined };
    const retry = () => parts.forEach((part) => part.retry());
    return { data: membership, problem: parts.find((part) => part.problem)?.problem, retry };
}
