import { AN_ADMIN } from '../../functions/domain/approvals';

/** How a request or one of its steps stands, as the props of a `Tag`. */
export const STANDINGS = {
    yourTurn: { label: 'Your turn', icon: 'hand-right-outline', tone: 'accent' },
    pending: { label: 'Pending', icon: 'hourglass-outline', tone: 'warn' },
    vacant: { label: 'Needs approver', icon: 'swap-horizontal', tone: 'plum' },
    approved: { label: 'Approved', icon: 'checkmark', tone: 'good' },
    rejected: { label: 'Rejected', icon: 'close', tone: 'bad' },
    withdrawn: { label: 'Withdrawn', icon: 'arrow-undo-outline', tone: 'soft' },
    later: { label: 'Comes later', tone: 'soft' },
    unneeded: { label: 'Not needed', tone: 'soft' },
};

export const VACANCY_REASONS = {
    requester: 'Nobody decides their own request, so an admin gives this step to someone else.',
    left: 'They left the community, so an admin gives this step to someone else.',
};

export function standingOf({ status, waitingFor }, me) {
    if (waitingFor === me.id) return STANDINGS.yourTurn;
    return waitingFor === AN_ADMIN ? STANDINGS.vacant : STANDINGS[status];
}

export function stepStandingOf(request, { position, vacancy }, me) {
    const { status, currentStep } = request;
    if (position < currentStep) return STANDINGS.approved;
    if (position === currentStep && status !== 'withdrawn') return standingOf(request, me);
    if (status !== 'pending') return STANDINGS.unneeded;
    return vacancy ? STANDINGS.vacant : STANDINGS.later;
}

export const progressOf = ({ currentStep, steps }) => `Step ${currentStep} of ${steps.length}`;
