import { useEffect } from 'react';
import { useInboxBadge } from '../../data/notifications';
import { setAppBadge } from '../../utils/localNotifications';

/** Repeats the inbox's badge on the app's icon. */
export function AppBadge() {
    const unread = parseInt(useInboxBadge(), 10);
    useEffect(() => {
        setAppBadge(unread);
        return () => void setAppBadge(0);
    }, [unread]);
    return null;
}
