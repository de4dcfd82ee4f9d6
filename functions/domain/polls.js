import * as v from 'valibot';
import { instant, requiredText, text } from './fields.js';
import { LIMITS } from './limits.js';

export const POLL_OPTIONS = { min: 2, max: 10 };

const areDistinct = (labels) => new Set(labels.map((label) => label.toLowerCase())).size === labels.length;

/** `options` are labels, and an option's id is its place among them. */
export const pollSchema = (now) =>
    v.object({
        question: requiredText(LIMITS.title, 'Ask a question.'),
        options: v.pipe(
            v.array(text(LIMITS.title)),
            v.filterItems(Boolean),
            v.minLength(POLL_OPTIONS.min, `Give at least ${POLL_OPTIONS.min} options.`),
            v.maxLength(POLL_OPTIONS.max, `Give at most ${POLL_OPTIONS.max} options.`),
            v.check(areDistinct, 'Two options are the same.'),
        ),
        multiChoice: v.boolean(),
        anonymous: v.boolean(),
        closesAt: v.nullable(v.pipe(instant, v.gtValue(now, 'Choose a time that is still to come.'))),
    });

export const isClosed = (poll, now) => poll.closesAt !== null && poll.closesAt <= now;

export function closingObjection(member, post) {
    if (!post.poll) return 'This post has no poll.';
    return post.authorId === member.id ? null : 'Only its author can close a poll.';
}

/** A ballot is `[member number, option ids]`. */
const countBallots = (poll, ballots) => ({
    voters: ballots.length,
    counts: poll.options.map((_, optionId) => votersFor(optionId, ballots).length),
});

export const votersFor = (optionId, ballots) =>
    ballots.filter(([, optionIds]) => optionIds.includes(optionId)).map(([number]) => number);

/** What members may read of the ballots. As one string, thousands of them travel fast and cost one index entry. */
export const tallyOf = (poll, ballots) => ({
    ...countBallots(poll, ballots),
    ballots: poll.anonymous ? null : JSON.stringify(ballots),
});

/**
 * `{ voters, counts, ballots }` from a stored tally, which is null before the first vote. Where ballots are open,
 * mine counts at once; an anonymous tally cannot say whether it holds mine already.
 */
export function resultsOf(poll, stored, myBallot) {
    const tally = stored ?? tallyOf(poll, []);
    if (poll.anonymous) return tally;
    const counted = JSON.parse(tally.ballots);
    const ballots = myBallot ? [...new Map([...counted, myBallot])] : counted;
    return { ...countBallots(poll, ballots), ballots };
}

export const percentFor = (optionId, { counts, voters }) =>
    voters === 0 ? 0 : Math.round((100 * counts[optionId]) / voters);
