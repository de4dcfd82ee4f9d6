import { DateTime } from 'luxon';

/** When the clocks of a zone show `{ date: '2027-04-20', time: '18:00' }`; NaN if either part is missing. */
export const instantOf = ({ date, time }, zone) => DateTime.fromISO(`${date}T${time}`, { zone }).toMillis();

export function wallClockOf(instant, zone) {
    const [date, time] = DateTime.fromMillis(instant, { zone }).toISO().split('T');
    return { date, time: time.slice(0, 5) };
}

/** "Los Angeles" for America/Los_Angeles. */
export const zoneCity = (zone) => zone.split('/').at(-1).replaceAll('_', ' ');
