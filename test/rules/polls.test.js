import assert from 'node:assert/strict';
import { test } from 'node:test';
import { collectionGroup, getDocs, serverTimestamp } from 'firebase/firestore';
import { postBy, voteBy } from '../../dev/sample/posts.mjs';
import { db } from '../../functions/core/store.js';
import { HOUR } from '../../functions/domain/time.js';
import { countVote } from '../../functions/polls/countVote.js';
import { clientOf, createRulesWorld, deleting, isAllowed, listing, reading, setting } from '../support/rules.js';

const { whoCan, can, assertServerOnly, path, vera, omar, ...world } = await createRulesWorld();

/** Omar asks the crew, which Vera is in. */
const ask = (postId, poll) =>
    world.write(
        `posts/${postId}`,
        postBy(omar, { groupIds: [world.crew], poll: { question: 'Where?', options: ['X', 'Y', 'Z'], ...poll } }),
    );
const voting = (postId, optionIds, changes) => (client, person) =>
    setting(path(`posts/${postId}/votes/${person.id}`), {
        ...voteBy(person, optionIds),
        votedAt: serverTimestamp(),
        ...changes,
    })(client);
const readingResults = (postId) => reading(path(`posts/${postId}/results/tally`));

test('the audience and the author vote, each for themselves and for real options', async () => {
    await ask('single');
    assert.deepEqual(await whoCan(voting('single', [0])), ['owner', 'organizer']);
    assert.deepEqual(await whoCan((client) => voting('single', [1])(client, vera)), ['owner']);
    for (const optionIds of [[], [3], [-1], ['0'], [0, 1]])
        assert.equal(await can('owner', voting('single', optionIds)), false);
    for (const changes of [{ weight: 2 }, { userId: omar.id }, { votedAt: new Date(0) }]) {
        assert.equal(await can('owner', voting('single', [0], changes)), false);
    }
    assert.deepEqual(await whoCan(deleting(path(`posts/single/votes/${vera.id}`))), []);

    await ask('several', { multiChoice: true });
    assert.equal(await can('owner', voting('several', [0, 2])), true);
    assert.equal(await can('owner', voting('several', [0, 0])), false);
});

test('the last of ten options can be chosen', async () => {
    await ask('ten', { options: [...'abcdefghij'] });
    assert.equal(await can('owner', voting('ten', [9])), true);
});

test('results open to the author at once, and to others with their vote', async () => {
    await ask('open', { closesAt: Date.now() + HOUR });
    assert.deepEqual(await whoCan(readingResults('open')), ['organizer']);
    assert.equal(await can('owner', voting('open', [0])), true);
    assert.deepEqual(await whoCan(readingResults('open')), ['owner', 'organizer']);
});

test('past the closing time, with no job run, votes are refused and results are open', async () => {
    await ask('past', { closesAt: Date.now() - 1 });
    assert.deepEqual(await whoCan(voting('past', [0])), []);
    // New clients, since the emulator judges a read by the time at which its connection was opened.
    assert.equal(await isAllowed(readingResults('past')(clientOf(vera))), true);
    assert.equal(await isAllowed(readingResults('past')(clientOf(world.wen))), false);
});

test('nothing that someone else can read ties a person to an anonymous choice', async () => {
    await ask('secret', { anonymous: true });
    const published = await world.read('posts/secret');
    assert.equal(await can('owner', voting('secret', [1])), true);
    await countVote({ communityId: world.id, postId: 'secret', userId: vera.id });
    assert.deepEqual(await world.read('posts/secret'), published);
    await world.as(omar, 'closePoll', { postId: 'secret' });

    const readByOthers = [];
    for (const collection of await db.doc(path('posts/secret')).listCollections()) {
        assert.deepEqual(await whoCan(listing(collection.path)), []);
        assert.deepEqual(await whoCan((client) => getDocs(collectionGroup(client, collection.id))), []);
        for (const document of (await collection.get()).docs) {
            const readers = await whoCan(reading(document.ref.path));
            if (readers.some((kind) => kind !== 'owner')) readByOthers.push(document.data());
        }
    }
    assert.deepEqual(readByOthers, [{ voters: 1, counts: [0, 1, 0], ballots: null }]);
    await assertServerOnly(path('posts/secret/results/tally'));
    await assertServerOnly(path('posts/secret/results/ledger'));
});
