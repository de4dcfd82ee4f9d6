import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { read, userRef } from '../../functions/core/store.js';
import { DEFAULT_PERMISSIONS } from '../../functions/domain/permissions.js';
import { readDirectory } from '../../functions/members/membership.js';
import { spreadProfile } from '../../functions/members/spreadProfile.js';
import { notify } from '../../functions/notifications/notify.js';
import { assertThresholds } from '../support/matrix.js';
import { createWorld } from '../support/world.js';

const roleOf = ({ id }, role) => ({ userId: id, role });
const groupNamed = (name) => ({ name, category: '', description: '' });

test('a community is made once for each request, with its creator as admin and the default matrix', async () => {
    const world = await createWorld({ requestId: 'once' });
    const again = { name: 'Again', description: '', privacy: 'inviteOnly', timeZone: 'UTC', requestId: 'once' };
    assert.deepEqual(await world.as(world.ada, 'createCommunity', again), { communityId: world.id });
    assert.deepEqual((await world.read()).permissions, DEFAULT_PERMISSIONS);
    assert.equal((await world.read(`members/${world.ada.id}`)).role, 'admin');
    await assert.rejects(world.as(world.ada, 'createCommunity', { ...again, timeZone: 'Mars/Olympus' }), {
        field: 'timeZone',
    });
});

test('organizers move people between volunteer and organizer; only admins touch admins', async () => {
    const { as, ada, omar, vera, wen, id } = await createWorld();
    await assert.rejects(as(vera, 'changeRole', roleOf(vera, 'organizer')), /Only organizers/);
    await assert.rejects(as(vera, 'removeMember', { userId: wen.id }), /Only organizers/);
    await assert.rejects(as(omar, 'changeRole', roleOf(omar, 'admin')), /Only admins/);
    await assert.rejects(as(omar, 'changeRole', roleOf(ada, 'volunteer')), /Only admins/);
    await assert.rejects(as(omar, 'removeMember', { userId: ada.id }), /Only admins/);
    await assert.rejects(as(ada, 'changeRole', roleOf({ id: 'nobody' }, 'admin')), /no longer a member/);
    await as(omar, 'changeRole', roleOf(vera, 'organizer'));
    assert.equal((await readDirectory(id)).person(vera.id).role, 'organizer');
});

test('the last admin can neither step down nor leave', async () => {
    const { as, ada } = await createWorld();
    await assert.rejects(as(ada, 'changeRole', roleOf(ada, 'organizer')), /at least one admin/);
    await assert.rejects(as(ada, 'removeMember', { userId: ada.id }), /at least one admin/);
});

test('two admins demoting each other at once leave one', async () => {
    const { as, ada, omar, readAll } = await createWorld();
    await as(ada, 'changeRole', roleOf(omar, 'admin'));
    await Promise.allSettled([
        as(ada, 'changeRole', roleOf(omar, 'volunteer')),
        as(omar, 'changeRole', roleOf(ada, 'volunteer')),
    ]);
    assert.equal((await readAll('members')).filter(({ role }) => role === 'admin').length, 1);
});

test('a removed member keeps their name, and loses their keys, groups and address', async () => {
    const world = await createWorld();
    await world.as(world.omar, 'removeMember', { userId: world.vera.id });
    const { name, status, groupIds } = (await readDirectory(world.id)).person(world.vera.id);
    assert.deepEqual({ name, status, groupIds }, { name: 'Vera Novak', status: 'removed', groupIds: [] });
    assert.deepEqual((await world.read(`members/${world.vera.id}`)).keys, []);
    assert.equal(await world.read(`contacts/${world.vera.id}`), null);
});

test('creating groups follows the matrix', async () => {
    const world = await createWorld();
    await assertThresholds(world, 'createGroups', (person) =>
        world.as(person, 'createGroup', groupNamed(randomUUID())),
    );
});

test('only organizers and its creator change a group, and no two share a name', async () => {
    const { as, omar, vera, crew, addGroup } = await createWorld();
    for (const action of ['editGroup', 'deleteGroup', 'changeGroupMembers']) {
        await assert.rejects(as(vera, action, { groupId: crew, ...groupNamed('Mine') }), { code: 'permission-denied' });
        await assert.rejects(as(omar, action, { groupId: 'gone', ...groupNamed('Mine') }), { code: 'not-found' });
    }
    await assert.rejects(
        as(omar, 'editGroup', { groupId: await addGroup('Drivers'), ...groupNamed('SATURDAY crew') }),
        { field: 'name' },
    );
});

test('a member’s keys follow their groups', async () => {
    const world = await createWorld();
    const { as, omar, vera, wen, crew } = world;
    const keysOf = async ({ id }) => (await world.read(`members/${id}`)).keys;
    await as(omar, 'changeGroupMembers', { groupId: crew, add: [wen.id, 'nobody'], remove: [vera.id] });
    assert.deepEqual(
        [await keysOf(wen), await keysOf(vera)],
        [
            ['all', wen.id, crew],
            ['all', vera.id],
        ],
    );
    await as(omar, 'deleteGroup', { groupId: crew });
    assert.deepEqual(await keysOf(wen), ['all', wen.id]);
});

test('a new name reaches the directory, a muted kind is not pushed, and one cause notifies once', async () => {
    const { id, vera, wen, ada, inboxOf } = await createWorld();
    const before = await read(userRef(vera.id));
    await userRef(vera.id).update({ displayName: 'Vera Berg', mutedKinds: ['posts'] });
    await spreadProfile({ userId: vera.id, before, after: await read(userRef(vera.id)) });
    assert.equal((await readDirectory(id)).person(vera.id).name, 'Vera Berg');

    const notice = {
        communityId: id,
        kind: 'posts',
        cause: ['post', 'one'],
        actorId: ada.id,
        title: 'News',
        body: '',
        path: '',
    };
    for (const userIds of [[vera.id], [vera.id, wen.id, ada.id]]) await notify(userIds, notice);
    const pushes = async (person) => (await inboxOf(person)).map(({ push }) => push);
    assert.deepEqual(await Promise.all([vera, wen, ada].map(pushes)), [[false], [true], []]);
});

test('a demoted organizer no longer manages their groups, and a removed one is told nothing', async () => {
    const { id, as, ada, omar, inboxOf } = await createWorld();
    const { groupId } = await as(omar, 'createGroup', groupNamed('Board'));
    await as(ada, 'changeRole', roleOf(omar, 'volunteer'));
    await assert.rejects(as(omar, 'changeGroupMembers', { groupId, add: [omar.id] }), { code: 'permission-denied' });
    await as(ada, 'removeMember', { userId: omar.id });
    await notify([omar.id], { communityId: id, kind: 'posts', cause: ['late'], title: 'News', body: '', path: '' });
    assert.deepEqual(await inboxOf(omar), []);
});
