import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRulesWorld, ORGANIZERS, reading } from '../support/rules.js';
import { addTask } from '../support/tasks.js';

const world = await createRulesWorld();
const taskId = await addTask(world);
await world.as(world.vera, 'recordSeen', { items: [{ itemType: 'task', itemId: taskId }] });

const reach = world.path(`reach/task_${taskId}`);

for (const [thing, path] of Object.entries({
    'an item’s reach': reach,
    'a receipt': `${reach}/receipts/${world.vera.id}`,
})) {
    test(`organizers read ${thing}, and only the server writes it`, async () => {
        assert.deepEqual(await world.whoCan(reading(path)), ORGANIZERS);
        await world.assertServerOnly(path);
    });
}
