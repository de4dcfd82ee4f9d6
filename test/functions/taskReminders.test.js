import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE } from '../../functions/domain/time.js';
import { sendDueTaskReminders } from '../../functions/tasks/reminders.js';
import { addTask, taskInput } from '../support/tasks.js';
import { createWorld } from '../support/world.js';

// A sweep covers every community. This long ago, no other file's reminder is due.
const NOON = Date.UTC(2001, 5, 1, 12);
const TIMING = { dueAt: NOON + 2 * HOUR, reminderMinutesBefore: 60 };

const remindersOf = async (world, person) =>
    (await world.inboxOf(person))
        .filter(({ kind }) => kind === 'reminders')
        .map(({ body }) => body.replace(/\s/g, ' '));

test('a reminder goes to assignees once, on time and in the community’s zone, and again for a new due date', async () => {
    const world = await createWorld({ timeZone: 'America/New_York' });
    const taskId = await addTask(world, { ...TIMING, groupId: world.crew }, NOON);
    await sendDueTaskReminders(NOON + HOUR - 1);
    assert.deepEqual(await remindersOf(world, world.vera), []);
    await Promise.all([sendDueTaskReminders(NOON + HOUR), sendDueTaskReminders(NOON + HOUR + MINUTE)]);
    assert.deepEqual(await remindersOf(world, world.vera), ['Due Fri, Jun 1, 10:00 AM EDT.']);
    assert.deepEqual(await remindersOf(world, world.viktor), []);

    await world.as(
        world.omar,
        'editTask',
        taskInput(world, { ...TIMING, taskId, dueAt: NOON + 4 * HOUR }),
        NOON + HOUR,
    );
    await sendDueTaskReminders(NOON + 3 * HOUR);
    assert.equal((await remindersOf(world, world.vera))[1], 'Due Fri, Jun 1, 12:00 PM EDT.');
});

test('a done task sends no reminder, and a failing one stops no other', async () => {
    const world = await createWorld();
    const dueAfter = (minutes) => addTask(world, { ...TIMING, dueAt: TIMING.dueAt + minutes * MINUTE }, NOON);
    const [broken, done] = [await dueAfter(0), await dueAfter(1), await dueAfter(2)];
    await world.write(`tasks/${broken}`, { assigneeIds: null });
    await world.write(`tasks/${done}`, { status: 'done' });

    await assert.rejects(sendDueTaskReminders(NOON + 2 * HOUR), ({ errors }) => errors.length === 1);
    await world.as(world.omar, 'deleteTask', { taskId: broken });
    assert.deepEqual(await remindersOf(world, world.vera), ['Due Fri, Jun 1, 2:02 PM UTC.']);
});

test('“Send reminder” works once an hour, whoever presses it, and skips the sender', async () => {
    const world = await createWorld();
    const { vera, omar, ada } = world;
    const taskId = await addTask(world, { assigneeIds: [vera.id, omar.id] }, NOON);
    const remind = (person, now) => world.as(person, 'remindAssignees', { taskId }, now);
    const outcomes = await Promise.allSettled([remind(omar, NOON), remind(omar, NOON)]);
    assert.deepEqual(outcomes.map(({ value }) => value).filter(Boolean), [{ count: 1 }]);
    await assert.rejects(remind(ada, NOON + 59 * MINUTE), /Try again in 1 minute\./);
    await remind(omar, NOON + HOUR);
    assert.deepEqual(await remindersOf(world, vera), ['From Omar Haddad.', 'From Omar Haddad.']);
    assert.deepEqual(await remindersOf(world, omar), []);

    await world.write(`tasks/${taskId}`, { assigneeIds: [omar.id] });
    await assert.rejects(remind(omar, NOON + 5 * HOUR), /Nobody else is assigned/);
    await world.write(`tasks/${taskId}`, { status: 'done' });
    await assert.rejects(remind(ada, NOON + 5 * HOUR), /is done/);
});
