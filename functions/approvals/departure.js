import { runEach } from '../core/runEach.js';
import { db, read, readAll } from '../core/store.js';
import { approverIdsOf } from '../domain/approvalChains.js';
import { readAdminIds } from '../members/membership.js';
import { notify } from '../notifications/notify.js';
import { brokenChainNotice } from './notices.js';
import { chainsOf, requestsOf } from './refs.js';
import { saveRequest } from './saveRequest.js';

async function flagChains(communityId, userId) {
    const chains = (await readAll(chainsOf(communityId))).filter((chain) => approverIdsOf(chain).includes(userId));
    if (chains.length === 0) return;
    const adminIds = await readAdminIds(communityId);
    await runEach(chains, (chain) => notify(adminIds, { communityId, ...brokenChainNotice(chain, userId) }));
}

async function flagRequests(communityId, userId) {
    const theirs = requestsOf(communityId).where('readers', 'array-contains', userId).where('status', '==', 'pending');
    await runEach(await readAll(theirs.select()), ({ id }) =>
        db.runTransaction(async (transaction) => {
            const request = await read(requestsOf(communityId).doc(id), transaction);
            // Saving a request finds its vacancies.
            if (request) await saveRequest(transaction, communityId, request);
        }),
    );
}

/** Tells the admins of each request and chain that counted on someone who has left. */
export const flagStepsOfDeparted = ({ communityId, userId }) =>
    runEach([flagRequests, flagChains], (flag) => flag(communityId, userId));
