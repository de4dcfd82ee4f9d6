import { useEffect, useState } from 'react';
import { isClosed, resultsOf } from '../functions/domain/polls';
import { excerpt } from '../functions/domain/words';
import { ask } from './ask';
import { useMembership } from './membership';
import { isUnpublished } from './posts';
import { inCommunity, myId } from './session';
import { enqueue } from './sync/outbox';
import { useLive } from './sync/useLive';
import { SERVER_TIME } from './sync/values';

const RETRY_DELAY = 3000;

const votePath = (postId) => inCommunity('posts', postId, 'votes', myId());

/** A device whose clock runs ahead asks before the poll has closed on the server, so a refusal is tried again. */
function useTally(postId) {
    const tally = useLive(postId && { path: inCommunity('posts', postId, 'results', 'tally') });
    useEffect(() => {
        if (tally.problem !== 'denied') return undefined;
        const timer = setTimeout(tally.retry, RETRY_DELAY);
        return () => clearTimeout(timer);
    }, [tally]);
    return tally;
}

/**
 * A post's poll as I may see it: my `vote` (null for none, undefined until known), whether the results are
 * `revealed` to me, and those `results` as a live source.
 */
export function usePoll(post, now) {
    const { me } = useMembership();
    const vote = useLive({ path: votePath(post.id) }).data;
    // The rules open the results once a vote of mine has landed, and they stay open while I change it.
    const [hasLanded, setHasLanded] = useState(false);
    if (vote && !vote.sending && !hasLanded) setHasLanded(true);

    const revealed = hasLanded || post.authorId === me.id || isClosed(post.poll, now);
    const tally = useTally(revealed && !isUnpublished(post) && post.id);
    const data =
        tally.data === undefined ? undefined : resultsOf(post.poll, tally.data, vote && [me.number, vote.optionIds]);
    return { vote, revealed, results: { ...tally, data } };
}

export const castVote = (post, optionIds) =>
    enqueue({
        label: `Your vote on “${excerpt(post.poll.question, 60)}”`,
        ifRefused: 'The poll had closed, or is no longer open to you.',
        write: { mode: 'set', path: votePath(post.id), data: { userId: myId(), optionIds, votedAt: SERVER_TIME } },
    });

export const closePoll = (postId) => ask('closePoll', { postId });
