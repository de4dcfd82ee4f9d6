import assert from 'node:assert/strict';
import { test } from 'node:test';
import { flagStepsOfDeparted } from '../../functions/approvals/departure.js';
import { approverIdsOf, CHAIN_LIMITS } from '../../functions/domain/approvalChains.js';
import { AN_ADMIN } from '../../functions/domain/approvals.js';
import { addChain, addRequest, requestFor } from '../support/approvals.js';
import { createWorld } from '../support/world.js';

/** Vera asks; Omar decides first, then Wen. */
async function twoSteps() {
    const world = await createWorld();
    const templateId = await addChain(world, [world.omar, world.wen]);
    const titlesFor = async (person) => (await world.inboxOf(person)).map(({ title }) => title);
    async function remove({ id }) {
        await world.as(world.ada, 'removeMember', { userId: id });
        // Triggers may be delivered twice.
        for (let delivery = 0; delivery < 2; delivery++)
            await flagStepsOfDeparted({ communityId: world.id, userId: id });
    }
    return { ...world, world, templateId, titlesFor, remove, request: await addRequest(world, world.vera, templateId) };
}

test('steps run in order, each approver is told in turn, and the last approval approves', async () => {
    const { request, omar, wen, vera, titlesFor } = await twoSteps();
    assert.deepEqual(await titlesFor(omar), ['Vera Novak needs your approval']);
    assert.deepEqual(await titlesFor(wen), []);
    await request.approve(omar, ' Fine ');
    assert.deepEqual(await titlesFor(wen), ['Vera Novak needs your approval']);
    await request.approve(wen);

    const { status, waitingFor, decisions } = await request.read();
    assert.deepEqual({ status, waitingFor }, { status: 'approved', waitingFor: null });
    assert.deepEqual(
        decisions.map(({ decidedAt, ...decision }) => decision),
        [
            { step: 1, approverId: omar.id, decision: 'approve', comment: 'Fine' },
            { step: 2, approverId: wen.id, decision: 'approve', comment: '' },
        ],
    );
    assert.deepEqual(await titlesFor(vera), ['“New gloves” passed step 1 of 2', '“New gloves” was approved']);
});

test('a rejection needs a comment, and ends the request', async () => {
    const { request, omar, wen, vera, inboxOf } = await twoSteps();
    await assert.rejects(request.reject(omar, '  '), { field: 'comment' });
    await request.reject(omar, 'We have plenty');
    await assert.rejects(request.approve(wen), /already been rejected/);
    await assert.rejects(request.withdraw(vera), /already been rejected/);
    assert.deepEqual(await inboxOf(wen), []);
    assert.equal((await inboxOf(vera))[0].body, 'Omar Haddad: We have plenty');
});

test('nobody acts out of turn, or twice', async () => {
    const { request, ada, omar, wen, vera, viktor } = await twoSteps();
    await assert.rejects(request.approve(wen), /not your turn/);
    await assert.rejects(request.approve(ada), /not your turn/);
    await assert.rejects(request.approve(vera), /their own request/);
    await assert.rejects(request.approve(viktor), { code: 'permission-denied' });
    await Promise.allSettled([request.approve(omar), request.approve(omar)]);
    await assert.rejects(request.reject(omar, 'On second thought'), /already decided/);
    const { currentStep, decisions } = await request.read();
    assert.deepEqual([currentStep, decisions.length], [2, 1]);
});

test('only the requester withdraws, and the approver who was waiting is told', async () => {
    const { request, ada, omar, vera, titlesFor } = await twoSteps();
    await assert.rejects(request.withdraw(ada), /Only the person who asked/);
    await request.withdraw(vera);
    await assert.rejects(request.approve(omar), /already been withdrawn/);
    await assert.rejects(request.reassign(ada, 1, ada), /already been withdrawn/);
    assert.equal((await titlesFor(omar)).at(-1), '“New gloves” was withdrawn');
});

test('approve and withdraw at the same moment leave one outcome', async () => {
    const { request, omar, wen, vera } = await twoSteps();
    await request.approve(omar);
    const [approval, withdrawal] = await Promise.allSettled([request.approve(wen), request.withdraw(vera)]);
    assert.notEqual(approval.status, withdrawal.status);
    const { status, decisions } = await request.read();
    assert.deepEqual([status, decisions.length], approval.status === 'fulfilled' ? ['approved', 2] : ['withdrawn', 1]);
});

test('editing or deleting a chain changes no request under way', async () => {
    const { world, request, templateId, as, ada, omar, vera, viktor } = await twoSteps();
    const before = await request.read();
    await as(ada, 'editApprovalChain', { templateId, name: 'Spending', approverIds: [viktor.id] });
    const later = await addRequest(world, vera, templateId);
    assert.deepEqual(approverIdsOf(await later.read()), [viktor.id]);
    await as(ada, 'deleteApprovalChain', { templateId });
    assert.deepEqual(await request.read(), before);
    await request.approve(omar);
    await assert.rejects(addRequest(world, vera, templateId), { field: 'templateId' });
});

test('a step that falls to the requester waits until an admin reassigns it, on the record', async () => {
    const { world, templateId, ada, omar, wen, viktor, titlesFor } = await twoSteps();
    const request = await addRequest(world, omar, templateId);
    assert.equal((await request.read()).waitingFor, AN_ADMIN);
    assert.deepEqual(await titlesFor(ada), ['A request needs a new approver']);
    await assert.rejects(request.approve(omar), /their own request/);
    await assert.rejects(request.reassign(omar, 1, viktor), /Only admins/);
    await assert.rejects(request.reassign(ada, 1, omar), /their own request/);
    await assert.rejects(request.reassign(ada, 1, wen), /already has a step/);
    await assert.rejects(request.reassign(ada, 1, { id: 'nobody' }), /no longer a member/);
    await assert.rejects(request.reassign(ada, 3, viktor), /no longer open/);

    await request.reassign(ada, 1, viktor);
    const [{ reassignedAt, ...record }] = (await request.read()).reassignments;
    assert.deepEqual(record, { step: 1, fromId: omar.id, toId: viktor.id, adminId: ada.id });
    assert.deepEqual(await titlesFor(viktor), ['Omar Haddad needs your approval']);
    assert.equal((await titlesFor(omar)).at(-1), '“New gloves” has a new approver');
    await request.approve(viktor);
    await assert.rejects(request.reassign(ada, 1, ada), /no longer open/);
});

test('an admin fills a vacancy in their own request, but replaces none of its approvers', async () => {
    const world = await createWorld();
    const { ada, omar, wen, viktor } = world;
    const request = await addRequest(world, ada, await addChain(world, [omar, ada]));
    await assert.rejects(request.reassign(ada, 1, viktor), /Only another admin/);
    await request.reassign(ada, 2, wen);
    assert.deepEqual((await request.read()).readers, [ada.id, omar.id, wen.id]);
});

test('when an approver leaves, admins hear of it once, and again when the request reaches that step', async () => {
    const { request, ada, omar, wen, viktor, titlesFor, remove } = await twoSteps();
    await remove(wen);
    assert.deepEqual((await titlesFor(ada)).sort(), [
        'A request needs a new approver',
        'An approval chain needs a new approver',
    ]);
    await request.approve(omar);
    assert.equal((await request.read()).waitingFor, AN_ADMIN);
    assert.equal((await titlesFor(ada)).length, 3);
    assert.deepEqual(await titlesFor(wen), []);
    await request.reassign(ada, 2, viktor);
    assert.equal((await request.read()).readers.includes(wen.id), false);
});

test('a request outlives its requester’s membership, and they are told nothing more', async () => {
    const { request, omar, wen, vera, titlesFor, remove } = await twoSteps();
    await remove(vera);
    await request.approve(omar);
    assert.deepEqual(await titlesFor(wen), ['A former member needs your approval']);
    assert.deepEqual(await titlesFor(vera), []);
});

test('a request is checked, and made once however often it is sent', async () => {
    const { as, vera, templateId, read, readAll } = await twoSteps();
    const submit = (fields) => as(vera, 'submitApproval', requestFor(templateId, fields));
    const quote = { storageKey: 'key', name: 'Quote.pdf', mimeType: 'application/pdf' };
    await assert.rejects(submit({ title: ' ' }), { field: 'title' });
    await assert.rejects(submit({ details: 'x'.repeat(5001) }), /at most 5,000/);
    await assert.rejects(submit({ attachments: [{ ...quote, mimeType: 'text/html' }] }), /photos or PDFs/);
    await assert.rejects(submit({ attachments: Array(11).fill(quote) }), /at most 10/);

    const sent = { requestId: 'once', attachments: [quote], status: 'approved' };
    const { approvalId } = await submit(sent);
    assert.deepEqual(await submit(sent), { approvalId });
    assert.equal((await readAll('approvalRequests')).length, 2);
    const { status, attachments } = await read(`approvalRequests/${approvalId}`);
    assert.deepEqual({ status, attachments }, { status: 'pending', attachments: [quote] });
});

test('only admins keep chains, each with its own name and with members as approvers', async () => {
    const { as, ada, omar, templateId, write } = await twoSteps();
    const chain = { templateId, name: 'Travel', approverIds: [omar.id] };
    for (const action of ['createApprovalChain', 'editApprovalChain', 'deleteApprovalChain']) {
        await assert.rejects(as(omar, action, chain), /Only admins/);
    }
    const create = (fields) => as(ada, 'createApprovalChain', { ...chain, ...fields });
    await assert.rejects(create({ name: 'EXPENSES' }), { field: 'name' });
    await assert.rejects(create({ approverIds: ['nobody'] }), { field: 'approverIds' });
    await assert.rejects(as(ada, 'editApprovalChain', { ...chain, templateId: 'gone' }), { code: 'not-found' });
    for (let count = 1; count < CHAIN_LIMITS.chains; count++) await write(`approvalTemplates/${count}`, { name: 'x' });
    await assert.rejects(create(), /at most 50/);
});
