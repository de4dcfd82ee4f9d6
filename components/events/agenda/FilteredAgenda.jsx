import { useEffect, useState } from 'react';
import { usePastEvents } from '../../../data/events';
import { useMembership } from '../../../data/membership';
import { useMyStanding } from '../../../data/rsvps';
import { canAnswer } from '../../../functions/domain/events';
import { dotted } from '../../../functions/domain/words';
import { Button } from '../../ui/Button';
import { Chips } from '../../ui/Chips';
import { EmptyState } from '../../ui/states';
import { Agenda } from './Agenda';

const SCREENFUL = 8;

const EMPTY = {
    upcoming: { title: 'Nothing planned yet', text: 'Events that you are invited to will show here.' },
    unanswered: { title: 'All answered', text: 'No invitation is waiting for your reply.' },
    going: { title: 'Not going to anything yet', text: 'Answer Going, and the event will show here.' },
    past: { title: 'No past events', text: 'Events move here when they end.' },
};

export function FilteredAgenda({ upcoming, whose, caption, create, now }) {
    const { me } = useMembership();
    const [filter, setFilter] = useState('upcoming');
    const past = usePastEvents(now, filter === 'past' && whose);
    const standingWith = useMyStanding();

    const lists = {
        upcoming: upcoming.data,
        unanswered: upcoming.data?.filter((event) => canAnswer(event, me, now) && !standingWith(event)),
        going: upcoming.data?.filter(
            (event) => event.status === 'scheduled' && standingWith(event)?.answer === 'going',
        ),
        past: past.data,
    };
    const live = { ...(filter === 'past' ? past : upcoming), data: lists[filter] };

    // A filter may leave too little of a page to scroll to the next.
    useEffect(() => {
        if (live.data?.length < SCREENFUL) live.loadMore();
    });

    const toAnswer = lists.unanswered?.length > 0 && `${lists.unanswered.length}${upcoming.hasMore ? '+' : ''}`;
    const options = [
        { value: 'upcoming', label: 'Upcoming' },
        { value: 'unanswered', label: dotted('To answer', toAnswer) },
        { value: 'going', label: 'Going' },
        { value: 'past', label: 'Past' },
    ];
    return (
        <Agenda
            live={live}
            now={now}
            header={
                <>
                    <Chips label="Show" options={options} value={filter} onChange={setFilter} />
                    {caption}
                </>
            }
            empty={
                <EmptyState icon="calendar-outline" tone="plum" {...EMPTY[filter]}>
                    {create && filter === 'upcoming' && <Button title="Plan an event" href={create.href} />}
                </EmptyState>
            }
        />
    );
}
