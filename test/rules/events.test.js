import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverTimestamp } from 'firebase/firestore';
import { NOBODY } from '../../functions/domain/audience.js';
import { planEvent } from '../support/events.js';
import { on } from '../support/plans.js';
import { createRulesWorld, deleting, listing, MEMBERS, ORGANIZERS, reading, setting } from '../support/rules.js';

const world = await createRulesWorld();
const { whoCan, can, path, vera, wen, crew } = world;
const forCrew = await planEvent(world, { audience: { ...NOBODY, groupIds: [crew] }, maxGuests: 2 });
const forAll = await planEvent(world);

const rsvpPath = (event, userId) => path(`rsvps/${event.id}_${userId}`);
const answering = (event, userId, changes) =>
    setting(rsvpPath(event, userId), {
        eventId: event.id,
        userId,
        answer: 'going',
        guests: 0,
        pending: true,
        updatedAt: serverTimestamp(),
        ...changes,
    });
const answeringForMyself = (event) => (db, person) => answering(event, person.id)(db);

test('an event is read by its audience and by organizers, and only the server writes it', async () => {
    assert.deepEqual(await whoCan(reading(path(`events/${forCrew.id}`))), ['owner', ...ORGANIZERS]);
    assert.deepEqual(await whoCan(listing(path('events'), ['readers', 'array-contains-any', [crew]])), [
        'owner',
        ...ORGANIZERS,
    ]);
    assert.deepEqual(await whoCan(reading(path(`events/${forAll.id}`))), MEMBERS);
    assert.deepEqual(await whoCan(listing(path('events'))), ORGANIZERS);
    await world.assertServerOnly(path(`events/${forAll.id}`), { seats: '[]', capacity: 99 });
});

test('those who are invited answer, each for themselves', async () => {
    const forWen = await planEvent(world, { audience: { ...NOBODY, userIds: [wen.id] } });
    assert.deepEqual(await whoCan(answeringForMyself(forAll)), MEMBERS);
    assert.deepEqual(await whoCan(answeringForMyself(forCrew)), ['owner']);
    assert.deepEqual(await whoCan(answeringForMyself(forWen)), ['volunteer']);
    assert.deepEqual(await whoCan(answering(forAll, vera.id)), ['owner']);
    assert.equal(await can('volunteer', answering(forAll, vera.id, { userId: wen.id })), false);
    assert.deepEqual(await whoCan(reading(rsvpPath(forAll, vera.id))), ['owner']);
    assert.deepEqual(await whoCan(deleting(rsvpPath(forAll, vera.id))), []);
});

test('an answer cannot seat itself, jump the line or bring too many guests', async () => {
    assert.equal(await can('owner', answering(forCrew, vera.id, { guests: 2 })), true);
    const wrongs = [
        { guests: 3 },
        { guests: -1 },
        { guests: 0.5 },
        { answer: 'waiting' },
        { pending: false },
        { updatedAt: new Date(0) },
        { enteredBy: 0 },
        { plan: 'pro' },
        { eventId: forAll.id },
    ];
    for (const wrong of wrongs)
        assert.equal(await can('owner', answering(forCrew, vera.id, wrong)), false, JSON.stringify(wrong));
});

test('nobody answers after the deadline, after the start, or once it is cancelled', async () => {
    const cancelled = await planEvent(world);
    await cancelled.manage('cancelEvent');
    const closed = await planEvent(world, { replyBy: { date: '2020-01-01', time: '12:00' } });
    for (const event of [cancelled, closed, await planEvent(world, on('2020-01-01'))]) {
        assert.deepEqual(await whoCan(answeringForMyself(event)), []);
    }
});

test('a note is written by its author, and read also by organizers and the event’s creator', async () => {
    const notes = path(`events/${forAll.id}/notes`);
    const noting = (changes) =>
        setting(`${notes}/${vera.id}`, { userId: vera.id, text: 'Late', updatedAt: serverTimestamp(), ...changes });
    assert.deepEqual(await whoCan(noting()), ['owner']);
    assert.deepEqual(await whoCan(noting({ text: 'x'.repeat(501) })), []);
    assert.deepEqual(await whoCan(noting({ role: 'admin' })), []);
    assert.deepEqual(await whoCan(reading(`${notes}/${vera.id}`)), ['owner', ...ORGANIZERS]);
    await world.write(`events/${forAll.id}`, { createdBy: wen.id });
    assert.deepEqual(await whoCan(listing(notes)), ['volunteer', ...ORGANIZERS]);
});
