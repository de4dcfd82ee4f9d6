import { inCommunity } from './session';
import { useLive } from './sync/useLive';

/** For organizers: whether any event was ever planned; undefined until known. */
export function useHasEvents() {
    const { data } = useLive({ path: inCommunity('events'), limit: 1 });
    return data && data.length > 0;
}
