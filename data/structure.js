import { openStructure, UNIT_LIMITS } from '../functions/domain/structure';
import { ask } from './ask';
import { useMembership } from './membership';
import { inCommunity } from './session';
import { useLive } from './sync/useLive';

/** The tree of units with their members (see `openStructure`), live. */
export function useStructure() {
    const { directory } = useMembership();
    const live = useLive({ path: inCommunity('orgUnits'), limit: UNIT_LIMITS.units });
    return { ...live, data: live.data && openStructure(live.data, directory.active) };
}

export const createUnit = (input) => ask('createUnit', input);

export const editUnit = (unitId, input) => ask('editUnit', { ...input, unitId });

export const deleteUnit = (unitId) => ask('deleteUnit', { unitId });

export const changeUnitMembers = (unitId, { add, remove }) => ask('changeUnitMembers', { unitId, add, remove });
