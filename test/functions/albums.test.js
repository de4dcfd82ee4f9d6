import assert from 'node:assert/strict';
import { test } from 'node:test';
import { photosOf } from '../../functions/albums/refs.js';
import { removePhoto } from '../../functions/albums/removePhoto.js';
import { summarizeAlbum } from '../../functions/albums/summarizeAlbum.js';
import { assertThresholds } from '../support/matrix.js';
import { createWorld } from '../support/world.js';

const HARVEST = { title: 'Harvest', groupId: null };
const DENIED = { code: 'permission-denied' };

/** A world with an album of Vera's. A photo's storage key is its id with `.jpg`. */
async function withAlbum() {
    const world = await createWorld();
    const { albumId } = await world.as(world.vera, 'createAlbum', HARVEST);
    let clock = 0;
    return {
        ...world,
        albumId,
        act: (person, action, input) => world.as(person, action, { albumId, ...input }),
        add: (person, id) =>
            photosOf(world.id, albumId)
                .doc(id)
                .set({
                    uploaderId: person.id,
                    storageKey: `${id}.jpg`,
                    width: 4,
                    height: 3,
                    createdAt: new Date(++clock),
                }),
        async summary() {
            await summarizeAlbum({ communityId: world.id, albumId });
            const album = await world.read(`albums/${albumId}`);
            return album && [album.photoCount, album.coverPhotoId, album.coverKey];
        },
    };
}

test('creating albums follows the permission matrix', async () => {
    const world = await createWorld();
    await assertThresholds(world, 'createAlbums', (person) => world.as(person, 'createAlbum', HARVEST));
});

test('an album needs a title, and a group that is open to its creator', async () => {
    const { as, wen, omar, crew, read } = await createWorld();
    await assert.rejects(as(wen, 'createAlbum', { ...HARVEST, title: ' ' }), { field: 'title' });
    await assert.rejects(as(wen, 'createAlbum', { ...HARVEST, title: 'x'.repeat(201) }), /at most 200/);
    await assert.rejects(as(wen, 'createAlbum', { ...HARVEST, groupId: crew }), /a group that you are in/);
    await assert.rejects(as(omar, 'createAlbum', { ...HARVEST, groupId: 'all' }), /no longer exists/);
    const { albumId } = await as(omar, 'createAlbum', { ...HARVEST, groupId: crew });
    assert.deepEqual((await read(`albums/${albumId}`)).readers, [crew, omar.id]);
});

test('a repeated request makes one album, and leaves it as it has become', async () => {
    const { as, vera, readAll } = await createWorld();
    const create = () => as(vera, 'createAlbum', { ...HARVEST, requestId: 'once' });
    await as(vera, 'renameAlbum', { ...(await create()), title: 'Apples' });
    await create();
    assert.deepEqual(
        (await readAll('albums')).map((album) => album.title),
        ['Apples'],
    );
});

test('only its creator and organizers change an album', async () => {
    const { act, add, omar, wen, albumId, read } = await withAlbum();
    await add(wen, 'a');
    for (const action of ['renameAlbum', 'setAlbumCover', 'deleteAlbum']) {
        await assert.rejects(act(wen, action, { title: 'Mine', photoId: 'a' }), DENIED);
        await assert.rejects(
            act(omar, action, { albumId: 'gone', title: 'Mine', photoId: 'a' }),
            /album no longer exists/,
        );
    }
    await assert.rejects(act(omar, 'setAlbumCover', { photoId: 'gone' }), /photo no longer exists/);
    await act(omar, 'renameAlbum', { title: 'Apples' });
    assert.equal((await read(`albums/${albumId}`)).title, 'Apples');
});

test('count and cover follow the photos, however often the trigger runs', async () => {
    const { act, add, summary, vera, id, albumId } = await withAlbum();
    for (const photoId of ['a', 'b', 'c']) await add(vera, photoId);
    assert.deepEqual(await Promise.all([summary(), summary()]), Array(2).fill([3, null, 'c.jpg']));
    await act(vera, 'setAlbumCover', { photoId: 'a' });
    assert.deepEqual(await summary(), [3, 'a', 'a.jpg']);
    await photosOf(id, albumId).doc('a').delete();
    assert.deepEqual(await summary(), [2, null, 'c.jpg']);
    for (const photoId of ['b', 'c']) await removePhoto(id, albumId, photoId);
    assert.deepEqual(await summary(), [0, null, null]);
    await photosOf(id, albumId).doc('malformed').set({ createdAt: 'yesterday' });
    assert.deepEqual(await summary(), [1, null, null]);
});

test('only an organizer takes down another’s photo, and is handed its key once', async () => {
    const { act, add, omar, vera, wen } = await withAlbum();
    await add(wen, 'a');
    await assert.rejects(act(vera, 'takeDownPhoto', { photoId: 'a' }), DENIED);
    assert.deepEqual(await act(omar, 'takeDownPhoto', { photoId: 'a' }), { storageKeys: ['a.jpg'] });
    assert.deepEqual(await act(omar, 'takeDownPhoto', { photoId: 'a' }), { storageKeys: [] });
});

test('a volunteer deletes an album that holds only their own photos', async () => {
    const { act, add, vera } = await withAlbum();
    await add(vera, 'a');
    assert.deepEqual(await act(vera, 'deleteAlbum'), { storageKeys: ['a.jpg'] });
});

test('with others’ photos in it an album takes an organizer to delete, and a late trigger leaves it gone', async () => {
    const { act, add, summary, omar, vera, wen, albumId, readAll } = await withAlbum();
    await Promise.all([add(vera, 'a'), add(wen, 'b')]);
    await assert.rejects(act(vera, 'deleteAlbum'), /only an organizer/);
    assert.deepEqual(await act(omar, 'deleteAlbum'), { storageKeys: ['a.jpg', 'b.jpg'] });
    assert.deepEqual(await readAll(`albums/${albumId}/photos`), []);
    assert.equal(await summary(), null);
});
