import { useEffect, useState } from 'react';
import { MINUTE } from '../functions/domain/time';

/** The time, renewed each minute and at the very moment that `deadline` passes. */
export function useNow(deadline = null) {
    const [now, setNow] = useState(Date.now);
    useEffect(() => {
        const next = deadline > now ? Math.min(deadline, now + MINUTE) : now + MINUTE;
        const timer = setTimeout(() => setNow(Math.max(next, Date.now())), next - Date.now());
        return () => clearTimeout(timer);
    }, [now, deadline]);
    return now;
}
