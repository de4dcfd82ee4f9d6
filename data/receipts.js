import { chunk, uniqBy } from 'es-toolkit/array';
import { reachIdOf, RECEIPTS_PER_CALL } from '../functions/domain/reach';
import { personalStorage } from '../utils/deviceStorage';
import { useSession } from './session';
import { enqueue } from './sync/outbox';

const GATHERING_TIME = 250;
const REMEMBERED = 500;

let gathering = null;

/** The device remembers what it has reported, so that opening the same wall again costs no call. */
async function report({ userId, communityId, subjects }) {
    const storage = personalStorage(userId, 'receipts');
    const reported = (await storage.get(communityId)) ?? [];
    const fresh = uniqBy(subjects, reachIdOf).filter((subject) => !reported.includes(reachIdOf(subject)));
    if (fresh.length === 0 || useSession.getState().user?.id !== userId) return;
    for (const items of chunk(fresh, RECEIPTS_PER_CALL)) {
        await enqueue({ communityId, call: { action: 'recordSeen', input: { items } } });
    }
    await storage.set(communityId, [...reported, ...fresh.map(reachIdOf)].slice(-REMEMBERED));
}

/** Queues a receipt. Those that arise together, as a screenful of posts does, go in one call. */
export function queueReceipt(userId, communityId, subject) {
    if (gathering?.communityId !== communityId) {
        const batch = { userId, communityId, subjects: [] };
        gathering = batch;
        setTimeout(() => {
            if (gathering === batch) gathering = null;
            // On a full device nothing is remembered, so the next opening reports it again.
            report(batch).catch(() => {});
        }, GATHERING_TIME);
    }
    gathering.subjects.push(subject);
}
