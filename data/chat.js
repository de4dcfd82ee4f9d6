import { useEffect } from 'react';
import { channelIdsOf } from '../functions/domain/chat';
import { readUpTo, STAMPS_KEPT, unreadIn } from '../functions/domain/unread';
import { mark, markerPath } from './markers';
import { readableBy, useMembership } from './membership';
import { inCommunity } from './session';
import { useLive, useLiveEach } from './sync/useLive';
import { usePages } from './sync/usePages';

const PAGE_SIZE = 20;

const threadsFor = (keys) => ({ path: inCommunity('threads'), where: [readableBy({ keys })] });

/**
 * The summaries of my channels and of my latest direct threads, each with `unread` and `muted`, in no order.
 * `unreadTotal` leaves out the muted ones.
 */
export function useThreads() {
    const { me } = useMembership();
    const channels = useLive(threadsFor(channelIdsOf(me)));
    const direct = usePages({ ...threadsFor([me.id]), orderBy: [['lastAt', 'desc']], limit: PAGE_SIZE });
    const summaries = [...(channels.data ?? []), ...(direct.data ?? [])];
    const markers = useLiveEach(summaries.map(({ id }) => ({ path: markerPath(id) })));

    const threads = summaries.map((thread, index) => {
        const marker = markers[index].data;
        const unread = marker === undefined ? 0 : unreadIn(thread, me, marker);
        return { ...thread, unread, muted: Boolean(marker?.muted) };
    });
    const unreadTotal = threads.reduce((sum, { unread, muted }) => sum + (muted ? 0 : unread), 0);

    // When more people have written than a page holds, the badge reads on until it is full.
    const { loadMore } = direct;
    const mayMissSome = threads.at(-1)?.unread > 0 && unreadTotal < STAMPS_KEPT;
    useEffect(() => {
        if (mayMissSome) loadMore();
    }, [mayMissSome, loadMore]);

    const unloaded = [channels, direct].find(({ data, problem }) => !data && problem !== 'offline');
    return { ...(unloaded ?? { ...direct, data: threads }), unreadTotal };
}

export const useChatBadge = () => useThreads().unreadTotal;

/** A thread's summary, which is null until its first message. */
export const useThread = (threadId) => useLive({ path: inCommunity('threads', threadId) });

/** How far I have read a thread, and whether I have muted it. */
export function useMarker(threadId) {
    const { me } = useMembership();
    const { data, confirmed } = useLive({ path: markerPath(threadId) });
    return { confirmed, readAt: readUpTo(me, threadId, data), muted: Boolean(data?.muted) };
}

export const muteThread = (threadId, muted) => mark(threadId, { muted });
