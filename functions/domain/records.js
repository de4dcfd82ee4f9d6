function withMillis(value) {
    if (value === null || typeof value !== 'object') return value;
    if (typeof value.toMillis === 'function') return Math.floor(value.toMillis());
    if (Array.isArray(value)) return value.map(withMillis);
    return Object.fromEntries(Object.entries(value).map(([field, inner]) => [field, withMillis(inner)]));
}

/** A stored document as plain JSON: its id and its fields, with timestamps as milliseconds. */
export const toRecord = (id, fields) => (fields ? { ...withMillis(fields), id } : null);
