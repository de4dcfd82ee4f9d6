import { difference } from 'es-toolkit';
import { flagStepsOfDeparted } from '../approvals/departure.js';
import { runEach } from '../core/runEach.js';
import { freeLostPlaces } from '../events/places.js';
import { vacateHeadships } from '../structure/departure.js';
import { unassignDeparted } from '../tasks/departure.js';

/** What each feature does once someone has left a community. */
const ON_DEPARTURE = [freeLostPlaces, flagStepsOfDeparted, vacateHeadships, unassignDeparted];

export async function followMemberChange({ communityId, userId, before, after, now }) {
    if (before?.status !== 'active' || !after) return;
    const lostKeys = difference(before.keys, after.keys);
    if (lostKeys.length === 0) return;
    const reactions = after.status === 'active' ? [freeLostPlaces] : ON_DEPARTURE;
    await runEach(reactions, (react) => react({ communityId, userId, number: before.number, lostKeys, now }));
}
