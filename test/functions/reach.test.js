import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPeople, enrol } from '../../dev/sample/cast.mjs';
import { postBy } from '../../dev/sample/posts.mjs';
import { reachIdOf, reachOf, RECEIPTS_PER_CALL } from '../../functions/domain/reach.js';
import { HOUR, MINUTE } from '../../functions/domain/time.js';
import { readDirectory } from '../../functions/members/membership.js';
import { addTask } from '../support/tasks.js';
import { createWorld, uniqueEmail } from '../support/world.js';

const NOON = Date.UTC(2027, 3, 14, 12);
const POST = { itemType: 'post', itemId: 'news' };

const idsOf = (people) => people.map(({ id }) => id).sort();

async function worldWithPost(groupsOf = () => undefined) {
    const world = await createWorld();
    const item = postBy(world.omar, { body: 'News', groupIds: groupsOf(world) });
    await world.write('posts/news', item);
    return {
        ...world,
        open: (person, now) => world.as(person, 'recordSeen', { items: [POST] }, now),
        async reach() {
            const record = await world.read(`reach/${reachIdOf(POST)}`);
            const { seen, unseen } = reachOf({ ...POST, item, record, directory: await readDirectory(world.id) });
            return { seen: idsOf(seen), unseen: idsOf(unseen) };
        },
    };
}

test('one call records a screenful: a receipt for each item addressed to the caller, dated by the first time', async () => {
    const world = await worldWithPost();
    const { vera, wen } = world;
    const hers = { itemType: 'task', itemId: await addTask(world) };
    const notHers = { itemType: 'task', itemId: await addTask(world, { assigneeIds: [wen.id] }) };
    await world.as(vera, 'recordSeen', { items: [POST, hers, notHers, { itemType: 'event', itemId: 'gone' }] }, NOON);
    await world.open(vera, NOON + HOUR);

    assert.deepEqual(idsOf(await world.readAll('reach')), [POST, hers].map(reachIdOf));
    assert.deepEqual(await world.readAll('reach/post_news/receipts'), [
        { ...POST, id: vera.id, userId: vera.id, seenAt: NOON },
    ]);
    for (const items of [
        Array(RECEIPTS_PER_CALL + 1).fill(POST),
        [{ ...POST, itemType: 'member' }],
        [{ ...POST, itemId: 'a/b' }],
    ]) {
        await assert.rejects(world.as(vera, 'recordSeen', { items }), { field: 'items' });
    }
});

test('the count stays exact when people with high member numbers open a post twice at once', async () => {
    const world = await worldWithPost();
    const crowd = await createPeople(
        Array.from({ length: 65 }, (_, index) => ({ name: `Guest ${index}`, email: uniqueEmail() })),
    );
    await enrol(world.id, crowd);
    const readers = (await readDirectory(world.id)).active.filter(({ number }) =>
        [30, 31, 32, 63, 64].includes(number),
    );
    const openers = crowd.filter(({ id }) => idsOf(readers).includes(id));
    await Promise.all([...openers, ...openers].map((person) => world.open(person)));
    const { seen, unseen } = await world.reach();
    assert.deepEqual([seen, unseen.length], [idsOf(readers), 65]);
});

test('reach follows the audience as people join and leave it', async () => {
    const { open, reach, as, crew, ada, omar, vera, viktor, wen } = await worldWithPost((world) => [world.crew]);
    for (const person of [vera, omar, wen]) await open(person);
    assert.deepEqual(await reach(), { seen: [vera.id], unseen: [viktor.id] });
    await as(ada, 'changeGroupMembers', { groupId: crew, add: [wen.id] });
    await as(ada, 'removeMember', { userId: vera.id });
    assert.deepEqual(await reach(), { seen: [], unseen: idsOf([viktor, wen]) });
});

test('organizers nudge those who have not seen an item, never themselves, and once an hour', async () => {
    const { open, as, inboxOf, ada, omar, vera, viktor, wen } = await worldWithPost();
    const nudge = (person, now, subject = POST) => as(person, 'nudgeUnseen', subject, now);
    await assert.rejects(nudge(vera, NOON), { code: 'permission-denied' });
    await assert.rejects(nudge(omar, NOON, { ...POST, itemId: 'gone' }), { code: 'not-found' });

    for (const person of [ada, vera, viktor]) await open(person);
    assert.deepEqual(await nudge(omar, NOON), { count: 1 });
    await assert.rejects(nudge(ada, NOON + 30 * MINUTE), /Try again in 30 minutes/);
    await nudge(omar, NOON + HOUR);
    const pathsFor = async (person) => (await inboxOf(person)).map(({ path }) => path);
    assert.deepEqual(await pathsFor(wen), ['posts/news', 'posts/news']);
    assert.deepEqual([await pathsFor(vera), await pathsFor(omar)], [[], []]);

    await open(wen);
    await assert.rejects(nudge(omar, NOON + 2 * HOUR), /Everyone else has seen it/);
});
