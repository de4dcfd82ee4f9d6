import { arrange, idOf, isDocument, matches, parentOf } from './source';
import { resolveValues } from './values';

export function concerns(source, { write, status }) {
    if (!write || status === 'refused' || status === 'stale') return false;
    if (isDocument(source)) return write.path === source.path;
    return parentOf(write.path) === source.path;
}

function applyEntry(record, { write, queuedAt }) {
    if (write.mode === 'delete' || (write.mode === 'update' && !record)) return null;
    const fields = resolveValues(write.data, { serverTime: () => queuedAt, instant: (millis) => millis });
    return { ...record, ...fields, id: idOf(write.path), sending: true };
}

/** A source's data as it will be once these outbox entries have landed. What they touch has `sending: true`. */
export function layOver(source, data, entries) {
    if (entries.length === 0) return data;
    if (isDocument(source)) return entries.reduce(applyEntry, data);

    const rows = new Map(data?.map((row) => [row.id, row]));
    for (const entry of entries) {
        const id = idOf(entry.write.path);
        const row = applyEntry(rows.get(id), entry);
        if (row && matches(source, row)) rows.set(id, row);
        else rows.delete(id);
    }
    return arrange(source, [...rows.values()]);
}
