import * as v from 'valibot';
import { memberAction } from '../core/action.js';
import { db, readEach, readExisting } from '../core/store.js';
import * as rules from '../domain/approvals.js';
import { id } from '../domain/fields.js';
import { isAdmin } from '../domain/permissions.js';
import { invalid, notAllowed, Refusal, refuseIf } from '../domain/refusal.js';
import { readActiveMembers } from '../members/membership.js';
import { decisionNotice, reassignmentNotice, withdrawalNotice } from './notices.js';
import { chainsOf, requestsOf } from './refs.js';
import { saveRequest } from './saveRequest.js';

/** Each change reads the request in its own transaction, so that two at the same moment leave one outcome. */
const actOnRequest = ({ community, member, input }, change) =>
    db.runTransaction(async (transaction) => {
        const request = await readExisting(requestsOf(community.id).doc(input.approvalId), 'request', transaction);
        if (!isAdmin(member) && !request.readers.includes(member.id)) {
            throw notAllowed('This request isn’t shared with you.');
        }
        await change(transaction, request);
    });

export const submitApproval = memberAction(
    { input: rules.requestSchema, creates: true },
    async ({ community, member, input, now, newId: approvalId }) => {
        const refs = [requestsOf(community.id).doc(approvalId), chainsOf(community.id).doc(input.templateId)];
        await db.runTransaction(async (transaction) => {
            const [sentBefore, chain] = await readEach(refs, transaction);
            if (sentBefore) return;
            if (!chain) throw invalid('templateId', 'This chain no longer exists. Choose another.');
            const request = rules.submitted({ ...input, id: approvalId, requesterId: member.id, chain, now });
            await saveRequest(transaction, community.id, request);
        });
        return { approvalId };
    },
);

export const decideApproval = memberAction({ input: rules.decisionSchema }, (call) =>
    actOnRequest(call, (transaction, request) => {
        const { community, member, input, now } = call;
        refuseIf(rules.decisionObjection(request, member.id));
        const changed = rules.decided(request, { ...input, approverId: member.id, now });
        const news = { userId: request.requesterId, notice: decisionNotice(changed, member) };
        return saveRequest(transaction, community.id, changed, news);
    }),
);

export const withdrawApproval = memberAction({ input: v.object({ approvalId: id }) }, (call) =>
    actOnRequest(call, (transaction, request) => {
        const { community, member, now } = call;
        refuseIf(rules.withdrawalObjection(request, member.id));
        const news = { userId: request.waitingFor, notice: withdrawalNotice(request, member) };
        return saveRequest(transaction, community.id, rules.withdrawn(request, now), news);
    }),
);

export const reassignApproval = memberAction(
    { input: v.object({ approvalId: id, position: v.number(), toId: id }) },
    (call) =>
        actOnRequest(call, async (transaction, request) => {
            const { community, member, input, now } = call;
            refuseIf(rules.reassignmentObjection(request, member, input.position));
            refuseIf(rules.successorObjection(request, input.position, input.toId));
            const [successor] = await readActiveMembers(community.id, [input.toId], transaction);
            if (!successor) throw new Refusal('This person is no longer a member.');
            const changed = rules.reassigned(request, { ...input, adminId: member.id, now });
            const news = { userId: request.requesterId, notice: reassignmentNotice(changed, member) };
            await saveRequest(transaction, community.id, changed, news);
        }),
);
