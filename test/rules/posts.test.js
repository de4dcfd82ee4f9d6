import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverTimestamp } from 'firebase/firestore';
import { commentBy, postBy } from '../../dev/sample/posts.mjs';
import { assertThresholds } from '../support/matrix.js';
import {
    clientOf,
    createRulesWorld,
    deleting,
    isAllowed,
    listing,
    MEMBERS,
    ORGANIZERS,
    reading,
    setting,
    updating,
} from '../support/rules.js';
import { createWorld } from '../support/world.js';

const world = await createRulesWorld();
const { whoCan, can, path, crew, vera, viktor, wen, omar } = world;
const IN_CREW = ['owner', ...ORGANIZERS];
const toCrew = { body: 'Hello', groupIds: [crew] };
const poll = { question: 'Where?', options: ['Island', 'Weir'] };
const photo = { storageKey: 'key', width: 4, height: 3 };

let made = 0;
const creating = (collection, fieldsBy, changes) => (db, person) =>
    setting(`${collection}/new${made++}`, { ...fieldsBy(person), createdAt: serverTimestamp(), ...changes })(db);
const posting = (post, changes, where = world) =>
    creating(where.path('posts'), (person) => postBy(person, post), changes);

await world.write('posts/open', postBy(omar, { body: 'For all' }));
await world.write('posts/crew', postBy(vera, toCrew));
await world.write('tasks/crew', { readers: [crew, omar.id], assigneeIds: [], createdBy: omar.id });

test('a post is read by its audience and organizers, and not by another group', async () => {
    assert.deepEqual(await whoCan(reading(path('posts/open'))), MEMBERS);
    assert.deepEqual(await whoCan(reading(path('posts/crew'))), IN_CREW);
    assert.deepEqual(await whoCan(listing(path('posts'), ['readers', 'array-contains-any', [crew]])), IN_CREW);
    assert.deepEqual(await whoCan(listing(path('posts'))), ORGANIZERS);
});

test('organizers post anywhere, and a volunteer in their own groups', async () => {
    assert.deepEqual(await whoCan(posting({ body: 'Hello' })), ORGANIZERS);
    assert.deepEqual(await whoCan(posting(toCrew)), IN_CREW);
    for (const groupIds of [['all'], [wen.id], [crew, await world.addGroup('Drivers')]]) {
        assert.equal(await can('owner', posting({ ...toCrew, groupIds })), false);
    }
});

test('a post has its own author, its own fields and its limits', async () => {
    assert.equal(await can('owner', posting(toCrew, { body: 'x'.repeat(5000), photos: Array(10).fill(photo) })), true);
    for (const changes of [
        { authorId: viktor.id, readers: [crew, viktor.id] },
        { readers: ['all', vera.id] },
        { body: '' },
        { body: 'x'.repeat(5001) },
        { photos: Array(11).fill(photo) },
        { createdAt: new Date(0) },
        { pinnedAt: serverTimestamp() },
        { commentCount: 9 },
        { plan: 'pro' },
    ]) {
        assert.equal(await can('owner', posting(toCrew, changes)), false, Object.keys(changes).join());
    }
});

test('a poll has two to ten options and no other fields', async () => {
    const polling = (changes) => posting({ ...toCrew, photos: Array(10).fill(photo), poll: { ...poll, ...changes } });
    assert.equal(await can('organizer', polling({ options: [...'abcdefghij'], closesAt: Date.now() })), true);
    for (const changes of [{ options: ['a'] }, { options: [...'abcdefghijk'] }, { question: '' }, { counts: [9, 0] }]) {
        assert.equal(await can('organizer', polling(changes)), false);
    }
});

test('only its author edits a post, and only its words and photos; no client deletes one', async () => {
    const editing = (changes) => updating(path('posts/crew'), { editedAt: serverTimestamp(), ...changes });
    assert.deepEqual(await whoCan(editing({ body: 'Better', photos: [photo] })), ['owner']);
    for (const changes of [
        { editedAt: null },
        { targetGroupIds: [] },
        { readers: ['all'] },
        { poll },
        { pinnedAt: new Date() },
        { role: 'admin' },
    ]) {
        assert.equal(await can('owner', editing(changes)), false, Object.keys(changes).join());
    }
    assert.deepEqual(await whoCan(deleting(path('posts/crew'))), []);
});

for (const parentType of ['post', 'task']) {
    test(`comments on a ${parentType} are for its readers, and each is its author’s to delete`, async () => {
        const below = `${parentType}s/crew/comments`;
        const fieldsBy = (person) => commentBy(person, { parentType, parentId: 'crew', body: 'Thanks' });
        const commenting = (changes) => creating(path(below), fieldsBy, changes);
        const hers = path(`${below}/hers`);
        await world.write(`${below}/hers`, fieldsBy(vera));

        assert.deepEqual(await whoCan(reading(hers)), IN_CREW);
        assert.deepEqual(await whoCan(listing(path(below))), IN_CREW);
        assert.deepEqual(await whoCan(commenting()), IN_CREW);
        for (const changes of [
            { authorId: viktor.id },
            { body: '' },
            { body: 'x'.repeat(4001) },
            { parentId: 'open' },
            { role: 'admin' },
        ]) {
            assert.equal(await can('owner', commenting(changes)), false, Object.keys(changes).join());
        }
        assert.deepEqual(await whoCan(updating(hers, { body: 'Changed' })), []);
        assert.equal(await can('admin', deleting(hers)), false);
        assert.equal(await can('owner', deleting(hers)), true);
    });
}

test('the matrix decides who posts on each wall and who starts a poll', async () => {
    const fresh = await createWorld();
    const groupIds = [fresh.crew];
    const attempting = (post) => (person) => isAllowed(posting(post, {}, fresh)(clientOf(person), person));
    await assertThresholds(fresh, 'createPolls', attempting({ poll, groupIds }));
    await assertThresholds(fresh, 'postGroupWall', attempting({ body: 'Hello', groupIds }));
    await assertThresholds(fresh, 'postCommunityWall', attempting({ body: 'Hello' }));
});
