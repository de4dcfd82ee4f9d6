import { db } from '../../functions/core/store.js';
import { seedMembers } from './members.mjs';

/** Each gets `{ communityId, timeZone, people, groups, as, now }`. */
const FEATURES = [];

/** Builds the sample community through the server's own actions and triggers, so that every count is true. */
export async function seedSample() {
    const now = Date.now();
    const sample = { ...(await seedMembers(now)), now };
    for (const seedFeature of FEATURES) await seedFeature(sample);
    return sample;
}

export async function seedIfEmpty() {
    if ((await db.collection('users').limit(1).get()).empty) await seedSample();
}
