import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '../../functions/domain/limits.js';
import { DAY } from '../../functions/domain/time.js';
import { assertThresholds } from '../support/matrix.js';
import { createWorld, uniqueEmail } from '../support/world.js';

const CELLS = { text: 'Pat\tpat@example.org' };

test('reading a spreadsheet and creating its groups follow the matrix', async () => {
    const world = await createWorld();
    await assertThresholds(world, 'invitePeople', (person) => world.as(person, 'readSpreadsheet', CELLS));
    await assertThresholds(world, 'createGroups', (person) => world.as(person, 'ensureGroups', { names: ['Gate'] }));
});

test('only organizers learn which addresses are members’ or have an open invite in the mail', async () => {
    const { as, permit, omar, vera } = await createWorld();
    const { invites } = await as(omar, 'invitePeople', {
        people: [{ email: uniqueEmail() }, { email: uniqueEmail() }],
    });
    await as(omar, 'noteInvitesMailed', { inviteIds: [invites[0].id] });

    const { memberEmails, invitedEmails } = await as(omar, 'readSpreadsheet', CELLS);
    assert.ok(memberEmails.includes(vera.email));
    assert.deepEqual(invitedEmails, [invites[0].email]);
    assert.deepEqual((await as(omar, 'readSpreadsheet', CELLS, Date.now() + 15 * DAY)).invitedEmails, []);

    await permit('invitePeople', 'volunteer');
    const { tables, ...known } = await as(vera, 'readSpreadsheet', CELLS);
    assert.deepEqual(known, { memberEmails: [], invitedEmails: [] });
});

test('more than 5 MB, or no file at all, is refused', async () => {
    const { as, omar } = await createWorld();
    const base64 = Buffer.alloc(LIMITS.importBytes + 1).toString('base64');
    await assert.rejects(as(omar, 'readSpreadsheet', { base64 }), /larger than 5 MB/);
    await assert.rejects(as(omar, 'readSpreadsheet', {}), { code: 'invalid-argument' });
});

test('groups are created once, whatever their letter case and however often it is asked', async () => {
    const { as, omar, crew, readAll } = await createWorld();
    const names = ['SATURDAY CREW', 'Gate', 'gate'];
    const groups = await as(omar, 'ensureGroups', { names });
    assert.deepEqual(groups[0], { id: crew, name: 'Saturday Crew' });
    assert.deepEqual(await as(omar, 'ensureGroups', { names }), groups);
    assert.deepEqual((await readAll('groups')).map(({ name }) => name).sort(), ['Gate', 'Saturday Crew']);
    await assert.rejects(as(omar, 'ensureGroups', { names: [' '] }), /Give the group a name/);
});
