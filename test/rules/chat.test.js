import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { serverTimestamp } from 'firebase/firestore';
import { userRef } from '../../functions/core/store.js';
import { between, messageBy, threadIn } from '../support/chat.js';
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
const { whoCan, can, assertServerOnly, path, vera, wen, viktor } = world;

const sending =
    (threadId, fields, where = world) =>
    (client, person) =>
        setting(where.path(`threads/${threadId}/messages/${randomUUID()}`), {
            ...messageBy(person, 'Hello', serverTimestamp()),
            ...fields,
        })(client);

const writes = (where, from, to) => isAllowed(sending(between(from, to), {}, where)(clientOf(from), from));

const THREADS = [
    ['the community’s chat', 'all', MEMBERS],
    ['a group’s chat', world.crew, ['owner']],
    ['a direct thread', between(vera, wen), ['volunteer', 'owner']],
];

for (const [name, threadId, insiders] of THREADS) {
    test(`${name} is read and written by those in it, whatever the others’ roles`, async () => {
        const thread = threadIn(world, threadId);
        const message = await thread.say(vera, 'Hello');
        await thread.deliver({ after: message });

        assert.deepEqual(await whoCan(reading(path(`threads/${threadId}`))), insiders);
        assert.deepEqual(await whoCan(listing(path(`threads/${threadId}/messages`))), insiders);
        assert.deepEqual(await whoCan(reading(path(thread.pathOf(message)))), insiders);
        assert.deepEqual(await whoCan(sending(threadId)), insiders);
        await assertServerOnly(path(`threads/${threadId}`));
    });
}

test('threads are listed only by keys of one’s own', async () => {
    const listingBy = (key) => listing(path('threads'), ['readers', 'array-contains-any', [key]]);
    assert.deepEqual(await whoCan(listingBy('all')), MEMBERS);
    assert.deepEqual(await whoCan(listingBy(world.crew)), ['owner']);
    assert.deepEqual(await whoCan(listingBy(wen.id)), ['volunteer']);
    assert.deepEqual(await whoCan(listing(path('threads'))), []);
});

test('a message is never changed, and is deleted by its author alone', async () => {
    const thread = threadIn(world, 'all');
    const message = path(thread.pathOf(await thread.say(viktor, 'Mine')));
    assert.deepEqual(await whoCan(deleting(message)), []);
    assert.equal(await isAllowed(updating(message, { body: 'Changed' })(clientOf(viktor))), false);
    assert.equal(await isAllowed(deleting(message)(clientOf(viktor))), true);
});

test('a message has its own author, the server’s time, text or photos within the limits, and nothing else', async () => {
    const photo = { storageKey: 'key', width: 4, height: 3 };
    for (const fields of [{ body: 'x'.repeat(4000) }, { body: '', photos: Array(10).fill(photo) }]) {
        assert.equal(await can('owner', sending(between(vera, viktor), fields)), true);
    }
    const refused = [
        { authorId: wen.id },
        { createdAt: new Date(0) },
        { body: '' },
        { body: 'x'.repeat(4001) },
        { photos: Array(11).fill(photo) },
        { photos: [{ ...photo, url: 'elsewhere' }] },
        { sequence: 'first' },
        { plan: 'pro' },
    ];
    for (const fields of refused)
        assert.equal(await can('owner', sending('all', fields)), false, Object.keys(fields)[0]);
});

test('starting a direct chat follows the permission matrix', async () => {
    const own = await createWorld();
    await assertThresholds(own, 'startDirectChat', (person) => writes(own, person, own.wen));
});

test('anyone may write to an organizer, and answer in a thread that has begun', async () => {
    const own = await createWorld();
    await own.permit('startDirectChat', 'admin');
    assert.equal(await writes(own, own.vera, own.omar), true);
    assert.equal(await writes(own, own.vera, own.wen), false);
    const thread = threadIn(own, between(own.vera, own.wen));
    await thread.deliver({ after: await thread.say(own.wen, 'Written before the change') });
    assert.equal(await writes(own, own.vera, own.wen), true);
});

test('nobody writes to a former member, or to someone who has blocked them', async () => {
    assert.equal(await writes(world, vera, world.removed), false);
    await userRef(viktor.id).update({ blockedIds: [world.ada.id] });
    assert.equal(await writes(world, world.ada, viktor), false);
    assert.equal(await writes(world, world.omar, viktor), true);
});

test('a read marker is its owner’s, and never moves back', async () => {
    const marker = path(`members/${vera.id}/markers/all`);
    assert.deepEqual(await whoCan(setting(marker, { readAt: new Date(2000), muted: true })), ['owner']);
    assert.deepEqual(await whoCan(reading(marker)), ['owner']);
    assert.equal(await can('owner', updating(marker, { muted: false })), true);
    assert.equal(await can('owner', updating(marker, { openedIds: ['one'] })), true);
    assert.equal(await can('owner', updating(marker, { openedIds: Array(101).fill('one') })), false);
    assert.equal(await can('owner', updating(marker, { plan: 'pro' })), false);
    assert.equal(await can('owner', updating(marker, { readAt: new Date(1000) })), false);
});

test('an inbox marker that began with opened notices can still be read up to a time', async () => {
    const marker = `members/${vera.id}/markers/inbox`;
    await world.write(marker, { openedIds: ['one'] });
    assert.deepEqual(await whoCan(updating(path(marker), { readAt: new Date(2000) })), ['owner']);
});

test('organizers read reports about others, and only the server writes them', async () => {
    await world.write('reports/one', { authorId: wen.id, reporterId: vera.id });
    await world.write('reports/own', { authorId: world.omar.id, reporterId: vera.id });
    const listingAboutOthers = (db, { id }) => listing(path('reports'), ['authorId', '!=', id])(db);
    assert.deepEqual(await whoCan(listingAboutOthers), ORGANIZERS);
    assert.deepEqual(await whoCan(reading(path('reports/own'))), ['admin']);
    await assertServerOnly(path('reports/one'));
});
