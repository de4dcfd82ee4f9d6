import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chunk } from 'es-toolkit';
import { createPeople, enrol } from '../../dev/sample/cast.mjs';
import { writeAnswers } from '../../dev/sample/events.mjs';
import { deleteTree } from '../../functions/core/deleteTree.js';
import { communityRef } from '../../functions/core/store.js';
import { NOBODY } from '../../functions/domain/audience.js';
import { countSeats, seatsOf } from '../../functions/domain/seats.js';
import { settleAnswer } from '../../functions/events/settle.js';
import { followMemberChange } from '../../functions/members/followMemberChange.js';
import { planEvent } from '../support/events.js';
import { createWorld, uniqueEmail } from '../support/world.js';

async function arrange(changes, ...going) {
    const world = await createWorld();
    const event = await planEvent(world, typeof changes === 'function' ? changes(world) : changes);
    for (const name of going) await event.answer(world[name], 'going');

    /** Changes a member through an action, and delivers the trigger that follows, twice. */
    async function changeMember({ id: userId }, action, input) {
        const before = await world.read(`members/${userId}`);
        await world.as(world.ada, action, input);
        const change = {
            communityId: world.id,
            userId,
            before,
            after: await world.read(`members/${userId}`),
            now: Date.now(),
        };
        await followMemberChange(change);
        await followMemberChange(change);
    }

    const titled = async (person, start) =>
        (await world.inboxOf(person)).filter(({ title }) => title.startsWith(start));
    return { ...world, event, changeMember, titled, going: async () => countSeats(seatsOf(await event.read())).going };
}

test('Maybe holds no place and no turn', async () => {
    const { event, vera, wen } = await arrange({ capacity: 1 });
    await event.answer(vera, 'maybe');
    await event.answer(wen, 'going');
    await event.answer(vera, 'going');
    assert.deepEqual(await event.seats(), ['Wen going', 'Vera waiting']);
});

const WAYS_OUT = {
    'is taken off by an organizer': ({ event, vera }) => event.manage('answerFor', { userId: vera.id, answer: 'no' }),
    'is removed from the community': ({ changeMember, vera }) =>
        changeMember(vera, 'removeMember', { userId: vera.id }),
    'leaves the invited group': ({ changeMember, vera, crew }) =>
        changeMember(vera, 'changeGroupMembers', { groupId: crew, remove: [vera.id] }),
    'is no longer invited': ({ event, viktor, wen }) =>
        event.edit({ audience: { ...NOBODY, userIds: [viktor.id, wen.id] } }),
    'says that she can’t come': ({ as, event, vera }) => as(vera, 'dropOut', { eventId: event.id }),
};

for (const [way, leave] of Object.entries(WAYS_OUT)) {
    test(`when Vera ${way}, the first in line moves up and is told once, and the next to answer waits`, async () => {
        const world = await arrange(
            ({ crew, wen }) => ({ capacity: 1, audience: { ...NOBODY, groupIds: [crew], userIds: [wen.id] } }),
            'vera',
            'viktor',
        );
        await leave(world);
        await world.event.answer(world.wen, 'going');
        assert.deepEqual(
            (await world.event.seats()).filter((seat) => seat !== 'Vera no'),
            ['Viktor going', 'Wen waiting'],
        );
        assert.equal((await world.titled(world.viktor, 'You have a place')).length, 1);
    });
}

test('more places move the first in line up, and fewer unseat nobody', async () => {
    const { event } = await arrange({ capacity: 2 }, 'ada', 'omar', 'wen', 'vera', 'viktor');
    for (const capacity of [4, 1]) {
        await event.edit({ capacity });
        assert.deepEqual(await event.seats(), ['Ada going', 'Omar going', 'Wen going', 'Vera going', 'Viktor waiting']);
    }
});

test('guests count, and leave with their host', async () => {
    const { event, vera, going } = await arrange({ maxGuests: 3 }, 'wen');
    await event.answer(vera, 'going', { guests: 3 });
    assert.equal(await going(), 5);
    await event.answer(vera, 'no', { guests: 3 });
    assert.equal(await going(), 1);
});

test('a rush of answers, delivered all at once and twice, is seated exactly and in order', async () => {
    const { id: communityId, event } = await arrange({ capacity: 50 });
    const crowd = await createPeople(
        Array.from({ length: 2100 }, (_, turn) => ({ name: `P${turn}`, email: uniqueEmail() })),
    );
    await enrol(communityId, [...crowd].reverse());
    const answers = crowd.map(({ id }, turn) => ({ userId: id, answer: 'going', at: turn }));
    for (const wave of chunk(answers, 300)) await writeAnswers(communityId, event.id, wave);
    await Promise.all(
        [...crowd, ...crowd].map(() =>
            settleAnswer({ communityId, after: { pending: true, eventId: event.id }, now: Date.now() }),
        ),
    );
    assert.deepEqual(
        await event.seats(),
        crowd.map(({ name }, turn) => `${name} ${turn < 50 ? 'going' : 'waiting'}`),
    );
    // The emulator would go through this crowd for every later test's queries.
    await deleteTree(communityRef(communityId));
});

test('the answer that was stored first has the place, whichever was stamped first', async () => {
    const { id: communityId, event, vera, wen } = await arrange({ capacity: 1 });
    await writeAnswers(communityId, event.id, [{ userId: vera.id, answer: 'going', at: 2 }]);
    await writeAnswers(communityId, event.id, [{ userId: wen.id, answer: 'going', at: 1 }]);
    await settleAnswer({ communityId, after: { pending: true, eventId: event.id }, now: Date.now() });
    assert.deepEqual(await event.seats(), ['Vera going', 'Wen waiting']);
});

test('an entered answer names who entered it, and is refused for the uninvited or with too many guests', async () => {
    const { event, vera, wen, omar, read } = await arrange(({ crew }) => ({
        audience: { ...NOBODY, groupIds: [crew] },
    }));
    await assert.rejects(event.manage('answerFor', { userId: wen.id, answer: 'going' }), /not invited/);
    await assert.rejects(event.manage('answerFor', { userId: vera.id, answer: 'going', guests: 1 }), {
        field: 'guests',
    });
    await event.manage('answerFor', { userId: vera.id, answer: 'going' });
    assert.equal(seatsOf(await event.read())[0].enteredBy, (await read(`members/${omar.id}`)).number);
});

test('dropping out tells the organizers, and is refused after the start or without an answer', async () => {
    const { as, event, vera, wen, ada, omar, titled } = await arrange({}, 'vera');
    const input = { eventId: event.id };
    await assert.rejects(as(wen, 'dropOut', input), /not down for/);
    await assert.rejects(as(vera, 'dropOut', input, (await event.read()).startsAt), /has started/);
    await as(vera, 'dropOut', input);
    for (const [person, count] of [
        [ada, 1],
        [omar, 1],
        [wen, 0],
    ])
        assert.equal((await titled(person, 'Vera Novak can’t come')).length, count);
});

test('when a group is deleted, none of its people is told of a place on the way out', async () => {
    const forCrew = ({ crew }) => ({ capacity: 1, audience: { ...NOBODY, groupIds: [crew] } });
    const { event, changeMember, titled, vera, viktor, crew } = await arrange(forCrew, 'vera', 'viktor');
    await changeMember(vera, 'deleteGroup', { groupId: crew });
    assert.deepEqual([await event.seats(), await titled(viktor, 'You have a place')], [[], []]);
});
