import { useEffect, useRef } from 'react';
import { inCommunity, myId } from './session';
import { enqueue } from './sync/outbox';
import { timeAt } from './sync/values';

const MOST_TRIES = 3;

/** Where my reading of a thread, or of the inbox, is noted. */
export const markerPath = (markerId) => inCommunity('members', myId(), 'markers', markerId);

export const mark = (markerId, data) => enqueue({ write: { mode: 'merge', path: markerPath(markerId), data } });

/** Notes `data`, whenever there is some. A refused write is rolled back and falls due again, so the tries are counted. */
export function useMarking(markerId, data) {
    const due = data ? JSON.stringify([markerId, data]) : null;
    const last = useRef({ due: null, tries: 0 });
    useEffect(() => {
        if (!due) return;
        last.current = { due, tries: last.current.due === due ? last.current.tries + 1 : 1 };
        // On a full device it stays unread.
        if (last.current.tries <= MOST_TRIES) mark(...JSON.parse(due)).catch(() => {});
    }, [due]);
}

export const useMarkingRead = (markerId, upTo) => useMarking(markerId, upTo && { readAt: timeAt(upTo) });
