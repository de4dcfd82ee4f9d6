import { DateTime } from 'luxon';
import * as v from 'valibot';

/** When the clocks of a zone show `{ date: '2027-04-20', time: '18:00' }`; NaN if either part is missing. */
export const instantOf = ({ date, time }, zone) => DateTime.fromISO(`${date}T${time}`, { zone }).toMillis();

export function wallClockOf(instant, zone) {
    const [date, time] = DateTime.fromMillis(instant, { zone }).toISO().split('T');
    return { date, time: time.slice(0, 5) };
}

/** "Los Angeles" for America/Los_Angeles. */
export const zoneCity = (zone) => zone.split('/').at(-1).replaceAll('_', ' ');

/** A calendar date as a luxon date that no clock change can move. */
export const dayOf = (date) => DateTime.fromISO(date, { zone: 'UTC' });

export const addDays = (date, days) => dayOf(date).plus({ days }).toISODate();

export const daysBetween = (from, to) => dayOf(to).diff(dayOf(from), 'days').days;

export const calendarDate = v.pipe(
    v.string(),
    v.isoDate('Choose a date.'),
    v.check((date) => dayOf(date).isValid, 'Choose a date.'),
    v.regex(/^2[01]/, 'Check the year.'),
);

export const wallClock = v.object({ date: calendarDate, time: v.pipe(v.string(), v.isoTime('Choose a time.')) });
