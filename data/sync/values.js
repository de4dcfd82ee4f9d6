/** The outbox stores JSON, so times in a queued write are marks, resolved when it is sent or shown. */
export const SERVER_TIME = { $time: 'server' };

export const timeAt = (millis) => (millis === null ? null : { $time: millis });

export function resolveValues(value, times) {
    if (value === null || typeof value !== 'object') return value;
    if ('$time' in value) return value.$time === SERVER_TIME.$time ? times.serverTime() : times.instant(value.$time);
    if (Array.isArray(value)) return value.map((item) => resolveValues(item, times));
    return Object.fromEntries(Object.entries(value).map(([field, inner]) => [field, resolveValues(inner, times)]));
}
