import { sortBy } from 'es-toolkit/array';
import { useState } from 'react';
import { useNow } from '../../context/useNow';
import { useMembership } from '../../data/membership';
import { usePoll } from '../../data/polls';
import { usePost } from '../../data/posts';
import { votersFor } from '../../functions/domain/polls';
import { excerpt } from '../../functions/domain/words';
import { PersonRow } from '../members/PersonRow';
import { DetailScreen, DetailTitle, UnloadedScreen } from '../shell/DetailScreen';
import { Chips } from '../ui/Chips';
import { List } from '../ui/List';
import { EmptyState } from '../ui/states';

const NO_NAMES = {
    anonymous: { icon: 'eye-off-outline', title: 'This poll is anonymous', text: 'Nobody can see who chose what.' },
    hidden: {
        icon: 'lock-closed-outline',
        title: 'Not yet',
        text: 'Names show once you have voted, or the poll has closed.',
    },
    nobody: { icon: 'people-outline', title: 'No votes for this option', text: 'Choose another to see who picked it.' },
};

function Voters({ post }) {
    const { poll } = post;
    const { directory } = useMembership();
    const { revealed, results } = usePoll(post, useNow(poll.closesAt));
    const [optionId, setOptionId] = useState(0);
    if (poll.anonymous) return <EmptyState {...NO_NAMES.anonymous} />;
    if (!revealed) return <EmptyState {...NO_NAMES.hidden} />;

    const { ballots, counts } = results.data ?? {};
    const people = ballots && votersFor(optionId, ballots).map(directory.numbered).filter(Boolean);
    const options = poll.options.map((label, value) => ({ value, label: excerpt(label, 24), count: counts?.[value] }));
    return (
        <List
            live={results}
            data={people && sortBy(people, ['foldedName'])}
            header={
                <>
                    <DetailTitle level={2}>{poll.question}</DetailTitle>
                    <Chips label="Option" options={options} value={optionId} onChange={setOptionId} wrap />
                </>
            }
            empty={<EmptyState {...NO_NAMES.nobody} />}
            renderItem={(person) => <PersonRow person={person} />}
        />
    );
}

export function VotersScreen({ postId }) {
    const live = usePost(postId);
    if (!live.data?.poll) return <UnloadedScreen live={live.data ? { data: null } : live} thing="poll" parent="" />;
    return (
        <DetailScreen label="Who voted" parent={`posts/${postId}`}>
            <Voters post={live.data} />
        </DetailScreen>
    );
}
