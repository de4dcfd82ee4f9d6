import * as v from 'valibot';
import { ids } from './fields.js';
import { LIMITS } from './limits.js';

/** An audience is `{ everyone, groupIds, userIds }`. Everyone is a choice, never the meaning of an empty list. */
export const audienceSchema = v.object({
    everyone: v.boolean(),
    groupIds: ids(LIMITS.targetGroups, 'groups'),
    userIds: ids(LIMITS.invitedPeople, 'people'),
});

export const NOBODY = { everyone: false, groupIds: [], userIds: [] };
export const EVERYONE = { ...NOBODY, everyone: true };
export const EVERYONE_KEY = 'all';

export const isNobody = ({ everyone, groupIds, userIds }) => !everyone && groupIds.length + userIds.length === 0;

/** A member may read an item when one of their keys is among its readers. */
export const keysOf = (member) => (member.status === 'active' ? [EVERYONE_KEY, member.id, ...member.groupIds] : []);

export const readersOf = ({ everyone, groupIds, userIds }, authorId) => [
    ...new Set([...(everyone ? [EVERYONE_KEY] : []), ...groupIds, ...userIds, authorId]),
];

/** A test for whether a member, or a person of the directory, is addressed. */
export function addressedBy({ everyone, groupIds, userIds }) {
    const named = new Set([...groupIds, ...userIds]);
    const isNamed = (key) => named.has(key);
    return (person) => person.status === 'active' && (everyone || person.groupIds.some(isNamed) || isNamed(person.id));
}

export const peopleIn = (audience, directory) =>
    audience.everyone ? directory.active : directory.active.filter(addressedBy(audience));
