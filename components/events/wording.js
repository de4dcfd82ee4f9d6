import { DAY } from '../../functions/domain/time';
import { daysBetween, wallClockOf, zoneCity } from '../../functions/domain/wallClock';
import { daysFrom, deviceZone, formatInstant } from '../../utils/dates';

const DAYS_NAMED_BY_WEEKDAY = 6;

/** The calendar dates, in its own zone, on which an event begins and ends. */
export const daysOf = ({ startsAt, endsAt, timeZone }) =>
    [startsAt, endsAt - 1].map((instant) => wallClockOf(instant, timeZone).date);

const spansDays = ({ startsAt, endsAt, timeZone }) =>
    endsAt - startsAt > 2 * DAY ||
    formatInstant(startsAt, 'weekday', timeZone) !== formatInstant(endsAt - 1, 'weekday', timeZone);

const isElsewhere = ({ startsAt, timeZone, allDay }) =>
    !allDay && formatInstant(startsAt, 'dayTime', timeZone) !== formatInstant(startsAt, 'dayTime');

export function describeDays(event) {
    const { startsAt, endsAt, timeZone } = event;
    if (!spansDays(event)) return formatInstant(startsAt, 'longDay', timeZone);
    return `${formatInstant(startsAt, 'day', timeZone)} – ${formatInstant(endsAt - 1, 'day', timeZone)}`;
}

/** The event's own hours, naming its zone where the viewer's clock differs. */
export function describeHours(event) {
    const { startsAt, endsAt, timeZone } = event;
    const isLong = spansDays(event);
    if (event.allDay) return isLong ? `All day, until ${formatInstant(endsAt - 1, 'day', timeZone)}` : 'All day';
    const from = formatInstant(startsAt, 'time', timeZone);
    const to = formatInstant(endsAt, isLong ? 'dayTime' : 'time', timeZone);
    const dayPeriod = from.match(/\s\D+$/)?.[0];
    const range = `${dayPeriod && !isLong && to.endsWith(dayPeriod) ? from.replace(dayPeriod, '') : from} – ${to}`;
    return isElsewhere(event) ? `${range} ${zoneCity(timeZone)} time` : range;
}

export const describeViewerTime = (event) =>
    isElsewhere(event) && `${formatInstant(event.startsAt, 'weekdayTime')} your time`;

export function describeDistance({ startsAt, endsAt, allDay, timeZone }, now) {
    if (now >= startsAt) return now < endsAt && 'happening now';
    // An all-day event has the same date for everyone.
    const { date } = wallClockOf(startsAt, allDay ? timeZone : deviceZone());
    const days = daysBetween(wallClockOf(now, deviceZone()).date, date);
    return ['today', 'tomorrow'][days] ?? `in ${days} days`;
}

export const isSoon = (instant, now) => daysFrom(now, instant) <= DAYS_NAMED_BY_WEEKDAY;

export const describeDeadline = (deadline, now) =>
    formatInstant(deadline, isSoon(deadline, now) ? 'weekdayTime' : 'dayTime');

/** Neither cancelled nor over. */
export const isOn = (event, now) => event.status === 'scheduled' && now < event.endsAt;

export function describeRepeat(repeat) {
    if (!repeat) return null;
    const [each, units] = repeat.pattern === 'weekly' ? ['Weekly', 'weeks'] : ['Monthly', 'months'];
    return repeat.every === 1 ? each : `Every ${repeat.every} ${units}`;
}

export function ordinal(number) {
    const isTeen = Math.floor(number / 10) % 10 === 1;
    return `${number}${(!isTeen && [null, 'st', 'nd', 'rd'][number % 10]) || 'th'}`;
}

export const STATE_TONES = {
    going: 'good',
    maybe: 'warn',
    no: 'bad',
    waiting: 'plum',
    requesting: 'accent',
    noReply: 'soft',
};
