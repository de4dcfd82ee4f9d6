import { difference, union } from 'es-toolkit/array';

/** A list with some items switched on or off. */
export const toggled = (list, items, on) => (on ? union(list, items) : difference(list, items));
