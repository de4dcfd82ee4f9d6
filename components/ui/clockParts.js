import { DateTime } from 'luxon';
import { formatDay } from '../../utils/dates';

/** A date is "2027-04-20" and a time "18:00": what a calendar and a clock on the wall say, in no zone. */
export const CLOCK_PARTS = {
    date: { format: 'yyyy-MM-dd', shape: 'day', icon: 'calendar-outline', placeholder: 'Date' },
    time: { format: 'HH:mm', shape: 'time', icon: null, placeholder: 'Time' },
};

export const parsePart = (part, value) => DateTime.fromFormat(value, CLOCK_PARTS[part].format, { zone: 'UTC' });

export function describePart(part, value) {
    const parsed = parsePart(part, value);
    const { shape, placeholder } = CLOCK_PARTS[part];
    return parsed.isValid ? formatDay(parsed, shape) : placeholder;
}
