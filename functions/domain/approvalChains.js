import * as v from 'valibot';
import { bylineOf } from './directory.js';
import { id, requiredText } from './fields.js';

export const CHAIN_LIMITS = { chains: 50, name: 60, steps: 10 };

/** An approval template, which people call a chain. */
export const chainSchema = v.object({
    name: requiredText(CHAIN_LIMITS.name, 'Give the chain a name.'),
    approverIds: v.pipe(
        v.array(id),
        v.nonEmpty('Add at least one approver.'),
        v.maxLength(CHAIN_LIMITS.steps, `A chain can have at most ${CHAIN_LIMITS.steps} steps.`),
        v.check((list) => new Set(list).size === list.length, 'Each step needs a different person.'),
    ),
});

export const stepsFor = (approverIds) =>
    approverIds.map((approverUserId, index) => ({ position: index + 1, approverUserId }));

/** The approvers of a chain or of a request, in order. */
export const approverIdsOf = ({ steps }) => steps.map((step) => step.approverUserId);

export const routeOf = (chain, directory) => approverIdsOf(chain).map(directory.person).map(bylineOf).join(', then ');
