import * as v from 'valibot';
import { requiredText, text } from './fields.js';
import { LIMITS } from './limits.js';
import { isOrganizer, permissionObjection } from './permissions.js';
import { fold } from './words.js';

export const groupSchema = v.object({
    name: requiredText(LIMITS.groupName, 'Give the group a name.'),
    category: text(LIMITS.category),
    description: text(LIMITS.description),
});

/** A community's groups, each with its active `members`. `all` is sorted by name; deleted groups are simply absent. */
export function openGroups(records, directory) {
    const all = records
        .map((group) => ({ ...group, foldedName: fold(group.name), members: [] }))
        .sort((a, b) => (a.foldedName < b.foldedName ? -1 : 1));
    const byId = new Map(all.map((group) => [group.id, group]));
    for (const person of directory.active) {
        for (const groupId of person.groupIds) byId.get(groupId)?.members.push(person);
    }
    return {
        all,
        find: (groupId) => byId.get(groupId),
        among: (groupIds) => groupIds.map((groupId) => byId.get(groupId)).filter(Boolean),
    };
}

/** Whoever manages a group can join it and read its chat, so its creator does only while they may create groups. */
export const managesGroup = (community, member, group) =>
    isOrganizer(member) || (group.createdBy === member.id && !permissionObjection(community, member, 'createGroups'));
