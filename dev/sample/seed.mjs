import { db } from '../../functions/core/store.js';
import { seedAlbums } from './albums.mjs';
import { seedApprovals } from './approvals.mjs';
import { seedChat } from './chat.mjs';
import { seedEvents } from './events.mjs';
import { seedMembers } from './members.mjs';
import { seedPosts } from './posts.mjs';
import { seedReach } from './reach.mjs';
import { seedStructure } from './structure.mjs';
import { seedTasks } from './tasks.mjs';

/** Each gets `{ communityId, timeZone, people, groups, as, now }`. */
const FEATURES = [seedEvents, seedPosts, seedTasks, seedChat, seedAlbums, seedApprovals, seedStructure, seedReach];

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
