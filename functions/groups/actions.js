import { chunk } from 'es-toolkit';
import * as v from 'valibot';
import { memberAction } from '../core/action.js';
import { collectionOf, db, readAll, readExisting } from '../core/store.js';
import { NOBODY } from '../domain/audience.js';
import { id, ids } from '../domain/fields.js';
import { groupSchema } from '../domain/groups.js';
import { LIMITS } from '../domain/limits.js';
import { manages } from '../domain/permissions.js';
import { invalid, notAllowed, Refusal } from '../domain/refusal.js';
import { fold } from '../domain/words.js';
import { readActiveMembers, readAudienceIds, saveMembers, withGroups } from '../members/membership.js';
import { groupRef } from './existing.js';

// Group ids are repeated in every member's directory entry.
const GROUP_ID_LENGTH = 10;
const MEMBERS_PER_TRANSACTION = 400;

async function requireManager({ community, member, input }) {
    const group = await readExisting(groupRef(community.id, input.groupId), 'group');
    if (!manages(member, group)) throw notAllowed('Only organizers and the group’s creator can change it.');
}

const saveGroup = (communityId, groupId, fields) =>
    db.runTransaction(async (transaction) => {
        const groups = await readAll(collectionOf(communityId, 'groups').select('name'), transaction);
        const others = groups.filter((group) => group.id !== groupId);
        if (others.length >= LIMITS.groups) throw new Refusal(`A community can have at most ${LIMITS.groups} groups.`);
        if (others.some((group) => fold(group.name) === fold(fields.name))) {
            throw invalid('name', 'Another group has this name.');
        }
        transaction.set(groupRef(communityId, groupId), fields, { merge: true });
    });

async function setMembership({ community, input: { groupId }, now }, userIds, isIn) {
    const moved = (member) => {
        const others = member.groupIds.filter((other) => other !== groupId);
        if (isIn && others.length >= LIMITS.groupsPerMember) {
            throw new Refusal(`${member.name} is in ${LIMITS.groupsPerMember} groups, which is the limit.`);
        }
        return withGroups(member, isIn ? [...others, groupId] : others, now);
    };
    for (const part of chunk(userIds, MEMBERS_PER_TRANSACTION)) {
        await db.runTransaction(async (transaction) => {
            const members = await readActiveMembers(community.id, part, transaction);
            const moving = members.filter((member) => member.groupIds.includes(groupId) !== isIn);
            saveMembers(transaction, community.id, moving.map(moved));
        });
    }
}

export const createGroup = memberAction(
    { input: groupSchema, permission: 'createGroups', creates: true },
    async ({ community, member, input, newId }) => {
        const groupId = newId.slice(0, GROUP_ID_LENGTH);
        await saveGroup(community.id, groupId, { ...input, createdBy: member.id });
        return { groupId };
    },
);

export const editGroup = memberAction({ input: v.object({ groupId: id, ...groupSchema.entries }) }, async (call) => {
    await requireManager(call);
    const { groupId, ...fields } = call.input;
    await saveGroup(call.community.id, groupId, fields);
});

export const deleteGroup = memberAction({ input: v.object({ groupId: id }) }, async (call) => {
    await requireManager(call);
    const { community, input } = call;
    await setMembership(call, await readAudienceIds(community.id, { ...NOBODY, groupIds: [input.groupId] }), false);
    await groupRef(community.id, input.groupId).delete();
});

const people = v.optional(ids(LIMITS.members, 'people'), []);

export const changeGroupMembers = memberAction(
    { input: v.object({ groupId: id, add: people, remove: people }) },
    async (call) => {
        await requireManager(call);
        await setMembership(call, call.input.add, true);
        await setMembership(call, call.input.remove, false);
    },
);
