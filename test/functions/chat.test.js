import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPeople, enrol } from '../../dev/sample/cast.mjs';
import { communityRef, db } from '../../functions/core/store.js';
import { unreadIn } from '../../functions/domain/unread.js';
import { between, history, threadIn } from '../support/chat.js';
import { createWorld, uniqueEmail } from '../support/world.js';

const unreadFor = async (world, person, thread) =>
    unreadIn(await thread.summary(), await world.read(`members/${person.id}`), null);

test('a summary is the same however often and in whatever order its messages are delivered', async () => {
    const world = await createWorld();
    const thread = threadIn(world, world.crew);
    const first = await thread.say(world.vera, 'First');
    const second = await thread.say(world.viktor, 'Second');
    const third = await thread.say(world.vera, 'Third');
    await Promise.all([third, first].map((after) => thread.deliver({ after })));
    for (const after of [second, third, first]) await thread.deliver({ after });

    const { recent, ...summary } = await thread.summary();
    assert.deepEqual(summary, {
        id: world.crew,
        readers: [world.crew],
        lastAt: third.createdAt,
        lastAuthorId: world.vera.id,
        preview: 'Third',
    });
    assert.equal(recent.length, 3);
    assert.equal(await unreadFor(world, world.viktor, thread), 2);
});

test('a deleted message leaves the summary, also when the news of its writing comes last', async () => {
    const world = await createWorld();
    const thread = threadIn(world, 'all');
    const messages = [await thread.say(world.vera, 'Stays'), await thread.say(world.wen, 'Goes')];
    for (const after of messages) await thread.deliver({ after });

    await thread.remove(messages[1]);
    await thread.deliver({ before: messages[1] });
    await thread.deliver({ after: messages[1] });
    assert.equal((await thread.summary()).preview, 'Stays');
    assert.equal(await unreadFor(world, world.ada, thread), 1);

    await thread.remove(messages[0]);
    await thread.deliver({ before: messages[0] });
    assert.equal(await thread.summary(), null);
});

test('a summary keeps the newest hundred, and passes over what is no message', async () => {
    const world = await createWorld();
    const thread = threadIn(world, 'all');
    await thread.fill(history(120, [world.vera]));
    for (const after of await world.readAll('threads/all/messages')) await thread.deliver({ after });
    await thread.deliver({ after: await thread.say(world.wen, 42, { photos: null }) });
    const { recent, preview } = await thread.summary();
    assert.deepEqual([recent.length, preview], [100, 'Line 120']);
});

test('a channel message writes its summary and nothing else, for 5 members or 500', async () => {
    for (const size of [5, 500]) {
        const world = await createWorld();
        const crowd = Array.from({ length: size - 5 }, () => ({ name: 'Someone', email: uniqueEmail() }));
        await enrol(world.id, await createPeople(crowd));
        const thread = threadIn(world, 'all');
        const message = await thread.say(world.vera, 'Hello all');
        const { updateTime: sentAt } = await db.doc(world.path(thread.pathOf(message))).get();
        await thread.deliver({ after: message });

        const queries = [
            ...(await communityRef(world.id).listCollections()),
            ...(await world.readAll('members')).map(({ id }) => db.collection(`users/${id}/notifications`)),
        ];
        const documents = (await Promise.all(queries.map((query) => query.select().get()))).flatMap(({ docs }) => docs);
        const written = documents.filter(({ updateTime }) => updateTime > sentAt).map(({ ref }) => ref.path);
        assert.deepEqual(written, [world.path('threads/all')]);
    }
});

test('a direct message tells the other person once, and not after it is deleted', async () => {
    const world = await createWorld();
    const thread = threadIn(world, between(world.vera, world.wen));
    const message = await thread.say(world.vera, 'Can you drive?');
    await thread.deliver({ after: message });
    await thread.deliver({ after: message });

    const told = (await world.inboxOf(world.wen)).map(({ kind, title, body, path }) => [kind, title, body, path]);
    assert.deepEqual(told, [['messages', 'Message from Vera Novak', 'Can you drive?', `chat/${thread.id}`]]);
    assert.deepEqual(await world.inboxOf(world.vera), []);

    await thread.remove(message);
    await thread.deliver({ before: message });
    assert.deepEqual(await world.inboxOf(world.wen), []);
});

test('a muted direct thread tells nobody', async () => {
    const world = await createWorld();
    const thread = threadIn(world, between(world.vera, world.wen));
    await world.write(`members/${world.wen.id}/markers/${thread.id}`, { muted: true });
    await thread.deliver({ after: await thread.say(world.vera, 'Hello?') });
    assert.equal((await thread.summary()).preview, 'Hello?');
    assert.deepEqual(await world.inboxOf(world.wen), []);
});
