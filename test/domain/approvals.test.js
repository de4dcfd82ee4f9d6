import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { approverIdsOf, chainSchema, stepsFor } from '../../functions/domain/approvalChains.js';
import * as rules from '../../functions/domain/approvals.js';
import { check } from '../../functions/domain/fields.js';

const PEOPLE = ['ana', 'ben', 'cleo', 'dev'];
const ADMIN = { id: 'ana', role: 'admin' };
const everyone = () => true;

const requestBy = (requesterId, approverIds) =>
    rules.routed(rules.submitted({ requesterId, chain: { steps: stepsFor(approverIds) }, now: 0 }), everyone);

function afterAttempt(request, { kind, userId, position }) {
    if (kind === 'withdraw') return rules.withdrawalObjection(request, userId) ? request : rules.withdrawn(request, 1);
    if (kind === 'reassign') {
        const objection =
            rules.reassignmentObjection(request, ADMIN, position) ??
            rules.successorObjection(request, position, userId);
        return objection ? request : rules.reassigned(request, { position, toId: userId });
    }
    if (rules.decisionObjection(request, userId)) return request;
    return rules.decided(request, { approverId: userId, decision: kind });
}

test('whatever is tried, steps are decided in order, each by another person, and never by the requester', () => {
    const person = fc.constantFrom(...PEOPLE);
    const attempt = fc.record({
        kind: fc.constantFrom('approve', 'approve', 'approve', 'reassign', 'reject', 'withdraw'),
        userId: person,
        position: fc.integer({ min: 0, max: 4 }),
    });
    const chain = fc.shuffledSubarray(PEOPLE, { minLength: 1, maxLength: 3 });
    fc.assert(
        fc.property(person, chain, fc.array(attempt, { minLength: 30 }), (requesterId, approverIds, attempts) => {
            const request = attempts.reduce(
                (before, next) => rules.routed(afterAttempt(before, next), everyone),
                requestBy(requesterId, approverIds),
            );
            const deciders = request.decisions.map(({ approverId }) => approverId);
            const approvals = request.decisions.filter(({ decision }) => decision === 'approve');
            assert.deepEqual(deciders, approverIdsOf(request).slice(0, deciders.length));
            assert.equal(new Set([requesterId, ...deciders]).size, deciders.length + 1);
            assert.equal(request.status === 'approved', approvals.length === approverIds.length);
            assert.equal(request.status === 'pending', request.waitingFor !== null);
        }),
    );
});

test('an approver who left and came back decides only once an admin gives them the step again', () => {
    const deserted = rules.routed(requestBy('dev', ['ben']), (userId) => userId !== 'ben');
    const request = rules.routed(deserted, everyone);
    assert.equal(request.waitingFor, rules.AN_ADMIN);
    assert.equal(rules.successorObjection(request, 1, 'ben'), null);
    assert.equal(rules.routed(rules.reassigned(request, { position: 1, toId: 'ben' }), everyone).waitingFor, 'ben');
});

test('a chain has one to ten different approvers', () => {
    const errorFor = (approverIds) => check(chainSchema, { name: 'Expenses', approverIds }).errors?.approverIds;
    assert.match(errorFor([]), /at least one/);
    assert.match(errorFor(['ana', 'ana']), /different person/);
    assert.match(errorFor([...'abcdefghijk']), /at most 10/);
    assert.equal(errorFor([...'abcdefghij']), undefined);
});
