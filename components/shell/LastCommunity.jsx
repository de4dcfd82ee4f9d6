import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';
import { lastCommunityId } from '../../data/communities';
import { hrefIn } from '../../data/session';
import { Opening } from './WelcomeScreen';

/** Leads to the community that was open last on this device, or to the picker. */
export function LastCommunity() {
    const [href, setHref] = useState(null);
    useEffect(() => {
        lastCommunityId().then((communityId) => setHref(communityId ? hrefIn(communityId) : '/communities'));
    }, []);
    return href ? <Redirect href={href} /> : <Opening />;
}
