import { useEffect, useRef } from 'react';
import { inCommunity, myId } from './session';
import { enqueue } from './sync/outbox';
import { timeAt } from './sync/values';

/** Where my reading of a thread, or of the inbox, is noted. */
export const markerPath = (markerId) => inCommunity('members', myId(), 'markers', markerId);

export const mark = (markerId, data) => enqueue({ write: { mode: 'merge', path: markerPath(markerId), data } });

/** Notes `data`, whenever there is some. A refused write is rolled back and so falls due again; it is tried only once. */
export function useMarking(markerId, data) {
    const tried = useRef(null);
    useEffect(() => {
        const attempt = JSON.stringify([markerId, data]);
        if (!data || tried.current === attempt) return;
        tried.current = attempt;
        // On a full device it stays unread.
        mark(markerId, data).catch(() => {});
    });
}

export const useMarkingRead = (markerId, upTo) => useMarking(markerId, upTo && { readAt: timeAt(upTo) });
