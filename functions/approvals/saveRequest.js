import { approverIdsOf } from '../domain/approvalChains.js';
import { openSteps, routed } from '../domain/approvals.js';
import { asDate } from '../domain/time.js';
import { readActiveMembers, readAdminIds } from '../members/membership.js';
import { announce } from '../notifications/announce.js';
import { turnNotice, vacancyNotice } from './notices.js';
import { requestsOf } from './refs.js';

const toStored = ({ id, ...request }) => ({
    ...request,
    decisions: request.decisions.map((entry) => ({ ...entry, decidedAt: asDate(entry.decidedAt) })),
    reassignments: request.reassignments.map((entry) => ({ ...entry, reassignedAt: asDate(entry.reassignedAt) })),
    createdAt: asDate(request.createdAt),
    closedAt: asDate(request.closedAt),
});

/**
 * The one way to write a request: works out whom it waits for now, and tells them. `news` is a further
 * `{ userId, notice }`. Someone who has left is told nothing. Reads, then writes.
 */
export async function saveRequest(transaction, communityId, changed, news) {
    const members = await readActiveMembers(communityId, [changed.requesterId, ...approverIdsOf(changed)], transaction);
    const activeMember = (userId) => members.find((member) => member.id === userId);
    const tell = (userIds, notice) => announce(transaction, userIds, { communityId, ...notice });
    const request = routed(changed, activeMember);

    transaction.set(requestsOf(communityId).doc(request.id), toStored(request));
    if (news && activeMember(news.userId)) tell([news.userId], news.notice);
    if (request.waitingFor !== changed.waitingFor && activeMember(request.waitingFor)) {
        tell([request.waitingFor], turnNotice(request, activeMember(request.requesterId)));
    }
    const vacant = openSteps(request).find((step) => step.vacancy);
    if (vacant) tell(await readAdminIds(communityId), vacancyNotice(request, vacant));
}
