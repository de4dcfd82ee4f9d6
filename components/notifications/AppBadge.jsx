import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useIsInFront } from '../../context/useIsInFront';
import { useInboxBadge, useSettling } from '../../data/notifications';
import { hrefTo } from '../../data/session';
import { setAppBadge } from '../../utils/localNotifications';

/** Takes what is being looked at off the inbox's badge, and repeats that badge on the app's icon. */
export function AppBadge() {
    const path = usePathname().replace(`${hrefTo()}/`, '');
    useSettling(useIsInFront() && path);

    const unread = parseInt(useInboxBadge(), 10);
    useEffect(() => {
        setAppBadge(unread);
        return () => void setAppBadge(0);
    }, [unread]);
    return null;
}
