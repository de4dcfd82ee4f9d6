import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEFAULT_PERMISSIONS } from '../../functions/domain/permissions.js';
import { createPerson, createWorld } from '../support/world.js';

const edit = async (world, changes) => world.as(world.ada, 'editCommunity', { ...(await world.read()), ...changes });

test('only admins change settings', async () => {
    const world = await createWorld();
    const input = { ...(await world.read()), permission: 'createEvents', minRole: 'volunteer' };
    for (const action of ['editCommunity', 'replaceJoinCode', 'setPermission']) {
        await assert.rejects(world.as(world.omar, action, input), /Only admins/);
    }
});

test('editing a community changes its four fields and no other', async () => {
    const world = await createWorld();
    const before = await world.read();
    const fields = { name: 'Quay Pantry', description: 'Tuesdays', privacy: 'codeJoin', timeZone: 'Europe/Oslo' };
    await edit(world, { ...fields, plan: 'pro', permissions: {}, createdBy: world.omar.id });
    assert.deepEqual(await world.read(), { ...before, ...fields });
    await assert.rejects(edit(world, { name: '' }), { field: 'name' });
});

test('every open invite carries the new name', async () => {
    const world = await createWorld();
    const people = Array.from({ length: 501 }, (_, index) => ({ email: `guest${index}@example.org` }));
    await world.as(world.ada, 'invitePeople', { people });
    await edit(world, { name: 'Quay Pantry' });
    const names = (await world.readAll('invites')).map((invite) => invite.communityName);
    assert.deepEqual(names, Array(501).fill('Quay Pantry'));
});

test('a replaced code stops working, and so does the new one under invite only', async () => {
    const world = await createWorld({ privacy: 'codeJoin' });
    const currentCode = async () => (await world.read('joinCodes/current')).inviteCode;
    const join = async (code) => world.as(await createPerson('Nia New'), 'joinCommunity', { code });
    const old = await currentCode();
    await world.as(world.ada, 'replaceJoinCode');
    await assert.rejects(join(old), /don’t know this code/);
    assert.deepEqual(await join(await currentCode()), { communityId: world.id });
    await edit(world, { privacy: 'inviteOnly' });
    await assert.rejects(join(await currentCode()), /invite only/);
});

test('thresholds change one row at a time, and only to a known role', async () => {
    const world = await createWorld();
    const set = (permission, minRole) => world.as(world.ada, 'setPermission', { permission, minRole });
    await Promise.all([set('createGroups', 'volunteer'), set('createAlbums', 'admin')]);
    await assert.rejects(set('plan', 'admin'), { field: 'permission' });
    await assert.rejects(set('createGroups', 'owner'), { field: 'minRole' });
    const expected = { ...DEFAULT_PERMISSIONS, createGroups: 'volunteer', createAlbums: 'admin' };
    assert.deepEqual((await world.read()).permissions, expected);
});
