import { excerpt } from '../domain/words.js';

// A notice holds the name and words of nobody but its `actorId` and its reader, so that deleting an account finds it.
const about = (request, cause, wording) => ({
    kind: 'approvals',
    cause: ['approval', request.id, ...cause],
    path: `approvals/${request.id}`,
    ...wording,
});

const quoted = (request) => `“${excerpt(request.title, 60)}”`;

export const turnNotice = (request, requester) =>
    about(request, ['turn', request.currentStep, request.reassignments.length], {
        actorId: request.requesterId,
        title: `${requester?.name ?? 'A former member'} needs your approval`,
        body: excerpt(request.title),
    });

export function decisionNotice(request, approver) {
    const { step, comment } = request.decisions.at(-1);
    const outcome =
        request.status === 'pending' ? `passed step ${step} of ${request.steps.length}` : `was ${request.status}`;
    return about(request, ['decision', step], {
        actorId: approver.id,
        title: `${quoted(request)} ${outcome}`,
        body: comment ? `${approver.name}: ${excerpt(comment)}` : `${approver.name} approved it.`,
    });
}

export const withdrawalNotice = (request, requester) =>
    about(request, ['withdrawal'], {
        actorId: requester.id,
        title: `${quoted(request)} was withdrawn`,
        body: `${requester.name} no longer needs your approval.`,
    });

export const reassignmentNotice = (request, admin) =>
    about(request, ['reassignment', request.reassignments.length], {
        actorId: admin.id,
        title: `${quoted(request)} has a new approver`,
        body: `${admin.name} reassigned step ${request.reassignments.at(-1).step}.`,
    });

const VACANCIES = { requester: 'is the person who asked', left: 'has left the community' };

/** Admins hear of a vacancy when it arises, and once more if the request comes to wait on it. */
export const vacancyNotice = (request, { position, approverUserId, vacancy }) =>
    about(request, ['vacancy', position, approverUserId, position === request.currentStep], {
        title: 'A request needs a new approver',
        body: `The approver of step ${position} in ${request.templateName} ${VACANCIES[vacancy]}.`,
    });

export const brokenChainNotice = (chain, userId) => ({
    kind: 'approvals',
    cause: ['chain', chain.id, userId],
    path: 'settings?tab=chains',
    title: 'An approval chain needs a new approver',
    body: `An approver in ${chain.name} ${VACANCIES.left}.`,
});
