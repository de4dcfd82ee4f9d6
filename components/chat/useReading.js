import { useEffect, useState } from 'react';
import { useIsLookedAt } from '../../context/useIsLookedAt';
import { useMarker } from '../../data/chat';
import { useMarkingRead } from '../../data/markers';
import { useMembership } from '../../data/membership';
import { useOnline } from '../../data/network';

const MOST_TO_CATCH_UP = 300;

/**
 * Loads a thread back to where it was left, and marks it as read while it is being looked at. Returns
 * `isNew(message)`, for what was unread when the person came to it; what arrives before their eyes is not.
 */
export function useReading(threadId, { data, confirmed, hasMore, loadMore }) {
    const { me } = useMembership();
    const marker = useMarker(threadId);
    const isLookedAt = useIsLookedAt();
    const online = useOnline();
    const [wasReading, setWasReading] = useState(false);
    const [news, setNews] = useState({ after: 0, upTo: 0 });

    const isLooking = isLookedAt && (online ? confirmed && marker.confirmed : Boolean(data));
    const newestAt = data?.find((message) => message.authorId !== me.id)?.createdAt;
    const loadedFrom = (hasMore && data?.at(-1)?.createdAt) || 0;
    const hasUnread = newestAt > marker.readAt;
    const isCatchingUp =
        isLooking && !wasReading && online && hasUnread && loadedFrom > marker.readAt && data.length < MOST_TO_CATCH_UP;
    const isReading = isLooking && !isCatchingUp;

    if (isReading !== wasReading) {
        setWasReading(isReading);
        if (isReading && hasUnread) setNews({ after: Math.max(marker.readAt, loadedFrom), upTo: newestAt });
    }

    useEffect(() => {
        if (isCatchingUp) loadMore();
    }, [isCatchingUp, loadMore]);

    useMarkingRead(threadId, isReading && hasUnread && newestAt);

    return ({ authorId, createdAt }) => authorId !== me.id && createdAt > news.after && createdAt <= news.upTo;
}
