import { runEach } from '../core/runEach.js';

/** What each feature does once someone has left a community. Each gets `{ communityId, userId, now }`. */
const ON_DEPARTURE = [];

export async function followMemberChange({ communityId, userId, before, after, now }) {
    if (before?.status !== 'active' || after?.status !== 'removed') return;
    await runEach(ON_DEPARTURE, (react) => react({ communityId, userId, now }));
}
