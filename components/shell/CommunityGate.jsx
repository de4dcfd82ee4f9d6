import { useEffect, useLayoutEffect } from 'react';
import { forgetCommunity, rememberCommunity } from '../../data/communities';
import { MembershipContext, useLiveMembership } from '../../data/membership';
import { enterCommunity, useSession } from '../../data/session';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/states';
import { Opening, WelcomeScreen } from './WelcomeScreen';

function MembersOnly({ communityId, children }) {
    const membership = useLiveMembership();
    const isIn = Boolean(membership.data);
    const isOut = membership.data === null;

    useEffect(() => {
        if (isIn) rememberCommunity(communityId);
        if (isOut) forgetCommunity(communityId);
    }, [communityId, isIn, isOut]);

    if (isIn) return <MembershipContext value={membership.data}>{children}</MembershipContext>;
    const wayOut = <Button title="My communities" href="/communities" />;
    if (!isOut) return <Opening live={membership}>{wayOut}</Opening>;
    return (
        <WelcomeScreen title="Members only" eyebrow="Community" headline="Members only">
            <EmptyState
                icon="lock-closed-outline"
                title="You are not a member of this community"
                text="Ask an organizer for an invite."
            />
            {wayOut}
        </WelcomeScreen>
    );
}

/** Opens the community that the address names, for its active members only. */
export function CommunityGate({ communityId, children }) {
    const isOpen = useSession((session) => session.communityId === communityId);
    useLayoutEffect(() => enterCommunity(communityId), [communityId]);
    return (
        isOpen && (
            <MembersOnly key={communityId} communityId={communityId}>
                {children}
            </MembersOnly>
        )
    );
}
