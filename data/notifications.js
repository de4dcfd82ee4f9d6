import { badgeOf, isSettledBy, isUnread } from '../functions/domain/notifications';
import { markerPath, useMarking } from './markers';
import { currentCommunityId, inAccount } from './session';
import { useLive } from './sync/useLive';
import { usePages } from './sync/usePages';

const PAGE_SIZE = 20;

export const INBOX = 'inbox';

/** My notifications in the open community, newest first, with the `marker` of what I have read; see `isUnread`. */
export function useInbox() {
    const stored = useLive({ path: markerPath(INBOX) });
    const pages = usePages({
        path: inAccount('notifications'),
        where: [['communityId', '==', currentCommunityId()]],
        orderBy: [['createdAt', 'desc']],
        limit: PAGE_SIZE,
    });
    return stored.data === undefined ? stored : { ...pages, marker: { readAt: 0, openedIds: [], ...stored.data } };
}

export const useInboxBadge = () => badgeOf(useInbox());

/** Marks the notifications that the open screen, at `path`, settles. The marker keeps only the first page's ids. */
export function useSettling(path) {
    const { data = [], marker } = useInbox();
    const isSettled = (notification) => isSettledBy(notification, path) && isUnread(notification, marker);
    const opened = data.filter((notification) => isSettled(notification) || marker.openedIds.includes(notification.id));
    useMarking(INBOX, data.some(isSettled) && { openedIds: opened.slice(0, PAGE_SIZE).map(({ id }) => id) });
}
