import { currentCommunityId, inAccount, inCommunity, myId } from './session';
import { enqueue } from './sync/outbox';
import { useLive } from './sync/useLive';
import { usePages } from './sync/usePages';
import { timeAt } from './sync/values';

const PAGE_SIZE = 20;

const markerPath = () => inCommunity('members', myId(), 'markers', 'inbox');

/** My notifications in the open community, newest first, with `readAt`: how far I have read. */
export function useInbox() {
    const marker = useLive({ path: markerPath() });
    const pages = usePages({
        path: inAccount('notifications'),
        where: [['communityId', '==', currentCommunityId()]],
        orderBy: [['createdAt', 'desc']],
        limit: PAGE_SIZE,
    });
    return marker.data === undefined ? marker : { ...pages, readAt: marker.data?.readAt ?? 0 };
}

/** The inbox's badge: a number, or "20+" when the whole first page is unread. */
export function useInboxBadge() {
    const { data = [], readAt } = useInbox();
    const unread = data.filter((notification) => notification.createdAt > readAt).length;
    return unread === PAGE_SIZE ? `${PAGE_SIZE}+` : unread;
}

export const markInboxRead = (upTo) =>
    enqueue({ write: { mode: 'merge', path: markerPath(), data: { readAt: timeAt(upTo) } } });
