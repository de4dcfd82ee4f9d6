import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { serverTimestamp } from 'firebase/firestore';
import {
    createRulesWorld,
    deleting,
    listing,
    MEMBERS,
    ORGANIZERS,
    reading,
    setting,
    updating,
} from '../support/rules.js';

const { whoCan, can, assertServerOnly, path, vera, ...world } = await createRulesWorld();
const CREW = ['owner', ...ORGANIZERS];

async function albumFor(groupId) {
    const { albumId } = await world.as(world.omar, 'createAlbum', { title: 'Harvest', groupId });
    return `albums/${albumId}`;
}

const [shared, crews] = [await albumFor(null), await albumFor(world.crew)];
const photo = { storageKey: 'key', width: 4, height: 3 };
const adding = (album, changes) => (db, person) =>
    setting(path(`${album}/photos/${randomUUID()}`), {
        ...photo,
        uploaderId: person.id,
        createdAt: serverTimestamp(),
        ...changes,
    })(db);

test('an album and its photos are read by its audience and by organizers', async () => {
    assert.deepEqual(await whoCan(reading(path(shared))), MEMBERS);
    assert.deepEqual(await whoCan(reading(path(crews))), CREW);
    assert.deepEqual(await whoCan(listing(path(`${shared}/photos`))), MEMBERS);
    assert.deepEqual(await whoCan(listing(path(`${crews}/photos`))), CREW);
    assert.deepEqual(await whoCan(listing(path('albums'), ['readers', 'array-contains-any', [world.crew]])), CREW);
});

test('only the server writes an album', () => assertServerOnly(path(shared), { photoCount: 9 }));

test('whoever can open an album adds photos to it, in their own name', async () => {
    assert.deepEqual(await whoCan(adding(shared)), MEMBERS);
    assert.deepEqual(await whoCan(adding(crews)), CREW);
    assert.deepEqual(await whoCan(adding(shared, { uploaderId: vera.id })), ['owner']);
    assert.deepEqual(await whoCan(adding('albums/deleted')), []);
});

test('a photo with an unknown field, a time of its own, no key or no size is refused', async () => {
    for (const changes of [
        { plan: 'pro' },
        { createdAt: new Date() },
        { storageKey: '' },
        { width: 0 },
        { height: '3' },
    ]) {
        assert.equal(await can('owner', adding(shared, changes)), false, JSON.stringify(changes));
    }
});

test('nobody changes a photo, and only its uploader deletes it', async () => {
    const hers = `${shared}/photos/hers`;
    await world.write(hers, { ...photo, uploaderId: vera.id, createdAt: new Date() });
    assert.deepEqual(await whoCan(updating(path(hers), { storageKey: 'other' })), []);
    for (const kind of ['volunteer', ...ORGANIZERS]) assert.equal(await can(kind, deleting(path(hers))), false, kind);
    assert.equal(await can('owner', deleting(path(hers))), true);
});
