import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../functions/domain/time.js';
import { unassignDeparted } from '../../functions/tasks/departure.js';
import { foldAction } from '../../functions/tasks/foldAction.js';
import { assertThresholds } from '../support/matrix.js';
import { addTask, taskInput } from '../support/tasks.js';
import { createWorld } from '../support/world.js';

const titlesFor = async (world, person) => (await world.inboxOf(person)).map(({ title }) => title);

test('creating tasks follows the permission matrix', async () => {
    const world = await createWorld();
    await assertThresholds(world, 'createTasks', (person) => world.as(person, 'createTask', taskInput(world)));
});

test('a repeated request makes one task, and tells each assignee but the creator once', async () => {
    const world = await createWorld();
    const request = { requestId: 'once', assigneeIds: [world.vera.id, world.omar.id], groupId: world.crew };
    assert.equal(await addTask(world, request), await addTask(world, request));
    assert.equal((await world.readAll('tasks')).length, 1);
    assert.deepEqual(await titlesFor(world, world.vera), ['New task: Load the trailer']);
    assert.deepEqual(await titlesFor(world, world.omar), []);
    assert.deepEqual(await titlesFor(world, world.viktor), []);
});

test('only real groups and active members become readers, and a volunteer names only their own group', async () => {
    const world = await createWorld();
    const taskId = await addTask(world, { assigneeIds: ['all', world.crew, world.wen.id] });
    assert.deepEqual((await world.read(`tasks/${taskId}`)).readers, [world.wen.id, world.omar.id]);
    await assert.rejects(addTask(world, { groupId: 'all' }), { field: 'groupId' });
    await assert.rejects(addTask(world, { title: '' }), { field: 'title' });

    await world.permit('createTasks', 'volunteer');
    const forCrew = taskInput(world, { groupId: world.crew });
    await assert.rejects(world.as(world.wen, 'createTask', forCrew), /your own groups/);
    await world.as(world.viktor, 'createTask', forCrew);
});

test('an edit tells new assignees of the task and earlier ones of a new due date, and a typo fix nobody', async () => {
    const world = await createWorld();
    const { vera, wen, ada, omar } = world;
    const taskId = await addTask(world);
    const edit = (changes) => world.as(ada, 'editTask', taskInput(world, { taskId, ...changes }));
    await edit({ description: 'Behind the depot.' });
    await edit({ assigneeIds: [vera.id, wen.id], dueAt: Date.now() + DAY });
    assert.deepEqual(await titlesFor(world, vera), ['New task: Load the trailer', 'New due date: Load the trailer']);
    assert.deepEqual(await titlesFor(world, wen), ['New task: Load the trailer']);

    await edit({ assigneeIds: [wen.id] });
    assert.deepEqual((await world.read(`tasks/${taskId}`)).readers, [wen.id, omar.id]);
    await assert.rejects(edit({ title: 'x'.repeat(201) }), { field: 'title' });
});

test('an assignee cannot edit, delete or send reminders; deleting leaves nothing behind', async () => {
    const world = await createWorld();
    const taskId = await addTask(world);
    const tryEach = async (person, code) => {
        for (const action of ['editTask', 'deleteTask', 'remindAssignees']) {
            await assert.rejects(world.as(person, action, taskInput(world, { taskId })), { code });
        }
    };
    await tryEach(world.vera, 'permission-denied');

    await world.write(`tasks/${taskId}/comments/first`, { body: 'On it' });
    await world.as(world.vera, 'recordSeen', { items: [{ itemType: 'task', itemId: taskId }] });
    await world.as(world.omar, 'deleteTask', { taskId });
    for (const below of ['tasks', `tasks/${taskId}/comments`, 'reach', `reach/task_${taskId}/receipts`]) {
        assert.deepEqual(await world.readAll(below), []);
    }
    await tryEach(world.omar, 'not-found');
});

test('ticks are exact when deliveries repeat, race and come in reverse, and malformed ones change nothing', async () => {
    const world = await createWorld();
    const { vera, omar } = world;
    const taskId = await addTask(world);
    const deliver = (after, id = taskId) => foldAction({ communityId: world.id, taskId: id, after, now: Date.now() });
    const actions = [
        { authorId: vera.id, subTaskId: 'gloves', done: true },
        { authorId: vera.id, subTaskId: 'bags', done: true },
        { authorId: omar.id, subTaskId: 'pickers', done: true },
        { authorId: omar.id, status: 'done' },
        { authorId: omar.id, subTaskId: 'bags', done: false },
    ].map((action, index) => ({ ...action, id: `a${index}`, createdAt: 1000 + index, sequence: 1 }));

    await Promise.all(actions.slice(-2).map((action) => deliver(action)));
    for (const action of [...actions].reverse()) await deliver(action);
    const task = await world.read(`tasks/${taskId}`);
    assert.equal(task.status, 'inProgress');
    assert.deepEqual(
        task.subTasks.map(({ doneBy }) => doneBy),
        [vera.id, omar.id, null],
    );

    const malformed = [null, { id: 'empty' }, { ...actions[1], createdAt: 9000, done: 'yes' }];
    for (const action of [...actions, ...malformed]) await deliver(action);
    await deliver(actions[0], 'deleted');
    assert.deepEqual(await world.readAll('tasks'), [task]);
});

test('someone who leaves is taken off their tasks, and the creator hears of one that has nobody', async () => {
    const world = await createWorld();
    const { vera, wen, omar } = world;
    const alone = await addTask(world, { title: 'Alone' });
    const shared = await addTask(world, { title: 'Shared', assigneeIds: [vera.id, wen.id] });
    const deliver = ({ id }) => unassignDeparted({ communityId: world.id, userId: id, now: Date.now() });
    await world.as(world.ada, 'removeMember', { userId: vera.id });
    for (const person of [vera, vera, wen]) await deliver(person);

    assert.deepEqual((await world.read(`tasks/${alone}`)).readers, [omar.id]);
    assert.deepEqual((await world.read(`tasks/${shared}`)).assigneeIds, [wen.id]);
    assert.deepEqual(await titlesFor(world, omar), ['Needs someone: Alone']);
});
