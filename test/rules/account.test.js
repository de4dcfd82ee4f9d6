import assert from 'node:assert/strict';
import { test } from 'node:test';
import { db } from '../../functions/core/store.js';
import { createRulesWorld, listing, reading } from '../support/rules.js';

test('the files noted during an account’s deletion are closed to every client, its owner included', async () => {
    const { vera, whoCan, assertServerOnly } = await createRulesWorld();
    const note = { userId: vera.id, storageKeys: ['portrait'] };
    const { path } = await db.collection('leftFiles').add(note);
    assert.deepEqual(await whoCan(reading(path)), []);
    assert.deepEqual(await whoCan(listing('leftFiles', ['userId', '==', vera.id])), []);
    await assertServerOnly(path, note);
});
