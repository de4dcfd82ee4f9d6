import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRulesWorld, listing, MEMBERS, updating } from '../support/rules.js';
import { addUnit } from '../support/structure.js';

test('members read the org structure, and only the server writes units or places people', async () => {
    const world = await createRulesWorld();
    const { whoCan, assertServerOnly, path, vera } = world;
    const unitId = await addUnit(world, 'Board');
    assert.deepEqual(await whoCan(listing(path('orgUnits'))), MEMBERS);
    await assertServerOnly(path(`orgUnits/${unitId}`), { headUserId: vera.id });
    await assertServerOnly(path(`orgUnits/${unitId}`), { plan: 'pro' });
    assert.deepEqual(await whoCan(updating(path(`members/${vera.id}`), { orgUnitId: unitId })), []);
});
