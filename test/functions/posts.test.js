import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { commentBy, postBy, voteBy } from '../../dev/sample/posts.mjs';
import { db } from '../../functions/core/store.js';
import { countVote } from '../../functions/polls/countVote.js';
import { followPost } from '../../functions/posts/followPost.js';
import { createWorld } from '../support/world.js';

const postId = 'news';

/** Vera posts to the crew. */
async function createPost(fields) {
    const world = await createWorld();
    await world.write('posts/news', postBy(world.vera, { body: 'Bring **boots**', groupIds: [world.crew], ...fields }));
    const post = await world.read('posts/news');
    return {
        ...world,
        post,
        deliver: (before, after) => followPost({ communityId: world.id, postId, before, after }),
        toldTo: async (person) => (await world.inboxOf(person)).map(({ title, body }) => `${title}: ${body}`),
    };
}

test('publishing tells the audience once, and nobody else', async () => {
    const { deliver, toldTo, inboxOf, post, vera, viktor, wen, omar } = await createPost();
    await deliver(null, post);
    await deliver(null, post);
    assert.deepEqual(await toldTo(viktor), ['Vera Novak posted in Saturday Crew: Bring boots']);
    const [{ path, kind, actorId }] = await inboxOf(viktor);
    assert.deepEqual({ path, kind, actorId }, { path: 'posts/news', kind: 'posts', actorId: vera.id });
    for (const person of [vera, wen, omar]) assert.deepEqual(await toldTo(person), []);
});

test('an edit tells nobody, and neither does a malformed post', async () => {
    const { deliver, toldTo, write, post, viktor } = await createPost();
    await deliver(post, post);
    await write('posts/news', { targetGroupIds: [{}, 'a/b'] });
    await deliver(null, post);
    assert.deepEqual(await toldTo(viktor), []);
});

test('a deleted post takes everything with it, also when its deliveries come in reverse', async () => {
    const photos = [{ storageKey: 'boots', width: 4, height: 3 }];
    const world = await createPost({ photos, poll: { question: 'Size?', options: ['S', 'L'] } });
    const { deliver, write, post, vera, viktor } = world;
    const comment = commentBy(viktor, { parentId: postId, body: 'Will do' });
    await deliver(null, post);
    await write('posts/news/comments/early', comment);
    await write(`posts/news/votes/${viktor.id}`, voteBy(viktor, [0]));
    await countVote({ communityId: world.id, postId, userId: viktor.id });

    assert.deepEqual(await world.as(vera, 'deletePost', { postId }), { storageKeys: ['boots'] });
    await write('posts/news/comments/late', comment);
    await deliver(post, null);
    await deliver(null, post);
    for (const below of ['', '/news/comments', '/news/votes', '/news/results'])
        assert.deepEqual(await world.readAll(`posts${below}`), []);
    for (const person of [vera, viktor]) assert.deepEqual(await world.toldTo(person), []);
    assert.deepEqual(await world.as(vera, 'deletePost', { postId }), { storageKeys: [] });
});

test('only an organizer takes down another’s post, and its author is told', async () => {
    const { as, read, toldTo, vera, viktor, omar } = await createPost();
    await assert.rejects(as(viktor, 'deletePost', { postId }), /Only organizers/);
    await assert.rejects(as(omar, 'deletePost', { postId: 'news/comments/one' }), { field: 'postId' });
    await as(omar, 'deletePost', { postId });
    assert.equal(await read('posts/news'), null);
    assert.deepEqual(await toldTo(vera), ['An organizer took down your post: Bring boots']);
});

test('only organizers pin and unpin', async () => {
    const { as, read, post, vera, omar } = await createPost();
    await assert.rejects(as(vera, 'pinPost', { postId, pinned: true }), /Only organizers/);
    await assert.rejects(as(omar, 'pinPost', { postId: 'gone', pinned: true }), /no longer exists/);
    await as(omar, 'pinPost', { postId, pinned: true }, 1000);
    assert.deepEqual(await read('posts/news'), { ...post, pinnedAt: 1000 });
    await as(omar, 'pinPost', { postId, pinned: false });
    assert.deepEqual(await read('posts/news'), post);
});

test('a post is deleted whole, even if one of its votes is locked at first', async () => {
    const world = await createWorld();
    await world.write('posts/news', postBy(world.omar, { body: 'Which day?' }));
    const votes = Array.from({ length: 50 }, (_, index) => `posts/news/votes/voter${100 + index}`);
    await Promise.all(votes.map((vote) => world.write(vote, { optionIds: [] })));

    let deleting;
    await db.runTransaction(async (transaction) => {
        await transaction.get(db.doc(world.path(votes[0])));
        deleting ??= world.as(world.omar, 'deletePost', { postId });
        // For longer than a write waits for a lock.
        await setTimeout(3500);
    });
    await deleting;
    assert.deepEqual(await world.readAll('posts/news/votes'), []);
});
