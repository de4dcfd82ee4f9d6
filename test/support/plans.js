import { EVERYONE } from '../../functions/domain/audience.js';
import { PLAN_DEFAULTS } from '../../functions/domain/eventPlan.js';
import { dayOf, wallClockOf } from '../../functions/domain/wallClock.js';

/** A Tuesday that is always more than a week away. */
export const TUESDAY = dayOf(wallClockOf(Date.now(), 'UTC').date).plus({ weeks: 2 }).set({ weekday: 2 }).toISODate();

export const on = (date, from = '18:00', to = '20:00') => ({ start: { date, time: from }, end: { date, time: to } });

export const repeating = (count, rule) => ({ pattern: 'weekly', every: 1, weekdays: [2], count, until: null, ...rule });

export const planWith = (changes) => ({
    ...PLAN_DEFAULTS,
    ...on(TUESDAY),
    title: 'Sorting night',
    timeZone: 'UTC',
    audience: EVERYONE,
    reminderMinutesBefore: null,
    ...changes,
});
