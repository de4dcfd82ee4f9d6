import { useEffect } from 'react';
import { badgeOf, isSettledBy, isUnread } from '../functions/domain/notifications';
import { currentCommunityId, inAccount, inCommunity, myId } from './session';
import { enqueue } from './sync/outbox';
import { useLive } from './sync/useLive';
import { usePages } from './sync/usePages';
import { timeAt } from './sync/values';

const PAGE_SIZE = 20;

const markerPath = () => inCommunity('members', myId(), 'markers', 'inbox');

const mark = (data) => enqueue({ write: { mode: 'merge', path: markerPath(), data } });

/** My notifications in the open community, newest first, with the `marker` of what I have read; see `isUnread`. */
export function useInbox() {
    const stored = useLive({ path: markerPath() });
    const pages = usePages({
        path: inAccount('notifications'),
        where: [['communityId', '==', currentCommunityId()]],
        orderBy: [['createdAt', 'desc']],
        limit: PAGE_SIZE,
    });
    return stored.data === undefined ? stored : { ...pages, marker: { readAt: 0, openedIds: [], ...stored.data } };
}

export const useInboxBadge = () => badgeOf(useInbox());

export const markInboxRead = (upTo) => mark({ readAt: timeAt(upTo) });

/** Marks as read what the open screen, at `path`, makes it needless to be told. */
export function useSettling(path) {
    const { data = [], marker } = useInbox();
    const isSettled = (notification) => isSettledBy(notification, path) && isUnread(notification, marker);
    // Only the first page's ids are kept, so the marker stays small. They are joined so that equal lists compare equal.
    const openedIds =
        data.some(isSettled) &&
        data
            .slice(0, PAGE_SIZE)
            .filter((notification) => isSettled(notification) || marker.openedIds.includes(notification.id))
            .map(({ id }) => id)
            .join();
    useEffect(() => {
        if (openedIds) mark({ openedIds: openedIds.split(',') });
    }, [openedIds]);
}
