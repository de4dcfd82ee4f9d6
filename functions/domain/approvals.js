import * as v from 'valibot';
import { approverIdsOf } from './approvalChains.js';
import { id, requiredText, text } from './fields.js';
import { LIMITS } from './limits.js';
import { roleObjection } from './permissions.js';

/** What a request is `waitingFor` while nobody can decide its current step. */
export const AN_ADMIN = 'admin';

const pixels = v.exactOptional(v.pipe(v.number(), v.integer(), v.minValue(1)));

const attachment = v.object({
    storageKey: requiredText(512),
    name: requiredText(LIMITS.title),
    mimeType: v.pipe(v.string(), v.regex(/^(image\/[\w+]{1,20}|application\/pdf)$/, 'Attach photos or PDFs.')),
    width: pixels,
    height: pixels,
});

export const requestSchema = v.object({
    title: requiredText(LIMITS.title, 'Say what you are asking for.'),
    details: text(LIMITS.longText),
    attachments: v.pipe(v.array(attachment), v.maxLength(LIMITS.photos, `Attach at most ${LIMITS.photos} files.`)),
    templateId: v.nonNullable(id, 'Choose an approval chain.'),
});

export const decisionSchema = v.pipe(
    v.object({ approvalId: id, decision: v.picklist(['approve', 'reject']), comment: text(LIMITS.message) }),
    v.forward(
        v.check(({ decision, comment }) => decision === 'approve' || comment !== '', 'Say why you are rejecting it.'),
        ['comment'],
    ),
);

export const stepAt = (request, position) => request.steps.find((step) => step.position === position);

/** The steps that are still to be decided. */
export const openSteps = (request) =>
    request.status === 'pending' ? request.steps.filter((step) => step.position >= request.currentStep) : [];

/** Why a step's approver cannot decide it: they are the 'requester', or have 'left'. Null if they can. */
export function vacancyOf({ approverUserId }, requesterId, isActive) {
    if (approverUserId === requesterId) return 'requester';
    return isActive(approverUserId) ? null : 'left';
}

/** The request with what follows from its steps. A vacancy lasts until it is reassigned, even if its person returns. */
export function routed(request, isActive) {
    const open = openSteps(request).map((step) => ({
        ...step,
        vacancy: step.vacancy ?? vacancyOf(step, request.requesterId, isActive),
    }));
    const [current] = open;
    return {
        ...request,
        steps: [...request.steps.slice(0, request.steps.length - open.length), ...open],
        waitingFor: current?.vacancy ? AN_ADMIN : (current?.approverUserId ?? null),
        readers: [...new Set([request.requesterId, ...approverIdsOf(request)])],
    };
}

export const submitted = ({ requesterId, chain, now, ...content }) => ({
    ...content,
    requesterId,
    templateId: chain.id,
    templateName: chain.name,
    steps: chain.steps,
    status: 'pending',
    currentStep: 1,
    decisions: [],
    reassignments: [],
    createdAt: now,
    closedAt: null,
});

export function decided(request, { approverId, decision, comment, now }) {
    const step = request.currentStep;
    const noted = {
        ...request,
        decisions: [...request.decisions, { step, approverId, decision, comment, decidedAt: now }],
    };
    if (decision === 'approve' && step < request.steps.length) return { ...noted, currentStep: step + 1 };
    return { ...noted, status: decision === 'approve' ? 'approved' : 'rejected', closedAt: now };
}

export const withdrawn = (request, now) => ({ ...request, status: 'withdrawn', closedAt: now });

export function reassigned(request, { position, toId, adminId, now }) {
    const step = stepAt(request, position);
    const record = { step: position, fromId: step.approverUserId, toId, adminId, reassignedAt: now };
    return {
        ...request,
        steps: request.steps.map((other) => (other === step ? { position, approverUserId: toId } : other)),
        reassignments: [...request.reassignments, record],
    };
}

const closedObjection = ({ status }) => (status === 'pending' ? null : `This request has already been ${status}.`);

export function decisionObjection(request, userId) {
    if (userId === request.requesterId) return 'Nobody decides their own request.';
    if (request.decisions.some(({ approverId }) => approverId === userId)) return 'You have already decided.';
    return closedObjection(request) ?? (request.waitingFor === userId ? null : 'It is not your turn to decide.');
}

export const withdrawalObjection = (request, userId) =>
    userId === request.requesterId ? closedObjection(request) : 'Only the person who asked can withdraw a request.';

export function reassignmentObjection(request, member, position) {
    const objection = roleObjection(member, 'admin', 'reassign a step') ?? closedObjection(request);
    if (objection) return objection;
    const step = stepAt(request, position);
    if (!openSteps(request).includes(step)) return 'This step is no longer open.';
    const picksOwnApprover = member.id === request.requesterId && !step.vacancy;
    return picksOwnApprover ? 'Only another admin can replace an approver of your own request.' : null;
}

/** Whether a person may take over a step. */
export function successorObjection(request, position, userId) {
    if (userId === request.requesterId) return 'Nobody decides their own request.';
    const own = request.steps.find((step) => step.approverUserId === userId);
    const isReturning = own?.position === position && own.vacancy;
    return own && !isReturning ? 'This person already has a step in this request.' : null;
}
