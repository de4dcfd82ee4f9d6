import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addChain, addRequest } from '../support/approvals.js';
import { createRulesWorld, listing, MEMBERS, reading } from '../support/rules.js';

const world = await createRulesWorld();
const { whoCan, assertServerOnly, path, vera, wen, viktor } = world;
const templateId = await addChain(world, [viktor, wen]);
const request = await addRequest(world, vera, templateId);
const requests = path('approvalRequests');

test('members read approval chains, and only the server writes them', async () => {
    assert.deepEqual(await whoCan(listing(path('approvalTemplates'))), MEMBERS);
    await assertServerOnly(path(`approvalTemplates/${templateId}`), { steps: [] });
});

test('a request is read by its requester, its approvers and admins, and by no other organizer', async () => {
    assert.deepEqual(await whoCan(reading(`${requests}/${request.id}`)), ['volunteer', 'owner', 'admin']);
});

test('a removed approver reads the request no longer', async () => {
    await world.write('approvalRequests/old', { readers: [world.removed.id] });
    assert.deepEqual(await whoCan(reading(`${requests}/old`)), ['admin']);
});

test('members list the requests that name them, and only admins list all', async () => {
    const naming = ({ id }) => listing(requests, ['readers', 'array-contains', id]);
    assert.deepEqual(await whoCan((client, person) => naming(person)(client)), MEMBERS);
    assert.deepEqual(await whoCan(naming(vera)), ['owner', 'admin']);
    assert.deepEqual(await whoCan(listing(requests)), ['admin']);
});

test('nobody writes a status, a decision or any other field of a request', async () => {
    for (const fields of [{ status: 'approved' }, { decisions: [] }, { plan: 'pro' }]) {
        await assertServerOnly(`${requests}/${request.id}`, fields);
    }
});
