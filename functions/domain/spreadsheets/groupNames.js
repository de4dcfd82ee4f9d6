import { uniqBy } from 'es-toolkit/array';
import { LIMITS } from '../limits.js';
import { fold } from '../words.js';

/** More new names than this mean that the column holds something other than groups. */
export const MAX_NEW_GROUPS = 50;

/** A function that finds one of these groups by its name, in any letter case. */
export function groupFinder(groups) {
    const byName = new Map(groups.map((group) => [fold(group.name), group]));
    return (name) => byName.get(fold(name));
}

/** The people's group names that match no group: those that can be created, and those that must be left out. */
export function unknownGroupNames(people, findGroup, mayCreate) {
    const names = uniqBy([...new Set(people.flatMap((person) => person.groupNames))], fold);
    const unknown = names.filter((name) => !findGroup(name));
    const isCreatable = (name) => mayCreate && unknown.length <= MAX_NEW_GROUPS && name.length <= LIMITS.groupName;
    // In order, a misspelling stands beside the name that was meant.
    const creatable = unknown.filter(isCreatable).sort((a, b) => (fold(a) < fold(b) ? -1 : 1));
    return { creatable, leftOut: unknown.filter((name) => !isCreatable(name)) };
}
