import assert from 'node:assert/strict';
import { test } from 'node:test';
import { enrol } from '../../dev/sample/cast.mjs';
import { openStructure, UNIT_LIMITS } from '../../functions/domain/structure.js';
import { readDirectory } from '../../functions/members/membership.js';
import { vacateHeadships } from '../../functions/structure/departure.js';
import { addUnit, moveUnit } from '../support/structure.js';
import { createWorld } from '../support/world.js';

const structureOf = async (world) =>
    openStructure(await world.readAll('orgUnits'), (await readDirectory(world.id)).active);

const place = (world, unitId, changes) => world.as(world.ada, 'changeUnitMembers', { unitId, ...changes });

test('only admins change the structure, and only with units and people that exist', async () => {
    const world = await createWorld();
    const unit = { unitId: await addUnit(world, 'Board'), name: 'Mine', parentId: null, headUserId: null };
    for (const action of ['createUnit', 'editUnit', 'deleteUnit', 'changeUnitMembers']) {
        await assert.rejects(world.as(world.omar, action, unit), /Only admins/);
    }
    await assert.rejects(addUnit(world, ' '), { field: 'name' });
    await assert.rejects(addUnit(world, 'Depot', 'gone'), { field: 'parentId' });
    await assert.rejects(addUnit(world, 'Depot', null, { id: 'nobody' }), { field: 'headUserId' });
    await assert.rejects(world.as(world.ada, 'editUnit', { ...unit, unitId: 'gone' }), { code: 'not-found' });
    await assert.rejects(place(world, 'gone', { add: [world.wen.id] }), { code: 'not-found' });

    const filler = (_, index) => world.write(`orgUnits/${index}`, { name: 'x', parentId: null });
    await Promise.all(Array.from({ length: UNIT_LIMITS.units - 1 }, filler));
    await assert.rejects(addUnit(world, 'Depot'), /at most 200 units/);
});

test('moving a unit under itself, its child or its grandchild is refused', async () => {
    const world = await createWorld();
    const board = await addUnit(world, 'Board');
    const depot = await addUnit(world, 'Depot', board);
    for (const parentId of [board, depot, await addUnit(world, 'Vans', depot)]) {
        await assert.rejects(moveUnit(world, board, parentId), /its own sub-units/);
    }
});

test('of two units moved under each other at once, one moves', async () => {
    const world = await createWorld();
    const north = await addUnit(world, 'North');
    const south = await addUnit(world, 'South');
    const outcomes = await Promise.allSettled([moveUnit(world, north, south), moveUnit(world, south, north)]);
    assert.deepEqual(outcomes.map(({ status }) => status).sort(), ['fulfilled', 'rejected']);
    const { top, all } = await structureOf(world);
    assert.deepEqual([top.length, all.length], [1, 2]);
});

test('a person is in one unit, and leaving another does not take them out of it', async () => {
    const world = await createWorld();
    const { vera, wen } = world;
    const north = await addUnit(world, 'North');
    const south = await addUnit(world, 'South');
    await place(world, north, { add: [vera.id, wen.id, 'nobody'] });
    await place(world, south, { add: [vera.id] });
    await place(world, north, { remove: [vera.id, wen.id] });
    const { person } = await readDirectory(world.id);
    assert.deepEqual([person(vera.id).orgUnitId, person(wen.id).orgUnitId], [south, null]);
});

test('deleting a unit moves its sub-units and all of its people up', async () => {
    const world = await createWorld();
    const board = await addUnit(world, 'Board');
    const depot = await addUnit(world, 'Depot', board);
    const vans = await addUnit(world, 'Vans', depot);
    const crowd = Array.from({ length: 401 }, (_, n) => ({ id: `p${n}`, name: `P ${n}`, email: `p${n}@example.org` }));
    await enrol(world.id, crowd);
    await place(world, depot, { add: crowd.map(({ id }) => id) });

    await world.as(world.ada, 'deleteUnit', { unitId: depot });
    await world.as(world.ada, 'deleteUnit', { unitId: depot });
    const { find } = await structureOf(world);
    assert.deepEqual([find(depot), find(vans).parentId, find(board).members.length], [undefined, board, 401]);
});

test('a unit loses its head when they leave, and not before', async () => {
    const world = await createWorld();
    const unitId = await addUnit(world, 'Depot', null, world.wen);
    async function headAfterTrigger() {
        await vacateHeadships({ communityId: world.id, userId: world.wen.id });
        return (await world.read(`orgUnits/${unitId}`)).headUserId;
    }
    assert.equal(await headAfterTrigger(), world.wen.id);
    await world.as(world.wen, 'removeMember', { userId: world.wen.id });
    assert.equal(await headAfterTrigger(), null);
});
