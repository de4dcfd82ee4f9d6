import * as v from 'valibot';
import { id, requiredText } from './fields.js';
import { fold } from './words.js';

export const UNIT_LIMITS = { units: 200, name: 60, levels: 8 };

export const unitSchema = v.object({
    name: requiredText(UNIT_LIMITS.name, 'Give the unit a name.'),
    parentId: v.nullable(id),
    headUserId: v.nullable(id),
});

const byName = (a, b) => (fold(a.name) < fold(b.name) ? -1 : 1);

/** A unit and everything below it, in reading order. */
const branchOf = (unit) => [unit, ...unit.children.flatMap(branchOf)];

/**
 * A community's units as a tree. Each has its `children` by name, its `members` among `people`, and `above`: the ids
 * of the units that it is part of, from the top down.
 */
export function openStructure(records, people = []) {
    const sorted = [...records].sort(byName);
    const grow = (parentId, above) =>
        sorted
            .filter((unit) => unit.parentId === parentId)
            .map((unit) => ({ ...unit, above, members: [], children: grow(unit.id, [...above, unit.id]) }));
    const top = grow(null, []);
    const all = top.flatMap(branchOf);
    const byId = new Map(all.map((unit) => [unit.id, unit]));
    for (const person of people) byId.get(person.orgUnitId)?.members.push(person);
    return { top, all, find: (unitId) => byId.get(unitId) };
}

export const headcountOf = (unit) => branchOf(unit).reduce((sum, { members }) => sum + members.length, 0);

export const levelsOf = (unit) => 1 + Math.max(0, ...unit.children.map(levelsOf));

/** Whether a unit, which may be new, can stand under `parentId`. Null is the top. */
export function placementObjection(structure, unitId, parentId) {
    if (parentId === null) return null;
    const parent = structure.find(parentId);
    if (!parent) return 'That unit no longer exists. Choose another.';
    const path = [...parent.above, parentId];
    if (path.includes(unitId)) return 'A unit can’t move under itself or one of its own sub-units.';
    const unit = structure.find(unitId);
    const levels = path.length + (unit ? levelsOf(unit) : 1);
    return levels > UNIT_LIMITS.levels ? `The structure can be at most ${UNIT_LIMITS.levels} levels deep.` : null;
}
