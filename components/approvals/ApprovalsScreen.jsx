import { useState } from 'react';
import { useNow } from '../../context/useNow';
import { useRequests, useWaitingRequests } from '../../data/approvals';
import { useMembership } from '../../data/membership';
import { hrefTo } from '../../data/session';
import { TopScreen } from '../shell/TopScreen';
import { useOpenId } from '../shell/useOpenId';
import { Button } from '../ui/Button';
import { Chips } from '../ui/Chips';
import { List } from '../ui/List';
import { Section } from '../ui/Section';
import { EmptyState } from '../ui/states';
import { RequestCard } from './RequestCard';

const NOTHING_WAITING = (
    <EmptyState
        icon="checkmark-done-outline"
        tone="good"
        title="Nothing to decide"
        text="When it is your turn to approve something, it waits here."
    />
);

const headed = (heading, requests) => (requests.length > 0 ? [{ id: heading, heading }, ...requests] : []);

function waitingFirst(requests, waiting = []) {
    if (!requests || waiting.length === 0) return requests;
    const others = requests.filter((request) => !waiting.some(({ id }) => id === request.id));
    return [...headed('Waiting for you', waiting), ...headed('Other requests', others)];
}

export function ApprovalsScreen() {
    const { me } = useMembership();
    const now = useNow();
    const openId = useOpenId();
    const [filter, setFilter] = useState('all');
    const waiting = useWaitingRequests();
    const requests = useRequests({ requesterId: filter === 'mine' ? me.id : null });
    const live = filter === 'waiting' ? waiting : requests;
    const count = waiting.data?.length || undefined;
    const create = { label: 'New request', href: hrefTo('approvals/new') };

    const filters = [
        { value: 'all', label: 'All' },
        { value: 'waiting', label: 'To decide', count },
        { value: 'mine', label: 'My requests' },
    ];
    const noRequests = (
        <EmptyState
            icon="shield-checkmark-outline"
            tone="good"
            title="No requests yet"
            text="Need a yes for a purchase, a booking or a plan? Ask here, and follow it step by step."
        >
            <Button title="Ask for approval" href={create.href} />
        </EmptyState>
    );
    return (
        <TopScreen
            section="approvals"
            title="Approvals"
            eyebrow={count ? `${count} waiting for you` : 'Ask and decide'}
            headline="My approvals"
            create={create}
        >
            <List
                cards
                live={live}
                data={filter === 'all' ? waitingFirst(live.data, waiting.data) : live.data}
                header={<Chips label="Show" options={filters} value={filter} onChange={setFilter} />}
                empty={filter === 'waiting' ? NOTHING_WAITING : noRequests}
                renderItem={(row) =>
                    row.heading ? (
                        <Section title={row.heading} />
                    ) : (
                        <RequestCard request={row} selected={row.id === openId} now={now} />
                    )
                }
            />
        </TopScreen>
    );
}
