import { union } from 'es-toolkit/array';
import { useEffect } from 'react';
import { badgeOf, isSettledBy, isUnread } from '../functions/domain/notifications';
import { markerPath, useMarking } from './markers';
import { currentCommunityId, inAccount } from './session';
import { useLive } from './sync/useLive';
import { usePages } from './sync/usePages';

const PAGE_SIZE = 20;
// As many ids as the rules let a marker hold.
const MOST_COUNTED = 100;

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

/** The newest of the inbox. Opened notifications may hide unread ones, so it reads on past them. */
function useNewest() {
    const inbox = useInbox();
    const { marker, loadMore } = inbox;
    const data = inbox.data?.slice(0, MOST_COUNTED) ?? [];
    const oldest = data.at(-1);
    const mayMissSome =
        oldest && data.length < MOST_COUNTED && oldest.createdAt > marker.readAt && !isUnread(oldest, marker);
    useEffect(() => {
        if (mayMissSome) loadMore();
    }, [mayMissSome, loadMore]);
    return { ...inbox, data };
}

export const useInboxBadge = () => badgeOf(useNewest());

/** Marks the notifications that the open screen, at `path`, settles. */
export function useSettling(path) {
    const { data, marker } = useNewest();
    const isSettled = (notification) => isSettledBy(notification, path) && isUnread(notification, marker);
    const ids = data
        .filter((notification) => isSettled(notification) || marker.openedIds.includes(notification.id))
        .map(({ id }) => id);
    useMarking(INBOX, data.some(isSettled) && { openedIds: union(ids, marker.openedIds).slice(0, MOST_COUNTED) });
}
