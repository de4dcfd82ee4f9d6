import { useIsFocused } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { markThreadRead, useMarker } from '../../data/chat';
import { useMembership } from '../../data/membership';
import { useOnline } from '../../data/network';

function watchAppState(onChange) {
    const subscription = AppState.addEventListener('change', onChange);
    return () => subscription.remove();
}

const useIsInFront = () => useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');

/**
 * Marks a thread as read while it is being looked at. Returns `isNew(message)`, for what was unread when the person
 * came to it; what arrives before their eyes is not.
 */
export function useReading(threadId, messages) {
    const { me } = useMembership();
    const { readAt, confirmed } = useMarker(threadId);
    const isFocused = useIsFocused();
    const isInFront = useIsInFront();
    const online = useOnline();

    const isReading = isFocused && isInFront && (online ? confirmed && messages.confirmed : Boolean(messages.data));
    const newestAt = messages.data?.find((message) => message.authorId !== me.id)?.createdAt;
    const isBehind = isReading && newestAt > readAt;

    const [wasReading, setWasReading] = useState(false);
    const [news, setNews] = useState({ after: 0, upTo: 0 });
    if (isReading !== wasReading) {
        setWasReading(isReading);
        if (isBehind) setNews({ after: readAt, upTo: newestAt });
    }

    useEffect(() => {
        if (isBehind) markThreadRead(threadId, newestAt);
    }, [isBehind, threadId, newestAt]);

    return ({ authorId, createdAt }) => authorId !== me.id && createdAt > news.after && createdAt <= news.upTo;
}
