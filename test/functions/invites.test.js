import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '../../functions/domain/time.js';
import { assertThresholds } from '../support/matrix.js';
import { createPerson, createWorld, uniqueEmail } from '../support/world.js';

async function arrange(settings) {
    const [world, pat] = await Promise.all([createWorld(settings), createPerson('Pat Quinn')]);
    const invite = async (invitee, now) =>
        (await world.as(world.ada, 'invitePeople', { people: [invitee] }, now)).invites[0];
    const join = (person, code, now) => world.as(person, 'joinCommunity', { code }, now);
    return { ...world, pat, invite, join, communityCode: (await world.read('joinCodes/current')).inviteCode };
}

test('an invite to Pat@Example.org is accepted by pat@example.org, into its groups, and then just opens', async () => {
    const { pat, invite, join, crew, read, id } = await arrange();
    const { code } = await invite({ email: pat.email.toUpperCase(), groupIds: [crew, 'all'] });
    await assert.rejects(join(await createPerson('Someone Else'), code), /another e-mail address/);
    await join(pat, code);
    assert.deepEqual(await join(pat, code), { communityId: id });
    const { role, groupIds } = await read(`members/${pat.id}`);
    assert.deepEqual({ role, groupIds }, { role: 'volunteer', groupIds: [crew] });
    assert.equal((await read('counters/members')).active, 6);
});

test('a 15-day-old code has expired, and a 13-day-old one has not', async () => {
    const { pat, invite, join, id } = await arrange();
    const { code } = await invite(pat);
    await assert.rejects(join(pat, code, Date.now() + 15 * DAY), { message: 'Invite expired; ask an organizer' });
    assert.deepEqual(await join(pat, code, Date.now() + 13 * DAY), { communityId: id });
});

test('inviting twice keeps one invite and its code, and members are left out', async () => {
    const { as, omar, pat, vera, invite } = await arrange();
    const first = await invite(pat);
    assert.deepEqual(await as(omar, 'invitePeople', { people: [pat, vera, pat] }), {
        invites: [first],
        alreadyMembers: [vera.email],
    });
});

test('a revoked invite opens nothing, and volunteers cannot revoke or mark one', async () => {
    const { as, omar, vera, pat, invite, join } = await arrange();
    const { id: inviteId, code } = await invite(pat);
    await assert.rejects(as(vera, 'revokeInvite', { inviteId }), { code: 'permission-denied' });
    await assert.rejects(as(vera, 'noteInvitesMailed', { inviteIds: [inviteId] }), { code: 'permission-denied' });
    await as(omar, 'revokeInvite', { inviteId });
    await assert.rejects(join(pat, code), /don’t know this code/);
});

test('inviting follows the matrix, and a volunteer invites only into their own groups', async () => {
    const world = await arrange();
    const inviting = (groupIds) => ({ people: [{ email: uniqueEmail(), groupIds }] });
    await assertThresholds(world, 'invitePeople', (person) => world.as(person, 'invitePeople', inviting([world.crew])));
    await world.permit('invitePeople', 'volunteer');
    await assert.rejects(world.as(world.wen, 'invitePeople', inviting([world.crew])), /your own groups/);
    await assert.rejects(world.as(world.ada, 'invitePeople', { people: Array(5001).fill(world.pat) }), /at most 5,000/);
});

test('the community code works only while the community is open by code', async () => {
    const [closed, open] = await Promise.all([arrange(), arrange({ privacy: 'codeJoin' })]);
    await assert.rejects(closed.join(closed.pat, closed.communityCode), /invite only/);
    assert.deepEqual(await open.join(open.pat, open.communityCode), { communityId: open.id });
});

test('a removed organizer returns only by a new invite, as a volunteer; someone who left may use the code', async () => {
    const { as, ada, omar, wen, invite, join, communityCode, read, id } = await arrange({ privacy: 'codeJoin' });
    await as(ada, 'removeMember', { userId: omar.id });
    await assert.rejects(join(omar, communityCode), /new invite/);
    await join(omar, (await invite({ email: omar.email })).code);
    assert.equal((await read(`members/${omar.id}`)).role, 'volunteer');

    await as(wen, 'removeMember', { userId: wen.id });
    assert.deepEqual(await join(wen, communityCode), { communityId: id });
});

test('someone who was removed and has a new invite may also use the community code', async () => {
    const { as, ada, wen, invite, join, communityCode, id } = await arrange({ privacy: 'codeJoin' });
    await as(ada, 'removeMember', { userId: wen.id });
    await invite({ email: wen.email });
    await assert.rejects(join(wen, communityCode, Date.now() + 15 * DAY), /new invite/);
    assert.deepEqual(await join(wen, communityCode), { communityId: id });
});

test('after ten wrong codes even the right one is refused for an hour', async () => {
    const { pat, join, communityCode, id } = await arrange({ privacy: 'codeJoin' });
    for (let tries = 0; tries < 10; tries += 1) await assert.rejects(join(pat, 'AAAAAAAA'), /don’t know/);
    await assert.rejects(join(pat, communityCode), /Too many wrong codes/);
    assert.deepEqual(await join(pat, communityCode, Date.now() + HOUR), { communityId: id });
});

test('a full community admits nobody', async () => {
    const { pat, join, communityCode, write } = await arrange({ privacy: 'codeJoin' });
    await write('counters/members', { active: 10000 });
    await assert.rejects(join(pat, communityCode), /10,000 members/);
});
