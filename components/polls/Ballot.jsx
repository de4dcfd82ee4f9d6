import { View } from 'react-native';
import { useNow } from '../../context/useNow';
import { useMembership } from '../../data/membership';
import { castVote, usePoll } from '../../data/polls';
import { isUnpublished } from '../../data/posts';
import { hrefTo } from '../../data/session';
import { isClosed } from '../../functions/domain/polls';
import { isAmongReaders } from '../../functions/domain/posts';
import { dotted, plural } from '../../functions/domain/words';
import { formatInstant } from '../../utils/dates';
import { knock } from '../../utils/haptics';
import { toggled } from '../../utils/toggled';
import { TextButton } from '../ui/Button';
import { Text } from '../ui/Text';
import { toast } from '../ui/toast';
import { PollOption } from './PollOption';

function standingOf({ vote, revealed, results }, isAsked) {
    if (vote?.sending) return 'Sending your vote';
    if (revealed) return results.data && plural(results.data.voters, 'voter');
    if (!isAsked) return 'Only the people it was sent to can vote';
    return vote === null && 'Vote to see the results';
}

/** A post's poll: its options to vote on, with their results once I may see them. */
export function Ballot({ post }) {
    const { poll } = post;
    const now = useNow(poll.closesAt);
    const isAsked = isAmongReaders(useMembership().me, post);
    const mine = usePoll(post, now);
    const chosen = mine.vote?.optionIds ?? [];
    const results = mine.results.data;
    const closed = isClosed(poll, now);

    async function choose(optionId) {
        const isChosen = chosen.includes(optionId);
        if (isChosen && !poll.multiChoice) return;
        const optionIds = poll.multiChoice ? toggled(chosen, [optionId], !isChosen) : [optionId];
        if (optionIds.length === 0) return toast.problem('A vote needs at least one option. Choose another first.');
        knock();
        await castVote(post, optionIds);
    }

    const closing = !closed && poll.closesAt !== null && `Closes ${formatInstant(poll.closesAt, 'dayTime')}`;
    return (
        <View className="gap-2">
            <Text variant="label" tone={closed ? 'soft' : 'accent'}>
                {dotted(
                    closed ? 'Poll closed' : 'Poll',
                    poll.anonymous && 'Anonymous',
                    poll.multiChoice && 'Choose any',
                )}
            </Text>
            <Text variant="heading">{poll.question}</Text>
            <View role={poll.multiChoice ? 'group' : 'radiogroup'} aria-label={poll.question} className="gap-2">
                {poll.options.map((_, optionId) => (
                    <PollOption
                        key={optionId}
                        poll={poll}
                        optionId={optionId}
                        results={results}
                        checked={chosen.includes(optionId)}
                        disabled={closed || !isAsked || isUnpublished(post)}
                        onPress={() => choose(optionId)}
                    />
                ))}
            </View>
            <View className="-my-2 min-h-11 flex-row items-center gap-3">
                <Text variant="small" tone="soft" className="flex-1">
                    {dotted(standingOf(mine, isAsked), closing)}
                </Text>
                {results?.ballots?.length > 0 && <TextButton title="See who" href={hrefTo(`posts/${post.id}/votes`)} />}
            </View>
        </View>
    );
}
