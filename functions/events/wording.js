import { zoneCity } from '../domain/wallClock.js';
import { dotted } from '../domain/words.js';

const DAY_SHAPE = { weekday: 'long', month: 'short', day: 'numeric' };
const TIME_SHAPE = { hour: 'numeric', minute: '2-digit' };

/** The server knows no reader's zone, so its notices always name the event's. */
export function describeTime({ startsAt, endsAt, allDay, timeZone }) {
    const format = new Intl.DateTimeFormat('en', { ...DAY_SHAPE, ...(!allDay && TIME_SHAPE), timeZone });
    const range = format.formatRange(startsAt, allDay ? endsAt - 1 : endsAt).replace(/\s/g, ' ');
    return allDay ? range : `${range} (${zoneCity(timeZone)} time)`;
}

export const describeTimeAndPlace = (event) => dotted(describeTime(event), event.location);

/** What every notice about an event shares. `cause` tells it from the event's other notices. */
export const noticeAbout = (communityId, event, ...cause) => ({
    communityId,
    kind: 'eventChanges',
    cause: ['event', event.id, ...cause],
    body: describeTimeAndPlace(event),
    path: `events/${event.id}`,
});
