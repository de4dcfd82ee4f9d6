import { CHAIN_LIMITS } from '../functions/domain/approvalChains';
import { AN_ADMIN } from '../functions/domain/approvals';
import { ask } from './ask';
import { useMembership } from './membership';
import { inCommunity } from './session';
import { useLive } from './sync/useLive';
import { usePages } from './sync/usePages';

const PAGE_SIZE = 20;
// One more than a badge can show.
const WAITING_PAGE_SIZE = 100;

/** Requests that I may read and that pass `filters`, newest first. */
function useRequestsWhere(filters, limit) {
    const { me, isAdmin } = useMembership();
    return usePages({
        path: inCommunity('approvalRequests'),
        where: isAdmin ? filters : [['readers', 'array-contains', me.id], ...filters],
        orderBy: [['createdAt', 'desc']],
        limit,
    });
}

export const useRequests = ({ requesterId }) =>
    useRequestsWhere(requesterId ? [['requesterId', '==', requesterId]] : [], PAGE_SIZE);

/** My inbox: what is mine to decide and, for an admin, what is stuck until a step is reassigned. */
export function useWaitingRequests() {
    const { me, isAdmin } = useMembership();
    return useRequestsWhere([['waitingFor', 'in', isAdmin ? [me.id, AN_ADMIN] : [me.id]]], WAITING_PAGE_SIZE);
}

export const useApprovalsBadge = () => useWaitingRequests().data?.length ?? 0;

export const useRequest = (approvalId) => useLive(approvalId && { path: inCommunity('approvalRequests', approvalId) });

export const submitApproval = (input) => ask('submitApproval', input);

export const decideApproval = (input) => ask('decideApproval', input);

export const withdrawApproval = (approvalId) => ask('withdrawApproval', { approvalId });

export const reassignApproval = (approvalId, position, toId) => ask('reassignApproval', { approvalId, position, toId });

export const useChains = () =>
    useLive({ path: inCommunity('approvalTemplates'), orderBy: [['name', 'asc']], limit: CHAIN_LIMITS.chains });

export const createChain = (input) => ask('createApprovalChain', input);

export const editChain = (templateId, input) => ask('editApprovalChain', { ...input, templateId });

export const deleteChain = (templateId) => ask('deleteApprovalChain', { templateId });
