import { DateTime } from 'luxon';
import { DAY, HOUR, MINUTE } from '../functions/domain/time';

const SHAPES = {
    time: { hour: 'numeric', minute: '2-digit' },
    weekday: { weekday: 'short' },
    weekdayLetter: { weekday: 'narrow' },
    longWeekday: { weekday: 'long' },
    shortMonth: { month: 'short' },
    weekdayTime: { weekday: 'short', hour: 'numeric', minute: '2-digit' },
    dayOfMonth: { day: 'numeric' },
    monthDay: { month: 'short', day: 'numeric' },
    day: { weekday: 'short', month: 'short', day: 'numeric' },
    dayTime: { weekday: 'short', month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' },
    longDay: { weekday: 'long', month: 'long', day: 'numeric' },
    month: { month: 'long', year: 'numeric' },
};

const formatters = new Map();

/** An instant in the viewer's locale, and in their zone unless one is given. Dates of other years name the year. */
export function formatInstant(instant, shape, timeZone) {
    const isDate = 'month' in SHAPES[shape] && 'day' in SHAPES[shape];
    const withYear = isDate && new Date(instant).getFullYear() !== new Date().getFullYear();
    const key = `${shape} ${timeZone} ${withYear}`;
    if (!formatters.has(key)) {
        const options = { ...SHAPES[shape], ...(withYear && { year: 'numeric' }), timeZone };
        formatters.set(key, new Intl.DateTimeFormat(undefined, options));
    }
    return formatters.get(key).format(instant);
}

/** A calendar day or a clock time, held as a luxon date in UTC. */
export const formatDay = (day, shape) => formatInstant(day.toMillis(), shape, 'UTC');

export const deviceZone = () => DateTime.local().zoneName;

export const startOfDay = (instant) => new Date(instant).setHours(0, 0, 0, 0);

/** Calendar days from the viewer's today: 1 for tomorrow, -1 for yesterday. */
export const daysFrom = (now, instant) => Math.round((startOfDay(instant) - startOfDay(now)) / DAY);

const NEAR_DAYS = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export const formatNearDay = (instant, now) => NEAR_DAYS[daysFrom(now, instant)] ?? formatInstant(instant, 'day');

export function formatAgo(instant, now) {
    const age = now - instant;
    if (age < MINUTE) return 'Just now';
    if (age < HOUR) return `${Math.floor(age / MINUTE)} min ago`;
    if (age < DAY) return `${Math.floor(age / HOUR)} h ago`;
    return formatNearDay(instant, now);
}
