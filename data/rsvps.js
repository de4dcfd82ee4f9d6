import { manages } from '../functions/domain/permissions';
import { standingOf } from '../functions/domain/seats';
import { ask } from './ask';
import { useMembership } from './membership';
import { inCommunity, myId } from './session';
import { enqueue, needsAttention, useOutbox } from './sync/outbox';
import { useLive } from './sync/useLive';
import { SERVER_TIME } from './sync/values';

const TOO_LATE = 'Replies had closed, or the invitation had changed, by the time it arrived.';

const rsvpPath = (eventId) => inCommunity('rsvps', `${eventId}_${myId()}`);

const notePath = (eventId, userId) => inCommunity('events', eventId, 'notes', userId);

/** A function from an event to where I stand with it; see `standingOf`. */
export function useMyStanding() {
    const { me } = useMembership();
    const { entries } = useOutbox();
    return (event) => {
        const queued = entries.findLast(
            ({ write, status }) => status === 'waiting' && write?.path === rsvpPath(event.id),
        );
        return standingOf(event, me.number, queued && { ...queued.write.data, sending: true });
    };
}

export const useRefusedAnswers = (eventId) =>
    useOutbox((outbox) => outbox.entries).filter(
        (entry) => needsAttention(entry) && entry.write?.path === rsvpPath(eventId),
    );

export const answerEvent = (event, answer, guests = 0) =>
    enqueue({
        label: `Your answer to ${event.title}`,
        ifRefused: TOO_LATE,
        write: {
            mode: 'set',
            path: rsvpPath(event.id),
            data: {
                eventId: event.id,
                userId: myId(),
                answer,
                guests: Math.min(guests, event.maxGuests),
                pending: true,
                updatedAt: SERVER_TIME,
            },
        },
    });

export const useMyNote = (eventId) => useLive({ path: notePath(eventId, myId()) });

export const leaveNote = (event, text) =>
    enqueue({
        label: `Your note on ${event.title}`,
        text,
        ifRefused: TOO_LATE,
        write: {
            mode: 'set',
            path: notePath(event.id, myId()),
            data: { userId: myId(), text, updatedAt: SERVER_TIME },
        },
    });

/** For whoever manages the event: each person's note, by their id. */
export function useNotes(event) {
    const { me } = useMembership();
    const { data = [] } = useLive(manages(me, event) && { path: inCommunity('events', event.id, 'notes') });
    return new Map(data.map(({ id, text }) => [id, text]));
}

export const answerFor = (eventId, userId, answer, guests) => ask('answerFor', { eventId, userId, answer, guests });

export const dropOut = (eventId) => ask('dropOut', { eventId });
