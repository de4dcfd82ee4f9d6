import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { serverTimestamp } from 'firebase/firestore';
import {
    createRulesWorld,
    deleting,
    listing,
    MEMBERS,
    ORGANIZERS,
    reading,
    setting,
    updating,
} from '../support/rules.js';
import { addTask, taskInput } from '../support/tasks.js';

const world = await createRulesWorld();
const { whoCan, can, assertServerOnly, path, vera, wen, crew } = world;

const pathOfNew = async (changes) => path(`tasks/${await addTask(world, changes)}`);
const assigned = await pathOfNew();
const ofCrew = await pathOfNew({ assigneeIds: [], groupId: crew });
const ofEveryone = await pathOfNew({ assigneeIds: [], everyone: true });

const TICK = { subTaskId: 'gloves', done: true };
const OWNER_AND_ORGANIZERS = ['owner', ...ORGANIZERS];

const acting = (task, fields, actionId) => (client, person) =>
    setting(`${task}/actions/${actionId ?? randomUUID()}`, {
        authorId: person.id,
        sequence: 1,
        createdAt: serverTimestamp(),
        ...fields,
    })(client);

test('a task is read by its assignees, its group and organizers, and by everyone only by choice', async () => {
    assert.deepEqual(await whoCan(reading(assigned)), OWNER_AND_ORGANIZERS);
    assert.deepEqual(await whoCan(reading(ofCrew)), OWNER_AND_ORGANIZERS);
    assert.deepEqual(await whoCan(reading(ofEveryone)), MEMBERS);
});

test('a volunteer lists their own tasks and their groups’, and only organizers list all', async () => {
    const tasks = (...filters) => whoCan(listing(path('tasks'), ...filters));
    assert.deepEqual(await tasks(['assigneeIds', 'array-contains', vera.id]), OWNER_AND_ORGANIZERS);
    assert.deepEqual(await tasks(['readers', 'array-contains-any', [crew]]), OWNER_AND_ORGANIZERS);
    assert.deepEqual(await tasks(), ORGANIZERS);
});

test('only the server writes a task', () => assertServerOnly(assigned, { status: 'done' }));

test('assignees, the creator and organizers tick and set the status; those who merely see a task do not', async () => {
    for (const action of [TICK, { status: 'done' }]) {
        assert.deepEqual(await whoCan(acting(assigned, action)), OWNER_AND_ORGANIZERS);
        assert.deepEqual(await whoCan(acting(ofEveryone, action)), ORGANIZERS);
    }
    await world.permit('createTasks', 'volunteer');
    const { taskId } = await world.as(wen, 'createTask', taskInput(world));
    assert.equal(await can('volunteer', acting(path(`tasks/${taskId}`), TICK)), true);
    assert.equal(await can('owner', acting(path('tasks/deleted'), TICK)), false);
});

test('an action bears its author’s own name, the server’s time and nothing unknown', async () => {
    for (const fields of [
        { ...TICK, authorId: wen.id },
        { ...TICK, createdAt: new Date(2100, 0) },
        { ...TICK, done: 'yes' },
        { ...TICK, sequence: 'last' },
        { ...TICK, role: 'admin' },
        { ...TICK, status: 'done' },
        { status: 'archived' },
    ]) {
        assert.equal(await can('owner', acting(assigned, fields)), false, JSON.stringify(fields));
    }
});

test('an action is read by its author alone, and never changes', async () => {
    const action = `${assigned}/actions/first`;
    assert.equal(await can('owner', acting(assigned, TICK, 'first')), true);
    assert.deepEqual(await whoCan(listing(`${assigned}/actions`, ['authorId', '==', vera.id])), ['owner']);
    assert.deepEqual(await whoCan(updating(action, { done: false })), []);
    assert.deepEqual(await whoCan(deleting(action)), []);
});
