import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EVERYONE, NOBODY } from '../../functions/domain/audience.js';
import { DAY, HOUR } from '../../functions/domain/time.js';
import { sendDueEventReminders } from '../../functions/events/reminders.js';
import { planEvent } from '../support/events.js';
import { assertThresholds } from '../support/matrix.js';
import { on, planWith, repeating } from '../support/plans.js';
import { createWorld } from '../support/world.js';

const NOW = Date.UTC(2027, 3, 1);
const START = Date.UTC(2027, 3, 20, 18);

async function arrange(changes, world) {
    world ??= await createWorld();
    const event = await planEvent(world, { ...on('2027-04-20'), ...changes }, NOW);
    const newsFor = async (person) => (await world.inboxOf(person)).filter(({ kind }) => kind !== 'invitations');
    const titlesFor = async (person) => (await newsFor(person)).map(({ title }) => title);
    const calendar = async () =>
        (await event.dates()).map(
            ({ startsAt, status }) =>
                `${new Date(startsAt).toISOString().slice(5, 13)}${status === 'cancelled' ? ' off' : ''}`,
        );
    return { ...world, event, newsFor, titlesFor, calendar };
}

test('creating events follows the matrix', async () => {
    const world = await createWorld();
    await assertThresholds(world, 'createEvents', (person) => world.as(person, 'createEvent', planWith()));
});

test('only organizers and its creator manage an event, and nobody a cancelled one', async () => {
    const { as, event, vera, omar } = await arrange();
    const input = { ...event.plan, eventId: event.id, userId: vera.id, answer: 'going', to: 'going', message: 'Hi' };
    await event.manage('cancelEvent');
    for (const action of ['editEvent', 'cancelEvent', 'answerFor', 'chaseReplies', 'sendEventUpdate']) {
        await assert.rejects(as(vera, action, input), { code: 'permission-denied' });
        await assert.rejects(as(omar, action, input), /is cancelled/);
        await assert.rejects(as(omar, action, { ...input, eventId: 'gone' }), { code: 'not-found' });
    }
});

test('a request sent twice at once makes one series and one invitation each', async () => {
    const world = await createWorld();
    const plan = planWith({ requestId: 'twice', repeat: repeating(3) });
    await Promise.all([plan, plan].map((input) => world.as(world.omar, 'createEvent', input)));
    assert.equal((await world.readAll('events')).length, 3);
    assert.deepEqual(
        (await world.inboxOf(world.vera)).map(({ title }) => title),
        ['You’re invited: Sorting night'],
    );
    assert.deepEqual(await world.inboxOf(world.omar), []);
});

test('an audience of groups and people that don’t exist is refused, never widened', async () => {
    await assert.rejects(arrange({ audience: { ...NOBODY, groupIds: ['all'], userIds: ['all'] } }), {
        field: 'audience',
    });
});

test('a notice names the event’s zone', async () => {
    const { inboxOf, vera } = await arrange({
        ...on('2027-06-12', '09:00', '11:00'),
        timeZone: 'America/Los_Angeles',
        location: 'Pier 3',
    });
    assert.equal((await inboxOf(vera))[0].body, 'Saturday, Jun 12, 9:00 – 11:00 AM (Los Angeles time) · Pier 3');
});

test('inviting more tells only the new people', async () => {
    const world = await createWorld();
    const { event, inboxOf, vera, wen } = await arrange({ audience: { ...NOBODY, groupIds: [world.crew] } }, world);
    assert.equal((await inboxOf(wen)).length, 0);
    await event.edit({ audience: EVERYONE });
    assert.deepEqual([(await inboxOf(vera)).length, (await inboxOf(wen)).length], [1, 1]);
});

test('details edited for all dates keep answers and a date’s own settings, and tell nobody', async () => {
    const { event, vera, newsFor } = await arrange({ repeat: repeating(4), location: 'depot unit 4' });
    const [, second, third] = await event.dates();
    await event.answer(vera, 'going', { on: second.id });
    await event.edit({ eventId: third.id, ...on('2027-05-04'), capacity: 5 });
    await event.edit({
        scope: 'following',
        title: 'Sorting Night',
        details: 'Bring gloves',
        location: 'Depot, Unit 4',
    });
    assert.deepEqual(
        (await event.dates()).map(({ details, capacity }) => [details, capacity]),
        [null, null, 5, null].map((capacity) => ['Bring gloves', capacity]),
    );
    assert.deepEqual(await event.seats(second.id), ['Vera going']);
    assert.deepEqual(await newsFor(vera), []);
});

test('a series moved to Wednesdays keeps its answers, and each person gets one notice naming both of their days', async () => {
    const { event, vera, newsFor, calendar } = await arrange({ repeat: repeating(3) });
    const [, second] = await event.dates();
    await event.answer(vera, 'going', { on: second.id });
    await event.edit({ scope: 'following', ...on('2027-04-21'), repeat: repeating(3, { weekdays: [3] }) });
    assert.deepEqual(await calendar(), ['04-21T18', '04-28T18', '05-05T18']);
    assert.deepEqual(await event.seats(second.id), ['Vera going']);
    const [notice, ...more] = await newsFor(vera);
    assert.match(notice.body, /^Now Wednesday, Apr 28.*\nWas Tuesday, Apr 27.*\n2 more dates changed/);
    assert.deepEqual(more, []);
});

test('a new place tells everyone invited who has not declined', async () => {
    const { event, vera, wen, newsFor } = await arrange({ location: 'Unit 4' });
    await event.answer(vera, 'no');
    await event.edit({ location: 'Unit 5' });
    assert.match((await newsFor(wen))[0].body, /Now at Unit 5\. Was at Unit 4\./);
    assert.deepEqual(await newsFor(vera), []);
});

test('an event becomes a series, which grows, shrinks and changes from a date on', async () => {
    const { event, calendar } = await arrange();
    await event.edit({ repeat: repeating(2) });
    await event.edit({ scope: 'following', repeat: repeating(4) });
    const [, second, third] = await event.dates();
    await event.edit({ eventId: second.id, scope: 'following', ...on('2027-04-27', '17:00'), repeat: repeating(2) });
    assert.deepEqual(await calendar(), ['04-20T18', '04-27T17', '05-04T17', '05-11T18 off']);
    await event.manage('cancelEvent', { eventId: third.id });
    assert.deepEqual(await calendar(), ['04-20T18', '04-27T17', '05-04T17 off', '05-11T18 off']);
});

test('a reminder goes once, when due, to Going and Maybe, and a new start arms it again', async () => {
    const { event, vera, viktor, wen, ada, titlesFor } = await arrange({ reminderMinutesBefore: 24 * 60 });
    await Promise.all([event.answer(vera, 'going'), event.answer(viktor, 'maybe'), event.answer(wen, 'no')]);
    const reminders = async (person) =>
        (await titlesFor(person)).filter((title) => title === 'Coming up: Sorting night').length;
    await sendDueEventReminders(START - DAY - 1);
    assert.equal(await reminders(vera), 0);
    await Promise.all([START - DAY, START - DAY + 1].map(sendDueEventReminders));
    assert.deepEqual(await Promise.all([vera, viktor, wen, ada].map(reminders)), [1, 1, 0, 0]);
    await event.edit(on('2027-04-22'));
    await sendDueEventReminders(START + DAY);
    assert.equal(await reminders(vera), 2);
});

test('cancelling tells Going, Maybe and the waitlist once, and no reminder follows', async () => {
    const { event, vera, viktor, wen, ada, titlesFor, calendar } = await arrange({
        capacity: 1,
        reminderMinutesBefore: 60,
        repeat: repeating(2),
    });
    for (const [person, answer] of [
        [vera, 'going'],
        [viktor, 'going'],
        [wen, 'maybe'],
    ]) {
        for (const { id } of await event.dates()) await event.answer(person, answer, { on: id });
    }
    await event.manage('cancelEvent', { scope: 'following' });
    await sendDueEventReminders(START - HOUR);
    assert.deepEqual(await calendar(), ['04-20T18 off', '04-27T18 off']);
    for (const person of [vera, viktor, wen]) assert.deepEqual(await titlesFor(person), ['Cancelled: Sorting night']);
    assert.deepEqual(await titlesFor(ada), []);
});

test('those who have not replied are reminded at most once an hour, and an update reaches its list', async () => {
    const { event, vera, wen, titlesFor } = await arrange();
    await event.answer(vera, 'going');
    assert.deepEqual(await event.manage('chaseReplies'), { count: 3 });
    await assert.rejects(event.manage('chaseReplies'), /less than an hour/);
    assert.deepEqual(await event.manage('sendEventUpdate', { to: 'going', message: 'Side door' }), { count: 1 });
    assert.deepEqual(await titlesFor(wen), ['Please reply: Sorting night']);
    assert.deepEqual(await titlesFor(vera), ['Update from Omar Haddad: Sorting night']);
});

test('inviting more for the following dates keeps whoever was invited to one of them alone', async () => {
    const world = await createWorld();
    const only = (...people) => ({ audience: { ...NOBODY, userIds: people.map(({ id }) => id) } });
    const { event, vera, viktor, wen } = await arrange({ repeat: repeating(2), ...only(world.vera) }, world);
    await event.edit({ eventId: (await event.dates())[1].id, ...on('2027-04-27'), ...only(vera, wen) });
    await event.edit({ scope: 'following', ...only(viktor) });
    assert.deepEqual(
        (await event.dates()).map(({ invitedUserIds }) => invitedUserIds),
        [[viktor.id], [wen.id, viktor.id]],
    );
});

test('a longer series leaves dates that were moved alone where they are', async () => {
    const { event, calendar } = await arrange({ repeat: repeating(2) });
    await event.edit({ eventId: (await event.dates())[1].id, ...on('2027-04-29') });
    await event.edit(on('2027-04-21'));
    await event.edit({ scope: 'following', ...on('2027-04-21'), repeat: repeating(3) });
    assert.deepEqual(await calendar(), ['04-21T18', '04-29T18', '05-04T18']);
});

test('a new rule cancels the dates that it drops, and sends no answer to another week', async () => {
    const { event, calendar } = await arrange({ repeat: repeating(2) });
    await event.edit({ scope: 'following', repeat: repeating(2, { pattern: 'monthlyByDate' }) });
    assert.deepEqual(await calendar(), ['04-20T18', '04-27T18 off', '05-20T18']);
});

test('more places on every date give the first in line one notice, and a corrected location none', async () => {
    const { event, vera, wen, titlesFor } = await arrange({
        repeat: repeating(2),
        capacity: 1,
        location: 'Mian Street',
    });
    for (const { id } of await event.dates())
        for (const person of [vera, wen]) await event.answer(person, 'going', { on: id });
    await event.edit({ scope: 'following', capacity: 2, location: 'Main Street', isCorrection: true });
    assert.deepEqual([await titlesFor(vera), await titlesFor(wen)], [[], ['You have a place: Sorting night']]);
});

test('an all-day event reminds in the morning', async () => {
    const { event } = await arrange({ allDay: true, reminderMinutesBefore: 60 });
    assert.equal((await event.read()).remindAt, Date.UTC(2027, 3, 19, 9));
});

test('an all-day event reminds at 9:00 also when the clocks change in between', async () => {
    const plan = { ...on('2027-11-02'), allDay: true, timeZone: 'Europe/London', reminderMinutesBefore: 7 * 24 * 60 };
    const { event } = await arrange(plan);
    assert.equal((await event.read()).remindAt, Date.parse('2027-10-26T09:00+01:00'));
});

test('a creator who may no longer create events adds no dates', async () => {
    const { event, as, ada, omar } = await arrange();
    await as(ada, 'changeRole', { userId: omar.id, role: 'volunteer' });
    await assert.rejects(event.edit({ repeat: repeating(2) }), /can create events/);
});

for (const [start, dates] of [
    ['2027-04-27', ['04-20T18 off', '04-27T18', '05-04T18', '05-11T18']],
    ['2027-04-13', ['04-13T18', '04-20T18', '04-27T18', '05-04T18 off']],
]) {
    test(`in a series moved by a whole week, to ${start}, no answer changes its day`, async () => {
        const { event, calendar } = await arrange({ repeat: repeating(3) });
        const starts = async () => (await event.dates()).map(({ id, startsAt }) => `${id} ${startsAt}`);
        const before = await starts();
        await event.edit({ scope: 'following', ...on(start) });
        assert.deepEqual(await calendar(), dates);
        assert.deepEqual(
            (await starts()).filter((date) => before.includes(date)),
            before,
        );
    });
}

for (const [ending, repeat, longer] of [
    ['count', repeating(3), repeating(3)],
    ['last date', repeating(null, { until: '2027-05-04' }), repeating(null, { until: '2027-05-25' })],
]) {
    test(`a series extended by its ${ending}, from a date that was put off beyond the others, doubles none`, async () => {
        const { event, calendar } = await arrange({ repeat });
        await event.edit({ ...on('2027-05-11'), repeat: null });
        await event.edit({ scope: 'following', ...on('2027-05-11'), repeat: longer });
        assert.deepEqual(await calendar(), ['04-27T18', '05-04T18', '05-11T18', '05-18T18', '05-25T18']);
    });
}

test('later dates that are brought forward past an earlier one do not double it', async () => {
    const { event, calendar } = await arrange({ repeat: repeating(null, { until: '2027-04-27' }) });
    const [, second] = await event.dates();
    await event.edit({ eventId: second.id, scope: 'following', ...on('2027-04-13') });
    assert.deepEqual(await calendar(), ['04-13T18', '04-20T18', '04-27T18']);
});
