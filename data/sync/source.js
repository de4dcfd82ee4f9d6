import { orderBy, uniqBy } from 'es-toolkit/array';

/**
 * A source says what to read, as plain data, so that equal sources share a listener and a saved copy.
 *
 * - A document: `{ path }`.
 * - A collection: `{ path, where: [[field, operator, value]], orderBy: [[field, 'asc' | 'desc']], limit }`, with
 *   instants as dates. With `everywhere: true`, `path` is a collection name and all collections of that name are read.
 *
 * With `keep: false` no copy is saved on the device; with `essential: true` its copy is the last to give way. A source
 * that changes by itself, such as "from today on", names its copy with `keepAs`, so that yesterday's copy is found.
 */
export const isDocument = (source) => source.path.split('/').length % 2 === 0;

export const parentOf = (path) => path.slice(0, path.lastIndexOf('/'));

export const idOf = (path) => path.slice(path.lastIndexOf('/') + 1);

const OPERATORS = {
    '==': (field, value) => field === value,
    '!=': (field, value) => field !== value,
    '<': (field, value) => field !== null && field < value,
    '<=': (field, value) => field !== null && field <= value,
    '>': (field, value) => field !== null && field > value,
    '>=': (field, value) => field !== null && field >= value,
    in: (field, values) => values.includes(field),
    'array-contains': (field, value) => field?.includes(value),
    'array-contains-any': (field, values) => field?.some((item) => values.includes(item)),
};

export const matches = ({ where = [] }, row) =>
    where.every(([field, operator, value]) => OPERATORS[operator](row[field], value));

/** A new record that the server has yet to stamp. It will be the newest, whatever this device's clock says. */
export const isUnpublished = (record) => Boolean(record.sending && !record.editedAt);

/** Each row once, in the source's order. Of rows with one id, the first stays. */
export function arrange({ orderBy: order = [] }, rows) {
    const [leadingField, leadingDirection] = order[0] ?? [];
    const criteria = leadingField === 'createdAt' ? [[isUnpublished, leadingDirection], ...order] : order;
    const fields = criteria.map(([field]) => field);
    const directions = criteria.map(([, direction]) => direction);
    return orderBy(
        uniqBy(rows, (row) => row.id),
        fields,
        directions,
    );
}
