import { uniqBy } from 'es-toolkit';
import * as v from 'valibot';
import { memberAction } from '../core/action.js';
import { collectionOf, db, idFrom, readAll, readExisting } from '../core/store.js';
import { NOBODY } from '../domain/audience.js';
import { id, ids } from '../domain/fields.js';
import { groupSchema, managesGroup } from '../domain/groups.js';
import { LIMITS } from '../domain/limits.js';
import { invalid, notAllowed, Refusal } from '../domain/refusal.js';
import { groupFinder, MAX_NEW_GROUPS } from '../domain/spreadsheets/groupNames.js';
import { fold } from '../domain/words.js';
import { changeMembers, readAudienceIds, withGroups } from '../members/membership.js';
import { groupRef } from './existing.js';

// Group ids are repeated in every member's directory entry.
const GROUP_ID_LENGTH = 10;

async function requireManager({ community, member, input }) {
    const group = await readExisting(groupRef(community.id, input.groupId), 'group');
    if (!managesGroup(community, member, group))
        throw notAllowed('Only organizers and the group’s creator can change it.');
}

const readGroupNames = (communityId, transaction) =>
    readAll(collectionOf(communityId, 'groups').select('name'), transaction);

function requireRoomFor(groupCount) {
    if (groupCount > LIMITS.groups) throw new Refusal(`A community can have at most ${LIMITS.groups} groups.`);
}

const saveGroup = (communityId, groupId, fields) =>
    db.runTransaction(async (transaction) => {
        const others = (await readGroupNames(communityId, transaction)).filter((group) => group.id !== groupId);
        requireRoomFor(others.length + 1);
        if (groupFinder(others)(fields.name)) throw invalid('name', 'Another group has this name.');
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
    await changeMembers(community.id, userIds, (members) =>
        members.filter((member) => member.groupIds.includes(groupId) !== isIn).map(moved),
    );
}

export const createGroup = memberAction(
    { input: groupSchema, permission: 'createGroups', creates: true },
    async ({ community, member, input, newId }) => {
        const groupId = newId.slice(0, GROUP_ID_LENGTH);
        await saveGroup(community.id, groupId, { ...input, createdBy: member.id });
        return { groupId };
    },
);

/** Creates whichever of these groups are missing, and returns them all as `{ id, name }`. */
export const ensureGroups = memberAction(
    {
        input: v.object({ names: v.pipe(v.array(groupSchema.entries.name), v.maxLength(MAX_NEW_GROUPS)) }),
        permission: 'createGroups',
        creates: true,
    },
    ({ community, member, input, newId }) =>
        db.runTransaction(async (transaction) => {
            const existing = await readGroupNames(community.id, transaction);
            const findExisting = groupFinder(existing);
            const missing = uniqBy(input.names, fold)
                .filter((name) => !findExisting(name))
                .map((name) => ({ id: idFrom(newId, name).slice(0, GROUP_ID_LENGTH), name }));
            requireRoomFor(existing.length + missing.length);
            for (const { id: groupId, name } of missing) {
                const fields = { name, category: '', description: '', createdBy: member.id };
                transaction.set(groupRef(community.id, groupId), fields);
            }
            return input.names.map(groupFinder([...existing, ...missing]));
        }),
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
