export const MINUTE = 60 * 1000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Instants are milliseconds everywhere but in Firestore, which is handed dates. */
export const asDate = (instant) => (instant === null || instant === undefined ? null : new Date(instant));
