import { useMembership } from '../../../data/membership';
import { manages } from '../../../functions/domain/permissions';
import { countSeats, seatsOf, STATE_NAMES } from '../../../functions/domain/seats';

/** `{ value, label, count }` for each of an event's lists that I may see. */
export function useCounts(event, lists) {
    const { me } = useMembership();
    const counts = { ...countSeats(seatsOf(event)), noReply: lists.noReply.length };
    const isShown = { waiting: counts.waiting > 0, noReply: manages(me, event) };
    return Object.entries(STATE_NAMES)
        .filter(([state]) => isShown[state] ?? true)
        .map(([value, label]) => ({ value, label, count: counts[value] }));
}
