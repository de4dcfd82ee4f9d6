import { chunk } from 'es-toolkit/array';
import * as firestore from 'firebase/firestore';
import { toRecord } from '../../functions/domain/records';
import { connection } from '../connection';
import { isUsable } from './shapes';
import { arrange, isDocument } from './source';

const MAX_DISJUNCTIONS = 30;
const WITH_METADATA = { includeMetadataChanges: true };

function recordOf(snapshot) {
    const record = toRecord(snapshot.id, snapshot.data({ serverTimestamps: 'estimate' }));
    if (!record || !isUsable(snapshot.ref.parent.id, record)) return null;
    // A write leaves the outbox when it is acknowledged, but its times stay estimates until the server's copy arrives.
    return snapshot.metadata.hasPendingWrites ? { ...record, sending: true } : record;
}

function toQuery({ path, everywhere, where = [], orderBy = [], limit }) {
    return firestore.query(
        (everywhere ? firestore.collectionGroup : firestore.collection)(connection.db, path),
        ...where.map((filter) => firestore.where(...filter)),
        ...orderBy.map((order) => firestore.orderBy(...order)),
        ...(limit ? [firestore.limit(limit)] : []),
    );
}

/** A member of many groups has more keys than one query may name. */
function split(source) {
    const filterWith = (wanted) => source.where?.find(([, operator]) => operator === wanted);
    const anyOf = filterWith('array-contains-any');
    if (!anyOf) return [source];
    const [field, operator, keys] = anyOf;
    const keysPerQuery = Math.floor(MAX_DISJUNCTIONS / (filterWith('in')?.[2].length ?? 1));
    return chunk(keys, keysPerQuery).map((part) => ({
        ...source,
        where: source.where.map((filter) => (filter === anyOf ? [field, operator, part] : filter)),
    }));
}

function listenToQuery(source, onResult, onError) {
    // Unchanged documents keep their record, so that their rows do not render again.
    const records = new Map();
    let data = [];
    const onSnapshot = (snapshot) => {
        const changes = snapshot.docChanges(WITH_METADATA);
        for (const { type, doc } of changes) {
            if (type === 'removed') records.delete(doc.ref.path);
            else records.set(doc.ref.path, recordOf(doc));
        }
        if (changes.length > 0) data = snapshot.docs.flatMap((doc) => records.get(doc.ref.path) ?? []);
        onResult({ data, isFull: snapshot.size >= source.limit, ...snapshot.metadata });
    };
    return firestore.onSnapshot(toQuery(source), WITH_METADATA, onSnapshot, onError);
}

/** Calls `onResult({ data, isFull, fromCache, hasPendingWrites })` as a source changes, until it is stopped. */
export function listen(source, onResult, onError) {
    if (isDocument(source)) {
        const onSnapshot = (snapshot) => onResult({ data: recordOf(snapshot), ...snapshot.metadata });
        const ref = firestore.doc(connection.db, source.path);
        return firestore.onSnapshot(ref, WITH_METADATA, onSnapshot, onError);
    }

    const parts = split(source);
    if (parts.length === 1) return listenToQuery(source, onResult, onError);

    const results = parts.map(() => null);
    const onPart = (index) => (result) => {
        results[index] = result;
        if (results.includes(null)) return;
        const rows = results.flatMap(({ data }) => data);
        onResult({
            data: arrange(source, rows).slice(0, source.limit),
            isFull: rows.length >= source.limit || results.some(({ isFull }) => isFull),
            fromCache: results.some(({ fromCache }) => fromCache),
            hasPendingWrites: results.some(({ hasPendingWrites }) => hasPendingWrites),
        });
    };
    const stops = parts.map((part, index) => listenToQuery(part, onPart(index), onError));
    return () => stops.forEach((stop) => stop());
}

/** Reads a collection once, from the server. */
export async function fetchOnce(source) {
    const snapshots = await Promise.all(split(source).map((part) => firestore.getDocsFromServer(toQuery(part))));
    const rows = snapshots.flatMap((snapshot) => snapshot.docs.map(recordOf)).filter(Boolean);
    return arrange(source, rows).slice(0, source.limit);
}
