import { Redirect, router, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useState } from 'react';
import { watchMedia } from '../../data/media/watchMedia';
import { useProfile } from '../../data/profile';
import { startPush } from '../../data/push';
import { currentCommunityId, hrefIn, useSession } from '../../data/session';
import { onRefusal } from '../../data/sync/outbox';
import { onNotificationPress } from '../../utils/localNotifications';
import { deferred } from '../ui/deferred';
import { toast } from '../ui/toast';
import { Opening } from './WelcomeScreen';

const NameScreen = deferred(() => import('../welcome/screens'), 'NameScreen');

function openNotification({ communityId, path }) {
    const next = hrefIn(communityId, path);
    // The router would open another community's screen inside the open one, so the way there leads through the start.
    router.navigate(communityId === currentCommunityId() ? next : { pathname: '/', params: { next } });
}

function SignedIn({ userId, children }) {
    const profile = useProfile();
    useEffect(() => startPush(userId), [userId]);
    useEffect(() => watchMedia(userId), [userId]);
    useEffect(() => onNotificationPress(openNotification), []);
    useEffect(() => onRefusal(({ label, reason }) => toast.problem(`${label} was not sent. ${reason}`)), []);

    if (profile.data === undefined) return <Opening live={profile} />;
    return profile.data ? children : <NameScreen />;
}

/** Lets in people who are signed in and have a name. The address that a visitor came for survives their sign-in. */
export function AccountGate({ children }) {
    const userId = useSession((session) => session.user?.id);
    const href = useUnstableGlobalHref();
    // Whoever signs in after a sign-out starts afresh.
    const [next] = useState(userId ? '/' : href);
    if (!userId) return <Redirect href={{ pathname: '/sign-in', params: next === '/' ? {} : { next } }} />;
    return (
        <SignedIn key={userId} userId={userId}>
            {children}
        </SignedIn>
    );
}
