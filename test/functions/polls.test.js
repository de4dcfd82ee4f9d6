import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range, shuffle } from 'es-toolkit';
import { enrol } from '../../dev/sample/cast.mjs';
import { postBy, voteBy } from '../../dev/sample/posts.mjs';
import { inRounds } from '../../functions/core/inRounds.js';
import { db, writeInBatches } from '../../functions/core/store.js';
import { countVote } from '../../functions/polls/countVote.js';
import { createWorld } from '../support/world.js';

async function createPoll(poll) {
    const world = await createWorld();
    await world.write('posts/poll', postBy(world.omar, { poll: { question: 'Where?', options: ['X', 'Y'], ...poll } }));
    const voteOf = (person) => db.doc(world.path(`posts/poll/votes/${person.id}`));
    return {
        ...world,
        voteOf,
        vote: (person, optionIds) => voteOf(person).set(voteBy(person, optionIds)),
        deliver: (person, change) => countVote({ communityId: world.id, postId: 'poll', userId: person.id, ...change }),
        async standing() {
            const { counts, voters } = await world.read('posts/poll/results/tally');
            return { counts, voters };
        },
    };
}

for (const anonymous of [false, true]) {
    test(`X then Y is one vote for Y, however it is delivered (${anonymous ? 'anonymous' : 'named'})`, async () => {
        const { vote, voteOf, deliver, standing, vera } = await createPoll({ anonymous });
        await vote(vera, [0]);
        await deliver(vera);
        assert.deepEqual(await standing(), { counts: [1, 0], voters: 1 });

        await vote(vera, [1]);
        await deliver(vera, { before: voteBy(vera, [0]), after: voteBy(vera, [1]) });
        await deliver(vera, { before: null, after: voteBy(vera, [0]) });
        assert.deepEqual(await standing(), { counts: [0, 1], voters: 1 });

        await voteOf(vera).delete();
        await deliver(vera);
        assert.deepEqual(await standing(), { counts: [0, 0], voters: 0 });
    });
}

test('a vote that goes with its account leaves the count and the ledger', async () => {
    const { vote, voteOf, deliver, standing, read, path, vera, wen } = await createPoll({ multiChoice: true });
    await Promise.all([vote(vera, [0, 1]), vote(wen, [1])]);
    await Promise.all([deliver(vera), deliver(wen)]);
    await Promise.all([voteOf(vera).delete(), db.doc(path(`members/${vera.id}`)).delete()]);
    await deliver(vera);
    await deliver(vera);
    assert.deepEqual(await standing(), { counts: [0, 1], voters: 1 });
    assert.doesNotMatch((await read('posts/poll/results/ledger')).ballots, new RegExp(vera.id));
});

test('2,000 votes, each delivered twice and in any order, are counted exactly', async () => {
    const { id, voteOf, deliver, standing } = await createPoll();
    const voters = range(2000).map((index) => ({
        id: `voter${index}`,
        name: `Voter ${index}`,
        email: `${index}@example.org`,
        choice: index % 4 === 0 ? 0 : 1,
    }));
    await enrol(id, voters);
    await writeInBatches(voters, (batch, voter) => batch.set(voteOf(voter), voteBy(voter, [voter.choice])));
    await Promise.all(shuffle([...voters, ...voters]).map((voter) => deliver(voter)));
    assert.deepEqual(await standing(), { counts: [500, 1500], voters: 2000 });
});

test('a malformed vote, or one whose poll is gone, writes nothing', async () => {
    const { vote, deliver, as, readAll, omar, vera, wen } = await createPoll();
    await vote(wen, 'X');
    await deliver(wen);
    assert.deepEqual(await readAll('posts/poll/results'), []);
    await as(omar, 'deletePost', { postId: 'poll' });
    await vote(vera, [0]);
    await deliver(vera);
    assert.deepEqual(await readAll('posts/poll/results'), []);
});

test('its author closes a poll, once', async () => {
    const { as, read, write, ada, omar } = await createPoll();
    await write('posts/plain', postBy(omar, { body: 'Hello' }));
    await assert.rejects(as(ada, 'closePoll', { postId: 'poll' }), /Only its author/);
    await assert.rejects(as(omar, 'closePoll', { postId: 'plain' }), /has no poll/);
    await assert.rejects(as(omar, 'closePoll', { postId: 'gone' }), /no longer exists/);
    await as(omar, 'closePoll', { postId: 'poll' }, 1000);
    await as(omar, 'closePoll', { postId: 'poll' }, 2000);
    assert.equal((await read('posts/poll')).poll.closesAt, 1000);
});

test('deliveries that arrive during a round share the next, even if that round fails', async () => {
    const rounds = [];
    const later = [];
    const deliver = inRounds(async (key, items) => {
        rounds.push(items);
        if (rounds.length > 1) return;
        later.push(deliver(key, 'b'), deliver(key, 'c'), deliver(key, 'b'));
        throw new Error('Lost the connection');
    });
    await assert.rejects(deliver('poll', 'a'), /Lost the connection/);
    await Promise.all(later);
    assert.deepEqual(rounds, [['a'], ['b', 'c']]);
});
