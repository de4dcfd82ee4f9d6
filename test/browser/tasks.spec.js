import { DAY, HOUR, MINUTE } from '../../functions/domain/time.js';
import { instantOf, wallClockOf } from '../../functions/domain/wallClock.js';
import { sendDueTaskReminders } from '../../functions/tasks/reminders.js';
import { expect, test } from '../support/browser.js';
import { listenForPush } from '../support/push.js';
import { addTask, taskInput } from '../support/tasks.js';

const subTask = (visitor, title) => visitor.role('checkbox', new RegExp(`^${title}`));
const card = (visitor, title = 'Load the trailer') => visitor.link(new RegExp(`^${title}`));
const option = (visitor, group, name) => visitor.role('radiogroup', group).getByRole('radio', { name });
const showsStatus = (visitor, name) => expect(option(visitor, 'Status', name)).toBeChecked();

async function assignVera(visitor) {
    await visitor.press(/^Assignees/);
    await visitor.role('checkbox', /^Vera/).click();
    await visitor.confirm('Done');
}

/** Returns a function that lists every state a checkbox has taken since, however briefly. */
async function recordStates(checkbox) {
    const states = await checkbox.evaluateHandle((element) => {
        const seen = [];
        const note = (changes) => seen.push(...changes.map(({ oldValue }) => oldValue === 'false'));
        new MutationObserver(note).observe(element, { attributeFilter: ['aria-checked'], attributeOldValue: true });
        return seen;
    });
    return () => states.jsonValue();
}

test('check 6: ticking all three sub-tasks finishes a task, and unticking one reopens it', async ({
    world,
    onPhone,
    atDesk,
}) => {
    const omar = await atDesk(world.omar, world.href('tasks'));
    await omar.link('Add a task').click();
    await omar.press('Create task');
    await omar.sees('Give the task a title.');
    await omar.field('Title').fill('Load the trailer');
    await assignVera(omar);
    await omar.press('Add a sub-task');
    for (const [index, title] of ['Gloves', 'Pickers', 'Bags'].entries()) {
        await expect(omar.field(`Sub-task ${index + 1}`)).toBeFocused();
        await omar.page.keyboard.type(`${title}\n`);
    }
    await omar.press('Move sub-task 3 up');
    await omar.checkAccess();
    await omar.press('Create task');
    await expect(omar.role('checkbox')).toHaveText([/Gloves/, /Bags/, /Pickers/]);

    const vera = await onPhone(world.vera, world.href('notifications'));
    await vera.link(/^New task: Load the trailer/).click();
    const statesOfBags = await recordStates(subTask(vera, 'Bags'));
    await subTask(vera, 'Bags').click();
    await showsStatus(omar, 'In progress');
    await subTask(vera, 'Gloves').click();
    await subTask(vera, 'Pickers').click();
    for (const visitor of [vera, omar]) await showsStatus(visitor, 'Done');
    await expect(subTask(omar, 'Bags')).toContainText('Ticked by Vera Novak');
    await expect(card(omar)).toHaveCount(0);

    await subTask(vera, 'Bags').click();
    for (const visitor of [vera, omar]) await showsStatus(visitor, 'In progress');
    await expect(card(omar)).toContainText('2 of 3');
    expect(await statesOfBags()).toEqual([true, false]);

    await subTask(omar, 'Gloves').click();
    await expect(subTask(vera, 'Gloves')).not.toBeChecked();
    await option(omar, 'Status', 'Done').click();
    await showsStatus(vera, 'Done');

    await omar.field('Add a comment').fill('The rest is in the van');
    await omar.page.keyboard.press('Enter');
    await vera.sees('The rest is in the van');
    await vera.field('Add a comment').fill('Which van?');
    await vera.press('Send');
    await expect(vera.text('Which van?')).toBeInViewport();
    const toldToOmar = async () => (await world.inboxOf(world.omar)).map(({ body }) => body);
    await expect.poll(toldToOmar).toContain('Which van?');
    await omar.press('Comment options: Which van?');
    await omar.press('Take down');
    await omar.sees('Take down this comment?');
    await omar.confirm('Take down');
    await vera.seesNo('Which van?');
});

test('a checkbox changes once for each tap, also on a phone whose clock is slow', async ({ world, onPhone }) => {
    const taskId = await addTask(world);
    const vera = await onPhone(world.vera, world.href(`tasks/${taskId}`));
    await vera.page.clock.setSystemTime(Date.now() - 5 * MINUTE);
    const statesOfGloves = await recordStates(subTask(vera, 'Gloves'));
    const taps = [true, false, true, false, true, false];
    for (const done of taps) {
        await subTask(vera, 'Gloves').click();
        await expect.poll(async () => (await world.read(`tasks/${taskId}`)).subTasks[0].done).toBe(done);
    }
    expect(await statesOfGloves()).toEqual(taps);
});

// A sweep covers every community, so no other browser test may give a task a reminder.
test('check 7: a reminder is pushed to the assignee one hour before the due time', async ({ world, onPhone }) => {
    const due = wallClockOf(Date.now() + 2 * HOUR, 'UTC');
    const omar = await onPhone(world.omar, world.href('tasks/new'));
    await omar.field('Title').fill('Open the depot');
    await assignVera(omar);
    await omar.field('Due date').fill(due.date);
    await omar.field('Due time').fill(due.time);
    await omar.press(/^Reminder/);
    await omar.choose('1 hour before');
    await omar.checkAccess();
    await omar.press('Create task');
    await omar.sees('Reminder 1 hour before');
    expect(await world.inboxOf(world.vera)).toHaveLength(1);

    const vera = await onPhone(world.vera, world.href());
    const pushed = await listenForPush(vera, world.vera);
    const remindAt = instantOf(due, 'UTC') - HOUR;
    await sendDueTaskReminders(remindAt - MINUTE);
    expect(await world.inboxOf(world.vera)).toHaveLength(1);
    expect(await pushed()).toEqual([]);

    const reminder = (body) => ({ title: 'Reminder: Open the depot', body: expect.stringMatching(body) });
    await sendDueTaskReminders(remindAt);
    await expect.poll(pushed).toEqual([reminder(/^Due /)]);

    // Whatever a second sweep sent would arrive before Omar's own reminder.
    await sendDueTaskReminders(remindAt + MINUTE);
    await omar.press('Send reminder');
    await expect.poll(pushed).toEqual([reminder(/^Due /), reminder(/^From Omar Haddad/)]);
    await expect(omar.button(/^Again at/)).toBeDisabled();
});

test('check 10: a tick made offline outlives the app and reaches a second device', async ({
    world,
    onPhone,
    atDesk,
}) => {
    const taskId = await addTask(world);
    const desk = await atDesk(world.vera, world.href(`tasks/${taskId}`));
    let phone = await onPhone(world.vera, world.href('tasks'));
    await phone.hasSaved('Load the trailer');
    await phone.goOffline();
    phone = await phone.restart(world.href(`tasks/${taskId}`));
    for (const title of ['Gloves', 'Bags']) await subTask(phone, title).click();
    await phone.sees('2 of 3');
    await subTask(phone, 'Bags').click();
    await phone.sees('3 changes will send when you’re back');

    phone = await phone.restart(world.href('tasks'));
    await expect(card(phone)).toContainText(/1 of 3.*In progress/);
    await expect(subTask(desk, 'Gloves')).not.toBeChecked();

    await phone.goOnline();
    await expect(subTask(desk, 'Gloves')).toBeChecked();
    await expect
        .poll(async () => (await world.read(`tasks/${taskId}`)).subTasks.map(({ done, stamp }) => stamp && done))
        .toEqual([true, '', false]);
    await expect(card(desk)).toContainText(/1 of 3.*In progress/);
    expect(await world.readAll(`tasks/${taskId}/actions`)).toHaveLength(3);
});

test('lists put overdue tasks first, and show each person what is theirs to see', async ({ world, onPhone }) => {
    const now = Date.now();
    await addTask(world, { title: 'Job undated' });
    await addTask(world, { title: 'Job next month', dueAt: now + 30 * DAY, subTasks: [] });
    await addTask(world, { title: 'Job overdue', dueAt: now - DAY, subTasks: [] });
    await addTask(world, { title: 'Job of the crew', groupId: world.crew, assigneeIds: [world.viktor.id], dueAt: now });
    const hidden = await addTask(world, { title: 'Job of Wen', assigneeIds: [world.wen.id], dueAt: now - 2 * DAY });

    const vera = await onPhone(world.vera, world.href());
    const listed = () => vera.textsInOrder(/^Job /);
    await expect.poll(listed).toEqual(['Job overdue']);
    await vera.checkAccess();
    await vera.link('All tasks').click();
    await expect.poll(listed).toEqual(['Job overdue', 'Job next month', 'Job undated']);
    await vera.checkAccess();

    await card(vera, 'Job overdue').click();
    await option(vera, 'Status', 'Done').click();
    await vera.press('Back');
    await vera.choose('All');
    await expect.poll(listed).toEqual(['Job of the crew', 'Job next month', 'Job undated']);
    await vera.choose('Done');
    await expect.poll(listed).toEqual(['Job overdue']);

    await vera.page.goto(world.href(`groups/${world.crew}?tab=tasks`));
    await expect.poll(listed).toEqual(['Job of the crew']);
    await expect(vera.link('New task')).toHaveCount(0);
    await card(vera, 'Job of the crew').click();
    await expect(subTask(vera, 'Gloves')).toBeDisabled();
    await vera.checkAccess();
    await vera.page.goto(world.href(`tasks/${hidden}`));
    await vera.sees('This task isn’t available');
});

test('a former member’s work stays marked through an edit, until the task is deleted', async ({ world, onPhone }) => {
    const taskId = await addTask(world, { assigneeIds: [world.omar.id] });
    const tick = { authorId: world.omar.id, subTaskId: 'bags', done: true, sequence: 1, createdAt: new Date() };
    await world.write(`tasks/${taskId}/actions/first`, tick);
    const ada = await onPhone(world.ada, world.href(`tasks/${taskId}`));
    await world.as(world.ada, 'removeMember', { userId: world.omar.id });
    await ada.sees('Nobody assigned');
    await ada.sees('Created by Omar Haddad (Former member)');

    await ada.press('Task options');
    await ada.link('Edit task').click();
    await ada.field('Sub-task 3').fill('Sacks');
    await ada.press('Remove sub-task 2');
    await ada.press('Reorder');
    await ada.press('Move sub-task 1 down');
    await assignVera(ada);
    await ada.page.reload();
    await ada.sees('We kept your draft.');
    await ada.press('Save');
    await expect(ada.role('checkbox')).toHaveText([/SacksTicked by Omar Haddad \(Former member\)/, /Gloves/]);
    await ada.sees('Assigned to Vera Novak');

    await ada.press('Task options');
    await ada.press('Delete task');
    await ada.sees('Delete this task?');
    await ada.confirm('Delete task');
    await ada.sees('Nothing to do');
});

test('a draft that was left behind is kept, and does not undo a later edit', async ({ world, onPhone }) => {
    const taskId = await addTask(world);
    const left = await onPhone(world.omar, world.href(`tasks/${taskId}/edit`));
    await left.hasSaved('Gloves');
    await left.field('Title').fill('Load the van');
    await left.page.close();
    const subTasks = [...taskInput(world).subTasks, { id: 'rope', title: 'Rope' }];
    await world.as(world.ada, 'editTask', { ...taskInput(world, { subTasks }), taskId });

    const omar = await left.openTab(world.href(`tasks/${taskId}/edit`));
    await expect(omar.field('Title')).toHaveValue('Load the van');
    await omar.press('Save');
    await expect(omar.role('checkbox')).toHaveText([/Gloves/, /Pickers/, /Bags/, /Rope/]);
});

test('a task that was closed to me opens once it is assigned to me', async ({ world, atDesk }) => {
    const taskId = await addTask(world);
    const wen = await atDesk(world.wen, world.href(`tasks/${taskId}`));
    await wen.sees('This task isn’t available');
    await world.as(world.omar, 'editTask', { ...taskInput(world, { assigneeIds: [world.wen.id] }), taskId });
    await wen.sees('Gloves');
});
