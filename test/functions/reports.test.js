import assert from 'node:assert/strict';
import { test } from 'node:test';
import { db } from '../../functions/core/store.js';
import { between, messageBy } from '../support/chat.js';
import { createWorld } from '../support/world.js';

const photo = (storageKey) => ({ storageKey, width: 4, height: 3 });

/** A world in which Vera has left one of each thing where only the crew, or only Viktor, can read it. */
async function createWorldWithContent() {
    const world = await createWorld();
    const { vera, viktor, crew } = world;
    const readers = [crew, vera.id];
    const createdAt = new Date();
    const direct = `threads/${between(vera, viktor)}/messages/one`;
    const content = {
        'tasks/one/comments/one': { authorId: vera.id, body: 'On the task', createdAt },
        'posts/one/comments/one': { authorId: vera.id, body: 'On the post', createdAt },
        'posts/one': { authorId: vera.id, body: 'A post', photos: [photo('in-post')], poll: null, readers, createdAt },
        'albums/one/photos/one': { uploaderId: vera.id, ...photo('in-album'), createdAt },
        [`threads/${crew}/messages/one`]: { ...messageBy(vera, 'In the group'), photos: [photo('in-chat')] },
        [direct]: messageBy(vera, 'In private'),
    };
    const documents = { ...content, 'tasks/one': { readers }, 'albums/one': { readers } };
    await Promise.all(Object.entries(documents).map((document) => world.write(...document)));
    const report = (person, path, input) =>
        world.as(person, 'fileReport', { path, reason: 'abuse', note: '', ...input });
    return { ...world, paths: Object.keys(content), direct, report };
}

const titlesFor = async (world, person) => (await world.inboxOf(person)).map(({ title }) => title);

test('a member can report what they can read, and nothing else', async () => {
    const { report, paths, direct, vera, viktor, wen, ada, crew, readAll } = await createWorldWithContent();
    for (const path of paths) {
        await assert.rejects(report(wen, path), { code: 'not-found' }, path);
        await report(viktor, path);
    }
    for (const path of [direct, `threads/${crew}/messages/one`, 'posts/gone']) {
        await assert.rejects(report(ada, path), { code: 'not-found' }, path);
    }
    await assert.rejects(report(vera, 'posts/one'), /delete it yourself/);
    await assert.rejects(report(viktor, `contacts/${vera.id}`), { field: 'path' });
    await assert.rejects(report(viktor, direct, { reason: 'boring' }), { field: 'reason' });
    await assert.rejects(report(viktor, direct, { note: 'x'.repeat(501) }), { field: 'note' });
    assert.equal((await readAll('reports')).length, paths.length);
});

test('a report of a direct message holds that one message', async () => {
    const world = await createWorldWithContent();
    const { direct, vera, viktor } = world;
    await world.write(`${direct}2`, messageBy(vera, 'Another secret'));
    await world.report(viktor, direct, { note: 'Not the first time' });
    const [{ id, createdAt, ...stored }] = await world.readAll('reports');
    assert.deepEqual(stored, {
        path: direct,
        authorId: vera.id,
        reporterId: viktor.id,
        reason: 'abuse',
        note: 'Not the first time',
        body: 'In private',
        photos: [],
    });
});

test('organizers hear once of a thing, and dismissing closes all its reports and leaves it', async () => {
    const world = await createWorldWithContent();
    for (const person of [world.viktor, world.viktor, world.ada]) await world.report(person, 'posts/one');
    const reports = await world.readAll('reports');
    assert.equal(reports.length, 2);
    assert.deepEqual(await titlesFor(world, world.omar), ['A post was reported']);

    const input = { reportId: reports[0].id };
    await assert.rejects(world.as(world.viktor, 'dismissReport', input), { code: 'permission-denied' });
    await assert.rejects(world.as(world.viktor, 'upholdReport', input), { code: 'permission-denied' });
    await world.as(world.omar, 'dismissReport', input);
    await assert.rejects(world.as(world.ada, 'upholdReport', input), /report no longer exists/);
    assert.deepEqual(await world.readAll('reports'), []);
    assert.equal((await world.read('posts/one')).body, 'A post');
    assert.deepEqual(await titlesFor(world, world.vera), []);
});

test('upholding deletes the thing, returns its photos’ keys and tells its author', async () => {
    const world = await createWorldWithContent();
    const removedKeys = [];
    for (const path of world.paths) {
        await world.report(world.viktor, path);
        const [{ id: reportId }] = await world.readAll('reports');
        removedKeys.push(...(await world.as(world.omar, 'upholdReport', { reportId })).storageKeys);
        assert.equal(await world.read(path), null, path);
    }
    assert.deepEqual(removedKeys, ['in-post', 'in-album', 'in-chat']);
    assert.deepEqual(await world.readAll('reports'), []);
    const things = ['comment', 'comment', 'post', 'photo', 'message', 'message'];
    assert.deepEqual(
        await titlesFor(world, world.vera),
        things.map((thing) => `Your ${thing} was taken down`),
    );
});

test('a report outlasts what its author deletes, and an organizer cannot dismiss one about themselves', async () => {
    const world = await createWorldWithContent();
    const { as, ada, vera } = world;
    await as(ada, 'changeRole', { userId: vera.id, role: 'organizer' });
    await world.report(world.viktor, world.direct);
    await db.doc(world.path(world.direct)).delete();

    const [{ id: reportId, body }] = await world.readAll('reports');
    assert.equal(body, 'In private');
    await assert.rejects(as(vera, 'dismissReport', { reportId }), /another organizer/);
    assert.deepEqual(await as(ada, 'upholdReport', { reportId }), { storageKeys: [] });
    assert.deepEqual(await world.readAll('reports'), []);
});

test('a report that only its subject could see is refused, and says why', async () => {
    const { as, write, report, readAll, ada, omar, vera } = await createWorldWithContent();
    const path = 'threads/all/messages/one';
    await write(path, messageBy(ada, 'My garden, my rules'));
    await as(ada, 'removeMember', { userId: omar.id });
    await assert.rejects(report(vera, path), /only organizer/);
    assert.deepEqual(await readAll('reports'), []);
});
