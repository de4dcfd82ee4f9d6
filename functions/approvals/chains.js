import * as v from 'valibot';
import { memberAction } from '../core/action.js';
import { db, readAll } from '../core/store.js';
import { CHAIN_LIMITS, chainSchema, stepsFor } from '../domain/approvalChains.js';
import { id } from '../domain/fields.js';
import { invalid, notFound, Refusal } from '../domain/refusal.js';
import { fold } from '../domain/words.js';
import { readActiveMembers } from '../members/membership.js';
import { chainsOf } from './refs.js';

const saveChain = (communityId, { templateId, name, approverIds, isNew }) =>
    db.runTransaction(async (transaction) => {
        const chains = await readAll(chainsOf(communityId).select('name'), transaction);
        const others = chains.filter((chain) => chain.id !== templateId);
        if (!isNew && others.length === chains.length) throw notFound('approval chain');
        if (others.length >= CHAIN_LIMITS.chains) {
            throw new Refusal(`A community can have at most ${CHAIN_LIMITS.chains} approval chains.`);
        }
        if (others.some((chain) => fold(chain.name) === fold(name))) {
            throw invalid('name', 'Another chain has this name.');
        }
        if ((await readActiveMembers(communityId, approverIds, transaction)).length < approverIds.length) {
            throw invalid('approverIds', 'Take out the approver who is no longer a member.');
        }
        transaction.set(chainsOf(communityId).doc(templateId), { name, steps: stepsFor(approverIds) });
        return { templateId };
    });

export const createApprovalChain = memberAction(
    { input: chainSchema, role: 'admin', creates: true },
    ({ community, input, newId }) => saveChain(community.id, { ...input, templateId: newId, isNew: true }),
);

export const editApprovalChain = memberAction(
    { input: v.object({ templateId: id, ...chainSchema.entries }), role: 'admin' },
    ({ community, input }) => saveChain(community.id, input),
);

export const deleteApprovalChain = memberAction(
    { input: v.object({ templateId: id }), role: 'admin' },
    async ({ community, input }) => {
        await chainsOf(community.id).doc(input.templateId).delete();
    },
);
