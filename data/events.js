import { startOfDay } from '../utils/dates';
import { ask } from './ask';
import { readableBy, useMembership } from './membership';
import { inCommunity } from './session';
import { useLive } from './sync/useLive';
import { usePages } from './sync/usePages';

const PAGE_SIZE = 25;

/** Whose events a list shows: 'mine', 'all' (for organizers), or a group's, by its id. */
function filtersFor(whose, me) {
    if (whose === 'all') return [];
    return [readableBy(whose === 'mine' ? me : { keys: [whose] })];
}

const byStart = (a, b) => a.startsAt - b.startsAt;

/** Events that have not ended, soonest first. */
export function useUpcomingEvents(now, whose = 'mine') {
    const { me } = useMembership();
    const pages = usePages({
        path: inCommunity('events'),
        where: [...filtersFor(whose, me), ['endsAt', '>', new Date(startOfDay(now))]],
        orderBy: [['endsAt', 'asc']],
        limit: PAGE_SIZE,
        keepAs: inCommunity('events', 'upcoming', whose),
    });
    return { ...pages, data: pages.data?.filter((event) => event.endsAt > now).sort(byStart) };
}

/** Events that have ended, latest first. With no `whose`, nothing is read. */
export function usePastEvents(now, whose) {
    const { me } = useMembership();
    const pages = usePages(
        whose && {
            path: inCommunity('events'),
            where: [...filtersFor(whose, me), ['endsAt', '<=', new Date(new Date(now).setHours(24, 0, 0, 0))]],
            orderBy: [['endsAt', 'desc']],
            limit: PAGE_SIZE,
            keepAs: inCommunity('events', 'past', whose),
        },
    );
    return { ...pages, data: pages.data?.filter((event) => event.endsAt <= now) };
}

export function useEventsBetween(from, to, whose) {
    const { me } = useMembership();
    const live = useLive({
        path: inCommunity('events'),
        where: [...filtersFor(whose, me), ['endsAt', '>', new Date(from)], ['startsAt', '<', new Date(to)]],
    });
    return { ...live, data: live.data && [...live.data].sort(byStart) };
}

export const useOneEvent = (eventId) => useLive({ path: inCommunity('events', eventId) });

/** The dates of an event's series that I can read; just the event if it has none. */
export function useSeries(event) {
    const { me, isOrganizer } = useMembership();
    const where = [...filtersFor(isOrganizer ? 'all' : 'mine', me), ['seriesId', '==', event.seriesId]];
    const live = useLive(event.seriesId && { path: inCommunity('events'), where });
    return event.seriesId ? live : { data: [event], confirmed: true };
}

/** For organizers: whether any event was ever planned; undefined until known. */
export function useHasEvents() {
    const { data } = useLive({ path: inCommunity('events'), limit: 1 });
    return data && data.length > 0;
}

export const createEvent = (plan, requestId) => ask('createEvent', { ...plan, requestId });

export const editEvent = (eventId, scope, plan) => ask('editEvent', { ...plan, eventId, scope });

export const cancelEvent = (eventId, cancellation) => ask('cancelEvent', { ...cancellation, eventId });

export const chaseReplies = (eventId) => ask('chaseReplies', { eventId });

export const sendEventUpdate = (eventId, update, requestId) =>
    ask('sendEventUpdate', { ...update, eventId, requestId });
