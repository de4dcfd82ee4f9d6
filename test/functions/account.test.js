import assert from 'node:assert/strict';
import { test } from 'node:test';
import { enrol, perform } from '../../dev/sample/cast.mjs';
import { db, userRef } from '../../functions/core/store.js';
import { readDirectory } from '../../functions/members/membership.js';
import { followPost } from '../../functions/posts/followPost.js';
import { documentsHolding, hasSignIn, uniqueName } from '../support/account.js';
import { addChain, addRequest } from '../support/approvals.js';
import { between, threadIn } from '../support/chat.js';
import { planEvent } from '../support/events.js';
import { addTask } from '../support/tasks.js';
import { createPerson, createWorld } from '../support/world.js';

const FILES = ['album', 'message', 'portrait', 'post', 'receipt'];

const photo = (storageKey) => ({ storageKey, width: 4, height: 3 });
const deleteAccount = async (person) => (await perform(person, 'deleteAccount')).storageKeys.sort();

async function publish(world, postId, author, fields) {
    const post = { body: '', photos: [], poll: null, targetGroupIds: [], createdAt: new Date(), ...fields };
    await world.write(`posts/${postId}`, { ...post, authorId: author.id, readers: ['all', author.id] });
    await followPost({ communityId: world.id, postId, after: post });
}

/** Has a member do all that a member can, signing each text with their name. Each of `FILES` is used. */
async function liveIn(world, person) {
    const { ada, omar, wen } = world;
    const [userId, words, createdAt] = [person.id, `Greetings from ${person.name}`, new Date()];
    const remark = { authorId: userId, body: words, createdAt };
    await userRef(userId).update({ photoKey: 'portrait' });

    await publish(world, 'theirs', person, { body: words, photos: [photo('post')] });
    await publish(world, 'omars', omar, { body: 'Who has a van?' });
    await world.write('posts/omars/comments/one', remark);
    await world.write(`posts/omars/votes/${userId}`, { userId, optionIds: [0] });
    await world.as(person, 'recordSeen', { items: [{ itemType: 'post', itemId: 'omars' }] });
    await world.as(wen, 'fileReport', { path: 'posts/theirs', reason: 'spam', note: '' });
    await world.as(person, 'fileReport', { path: 'posts/omars', reason: 'other', note: words });

    const taskId = await addTask(world);
    await world.write(`tasks/${taskId}/comments/one`, remark);
    await world.write(`tasks/${taskId}/actions/one`, { authorId: userId, status: 'done', createdAt });
    await world.write('albums/spring/photos/one', { uploaderId: userId, ...photo('album'), createdAt });
    await world.write(`members/${userId}/markers/inbox`, { readAt: createdAt });

    const [channel, direct] = [threadIn(world, 'all'), threadIn(world, between(person, wen))];
    await channel.deliver({ after: await channel.say(wen, 'Morning') });
    await channel.deliver({ after: await channel.say(person, words, { photos: [photo('message')] }) });
    await direct.deliver({ after: await direct.say(person, words) });

    const event = await planEvent(world, { capacity: 1 });
    for (const guest of [person, wen]) await event.answer(guest, 'going');
    await world.write(`events/${event.id}/notes/${userId}`, { userId, text: words });

    const attachments = [{ storageKey: 'receipt', name: 'receipt.pdf', mimeType: 'application/pdf' }];
    await addRequest(world, person, await addChain(world, [ada]), { title: words, attachments });
    await world.inboxOf(ada);
    const chainId = await addChain(world, [person], 'Tools');
    const request = await addRequest(world, wen, chainId);
    await world.inboxOf(person);
    await request.reject(person, words);
    return { channel, event, request, chainId };
}

test('no document holds the name or the address afterwards, in any community, and other people’s things stay', async () => {
    const [world, left, inviting] = await Promise.all([createWorld(), createWorld(), createWorld()]);
    const person = await left.addMember(uniqueName());
    const { invites } = await world.as(world.ada, 'invitePeople', { people: [person] });
    await assert.rejects(perform(person, 'joinCommunity', { code: 'AAAAAAAA' }));
    await perform(person, 'joinCommunity', invites[0]);
    await inviting.as(inviting.ada, 'invitePeople', { people: [person] });
    const lives = [await liveIn(world, person), await liveIn(left, person)];
    await left.as(person, 'removeMember', { userId: person.id });
    assert.ok((await documentsHolding(person.name, person.email)).length > 30);

    assert.deepEqual(await deleteAccount(person), FILES);

    assert.deepEqual(await documentsHolding(person.name, person.email), []);
    assert.equal(await hasSignIn(person), false);
    const stillWithTheirId = [world, left].flatMap(({ path }, index) => {
        const { request, chainId } = lives[index];
        return [
            'directory/0',
            `members/${person.id}`,
            `approvalTemplates/${chainId}`,
            `approvalRequests/${request.id}`,
        ].map(path);
    });
    const found = (await documentsHolding(person.id)).filter((path) => !path.startsWith('leftFiles/'));
    assert.deepEqual(found.sort(), stillWithTheirId.sort());

    const [{ channel, event, request }] = lives;
    const { name, status } = (await readDirectory(world.id)).numbered(5);
    assert.deepEqual([name, status], ['Former member', 'removed']);
    assert.equal((await world.read('counters/members')).active, 5);
    assert.equal((await world.read('posts/omars')).body, 'Who has a van?');
    assert.equal((await channel.summary()).preview, 'Morning');
    assert.deepEqual(await event.seats(), ['Wen going']);
    assert.equal((await request.read()).status, 'rejected');
});

test('a sole admin is refused, with nothing changed, until they have handed over', async () => {
    const [world, elsewhere] = await Promise.all([createWorld(), createWorld()]);
    await enrol(elsewhere.id, [world.ada]);
    await assert.rejects(deleteAccount(world.ada), /only admin of Harbour Food Bank/);
    assert.equal((await elsewhere.read(`members/${world.ada.id}`)).status, 'active');

    await world.as(world.ada, 'changeRole', { userId: world.omar.id, role: 'admin' });
    await deleteAccount(world.ada);
    assert.equal(await hasSignIn(world.ada), false);
});

test('of two admins who delete their accounts at once, one stays', async () => {
    const { as, ada, omar, readAll } = await createWorld();
    await as(ada, 'changeRole', { userId: omar.id, role: 'admin' });
    const outcomes = await Promise.allSettled([ada, omar].map(deleteAccount));
    assert.deepEqual(outcomes.map(({ status }) => status).sort(), ['fulfilled', 'rejected']);
    assert.equal((await readAll('members')).filter(({ role }) => role === 'admin').length, 1);
});

/** Deletes an account in runs that each break down right after deleting something. Resolves to the last run's files. */
async function deleteThroughFailures(context, person) {
    const recursiveDelete = db.recursiveDelete.bind(db);
    const brokenAt = new Set();
    context.mock.method(db, 'recursiveDelete', async (ref) => {
        await recursiveDelete(ref);
        if (brokenAt.has(ref.path)) return;
        brokenAt.add(ref.path);
        throw new Error('Interrupted');
    });
    const run = () =>
        deleteAccount(person).catch((error) => (/Interrupted/.test(error) ? run() : Promise.reject(error)));
    const files = await run();
    assert.ok(brokenAt.size > 1);
    return files;
}

test('runs that fail halfway lose no file, and one more after the end does no harm', async (context) => {
    const world = await createWorld();
    const person = await world.addMember(uniqueName());
    await liveIn(world, person);
    assert.deepEqual(await deleteThroughFailures(context, person), FILES);
    assert.deepEqual(await deleteAccount(person), FILES);
    assert.deepEqual(await documentsHolding(person.name, person.email), []);
    assert.equal((await world.read('counters/members')).active, 5);
});

test('a community goes with its only member, and with the files of those who left before', async (context) => {
    const world = await createWorld();
    const { ada, omar, vera, viktor, wen } = world;
    await liveIn(world, vera);
    for (const { id } of [omar, vera, viktor, wen]) await world.as(ada, 'removeMember', { userId: id });
    assert.deepEqual(await perform(ada, 'listSoleCharges'), {
        toHandOver: [],
        toClose: [{ id: world.id, name: 'Harbour Food Bank' }],
    });
    assert.deepEqual(await deleteThroughFailures(context, ada), ['album', 'message', 'post', 'receipt']);
    assert.deepEqual(await documentsHolding(world.path()), []);
});

test('someone in no community can delete their account', async () => {
    const person = await createPerson(uniqueName());
    assert.deepEqual(await deleteAccount(person), []);
    assert.deepEqual(await documentsHolding(person.id, person.name, person.email), []);
});
