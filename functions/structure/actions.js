import * as v from 'valibot';
import { memberAction } from '../core/action.js';
import { collectionOf, db, read, readAll, readExisting } from '../core/store.js';
import { id, ids } from '../domain/fields.js';
import { LIMITS } from '../domain/limits.js';
import { invalid, notFound, Refusal } from '../domain/refusal.js';
import { openStructure, placementObjection, UNIT_LIMITS, unitSchema } from '../domain/structure.js';
import { changeMembers, MEMBERS_PER_TRANSACTION, readActiveMembers, saveMembers } from '../members/membership.js';
import { unitsOf } from './refs.js';

/** Reads the whole tree in the transaction: two moves that are each fine alone could close a loop together. */
const saveUnit = (communityId, { unitId, isNew, ...fields }) =>
    db.runTransaction(async (transaction) => {
        const structure = openStructure(await readAll(unitsOf(communityId), transaction));
        if (!structure.find(unitId)) {
            if (!isNew) throw notFound('unit');
            if (structure.all.length >= UNIT_LIMITS.units) {
                throw new Refusal(`A community can have at most ${UNIT_LIMITS.units} units.`);
            }
        }
        const objection = placementObjection(structure, unitId, fields.parentId);
        if (objection) throw invalid('parentId', objection);
        if (fields.headUserId) {
            const [head] = await readActiveMembers(communityId, [fields.headUserId], transaction);
            if (!head) throw invalid('headUserId', 'This person is no longer a member.');
        }
        transaction.set(unitsOf(communityId).doc(unitId), fields);
        return { unitId };
    });

export const createUnit = memberAction(
    { input: unitSchema, role: 'admin', creates: true },
    ({ community, input, newId }) => saveUnit(community.id, { ...input, unitId: newId, isNew: true }),
);

export const editUnit = memberAction(
    { input: v.object({ unitId: id, ...unitSchema.entries }), role: 'admin' },
    ({ community, input }) => saveUnit(community.id, input),
);

const placedIn = (orgUnitId, members) => members.map((member) => ({ ...member, orgUnitId }));

/** Moves a unit's people and sub-units up. It goes together with its last people, so nobody is left in a dead unit. */
async function dissolve(communityId, unitId) {
    const units = unitsOf(communityId);
    const placed = collectionOf(communityId, 'members').where('orgUnitId', '==', unitId);
    const isGone = await db.runTransaction(async (transaction) => {
        const unit = await read(units.doc(unitId), transaction);
        if (!unit) return true;
        const { parentId } = unit;
        const children = await readAll(units.where('parentId', '==', unitId), transaction);
        const members = await readAll(placed.limit(MEMBERS_PER_TRANSACTION), transaction);
        saveMembers(transaction, communityId, placedIn(parentId, members));
        if (members.length === MEMBERS_PER_TRANSACTION) return false;
        for (const child of children) transaction.update(units.doc(child.id), { parentId });
        transaction.delete(units.doc(unitId));
        return true;
    });
    if (!isGone) await dissolve(communityId, unitId);
}

export const deleteUnit = memberAction({ input: v.object({ unitId: id }), role: 'admin' }, ({ community, input }) =>
    dissolve(community.id, input.unitId),
);

const people = v.optional(ids(LIMITS.members, 'people'), []);

/** A person is in one unit at most, so adding them here takes them out of any other. */
export const changeUnitMembers = memberAction(
    { input: v.object({ unitId: id, add: people, remove: people }), role: 'admin' },
    async ({ community, input: { unitId, add, remove } }) => {
        const place = (userIds, isIn) =>
            changeMembers(community.id, userIds, async (members, transaction) => {
                await readExisting(unitsOf(community.id).doc(unitId), 'unit', transaction);
                return placedIn(
                    isIn ? unitId : null,
                    members.filter((member) => (member.orgUnitId === unitId) !== isIn),
                );
            });
        await place(add, true);
        await place(remove, false);
    },
);
