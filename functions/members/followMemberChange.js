import { flagStepsOfDeparted } from '../approvals/departure.js';
import { runEach } from '../core/runEach.js';
import { vacateHeadships } from '../structure/departure.js';
import { unassignDeparted } from '../tasks/departure.js';

/** What each feature does once someone has left a community. Each gets `{ communityId, userId, now }`. */
const ON_DEPARTURE = [flagStepsOfDeparted, vacateHeadships, unassignDeparted];

export async function followMemberChange({ communityId, userId, before, after, now }) {
    if (before?.status !== 'active' || after?.status !== 'removed') return;
    await runEach(ON_DEPARTURE, (react) => react({ communityId, userId, now }));
}
