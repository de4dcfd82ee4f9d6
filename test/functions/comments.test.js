import assert from 'node:assert/strict';
import { test } from 'node:test';
import { commentBy, postBy } from '../../dev/sample/posts.mjs';
import { followPostComment, followTaskComment } from '../../functions/comments/followComment.js';
import { createWorld } from '../support/world.js';

/** Omar has given the crew a post, and a task that is assigned to Viktor. A comment's id is its text. */
async function createConversation(parentType) {
    const world = await createWorld();
    const { omar, viktor, crew } = world;
    const parent = { parentType, parentId: 'one' };
    await world.write('posts/one', postBy(omar, { body: 'Hello', groupIds: [crew] }));
    await world.write('tasks/one', {
        title: 'Load the trailer',
        createdBy: omar.id,
        assigneeIds: [viktor.id],
        readers: [crew, viktor.id, omar.id],
    });
    const follow = parentType === 'post' ? followPostComment : followTaskComment;
    const deliver = (commentId) => follow({ communityId: world.id, parentId: 'one', commentId });
    return {
        ...world,
        deliver,
        async say(person, body) {
            await world.write(`${parentType}s/one/comments/${body}`, commentBy(person, { ...parent, body }));
            await deliver(body);
        },
        takeDown: (person, commentId) => world.as(person, 'takeDownComment', { ...parent, commentId }),
        heardBy: async (person) => (await world.inboxOf(person)).map(({ body }) => body),
    };
}

test('a comment reaches the post’s author and those who spoke before, while they can still read it', async () => {
    const { say, deliver, heardBy, as, read, crew, omar, vera, viktor } = await createConversation('post');
    await say(vera, 'first');
    await say(viktor, 'second');
    await as(omar, 'changeGroupMembers', { groupId: crew, remove: [vera.id] });
    await say(omar, 'third');
    await Promise.all(['second', 'first', 'third'].map(deliver));
    assert.deepEqual(await heardBy(omar), ['first', 'second']);
    assert.deepEqual(await heardBy(vera), ['second']);
    assert.deepEqual(await heardBy(viktor), ['third']);
    assert.equal((await read('posts/one')).commentCount, 3);
});

test('a comment on a task reaches its creator and assignees', async () => {
    const { say, inboxOf, omar, vera, viktor, ada } = await createConversation('task');
    await say(vera, 'Done');
    for (const person of [omar, viktor]) {
        const [{ title, path, kind }] = await inboxOf(person);
        assert.deepEqual(
            { title, path, kind },
            { title: 'Vera Novak commented on “Load the trailer”', path: 'tasks/one', kind: 'comments' },
        );
    }
    assert.deepEqual(await inboxOf(ada), []);
});

test('an organizer takes a comment down: it leaves the count and the inboxes, and its author is told', async () => {
    const { say, deliver, takeDown, inboxOf, as, read, omar, vera, viktor } = await createConversation('post');
    await say(vera, 'rude');
    await assert.rejects(takeDown(viktor, 'rude'), /Only organizers/);
    await assert.rejects(as(omar, 'takeDownComment', { parentType: 'event', parentId: 'one', commentId: 'rude' }), {
        field: 'parentType',
    });
    await takeDown(omar, 'rude');
    await takeDown(omar, 'rude');
    await deliver('rude');
    assert.equal((await read('posts/one')).commentCount, 0);
    assert.deepEqual(await inboxOf(omar), []);
    assert.deepEqual(
        (await inboxOf(vera)).map(({ title }) => title),
        ['An organizer took down your comment'],
    );
});

test('a malformed comment tells nobody and does not stop the next', async () => {
    const { say, deliver, heardBy, write, omar, vera } = await createConversation('post');
    await write('posts/one/comments/odd', { authorId: 7, createdAt: new Date(0) });
    await deliver('odd');
    await say(vera, 'fine');
    assert.deepEqual(await heardBy(omar), ['fine']);
});
