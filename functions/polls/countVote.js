import { inRounds } from '../core/inRounds.js';
import { db, readEach } from '../core/store.js';
import { tallyOf } from '../domain/polls.js';
import { memberRef } from '../members/membership.js';
import { postRef } from '../posts/refs.js';

/**
 * The ledger, which no client can read, holds the ballot that was counted for each voter. Their stored vote replaces
 * it and the tally is derived from the whole, so neither the number nor the order of deliveries matters.
 */
async function recount(postPath, userIds) {
    const ref = db.doc(postPath);
    const [ledgerRef, tallyRef] = ['ledger', 'tally'].map((name) => ref.collection('results').doc(name));
    const voteRefs = userIds.map((userId) => ref.collection('votes').doc(userId));
    const members = await readEach(userIds.map((userId) => memberRef(ref.parent.parent.id, userId)));

    await db.runTransaction(async (transaction) => {
        const [post, ledger, ...votes] = await readEach([ref, ledgerRef, ...voteRefs], transaction);
        if (!Array.isArray(post?.poll?.options)) return;

        const counted = ledger?.ballots ?? '{}';
        const ballots = JSON.parse(counted);
        userIds.forEach((userId, index) => {
            const optionIds = votes[index]?.optionIds;
            if (members[index] && Array.isArray(optionIds)) ballots[userId] = [members[index].number, optionIds];
            else delete ballots[userId];
        });
        const recounted = JSON.stringify(ballots);
        if (recounted === counted) return;
        transaction.set(ledgerRef, { ballots: recounted });
        transaction.set(tallyRef, tallyOf(post.poll, Object.values(ballots)));
    });
}

const recountInRounds = inRounds(recount);

export const countVote = ({ communityId, postId, userId }) =>
    recountInRounds(postRef(communityId, postId).path, userId);
