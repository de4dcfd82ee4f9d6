import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as actions from '../../functions/actions.js';
import { act } from '../../functions/index.js';
import { createWorld } from '../support/world.js';

const ACCOUNT_ACTIONS = ['createCommunity', 'joinCommunity', 'listSoleCharges', 'deleteAccount'];

const [world, elsewhere] = await Promise.all([createWorld(), createWorld()]);
await world.as(world.ada, 'removeMember', { userId: world.omar.id });

const authOf = ({ id, email }, verified = true) => ({ uid: id, token: { email, email_verified: verified } });
const call = (auth, action, input) => act.run({ auth, data: { action, input: { communityId: world.id, ...input } } });

for (const action of Object.keys(actions)) {
    test(`${action} refuses outsiders before it looks at their input`, async () => {
        await assert.rejects(call(undefined, action), { code: 'unauthenticated' });
        await assert.rejects(call(authOf(world.ada, false), action), { code: 'unauthenticated' });
        if (ACCOUNT_ACTIONS.includes(action)) return;
        await assert.rejects(call(authOf(elsewhere.ada), action), /not a member/);
        await assert.rejects(call(authOf(world.omar), action), /not a member/);
    });
}

test('an unknown action is refused', async () => {
    for (const action of ['makeMeAdmin', 'constructor', undefined]) {
        await assert.rejects(call(authOf(world.ada), action), { code: 'not-found' });
    }
});

test('bad input is refused with the field at fault', async () => {
    const input = { requestId: 'a', name: 'x'.repeat(61), category: '', description: '' };
    await assert.rejects(call(authOf(world.ada), 'createGroup', input), {
        message: 'Use at most 60 characters.',
        details: { field: 'name' },
    });
    await assert.rejects(call(authOf(world.ada), 'deleteGroup', { groupId: '../members/x' }), {
        code: 'invalid-argument',
    });
});
