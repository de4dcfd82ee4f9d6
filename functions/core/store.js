import { createHash } from 'node:crypto';
import { chunk } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { toRecord } from '../domain/records.js';
import { notFound } from '../domain/refusal.js';

const BATCH_SIZE = 500;

export const db = getFirestore(initializeApp());

export const userRef = (userId) => db.collection('users').doc(userId);

export const communityRef = (communityId) => db.collection('communities').doc(communityId);

export const collectionOf = (communityId, name) => communityRef(communityId).collection(name);

export const recordOf = (snapshot) => toRecord(snapshot.id, snapshot.data());

const get = (source, transaction) => (transaction ? transaction.get(source) : source.get());

export const read = async (ref, transaction) => recordOf(await get(ref, transaction));

export const readAll = async (query, transaction) => (await get(query, transaction)).docs.map(recordOf);

/** The records at these references, with null for each that is missing. */
export const readEach = async (refs, transaction) =>
    refs.length === 0 ? [] : (await (transaction ?? db).getAll(...refs)).map(recordOf);

export async function readExisting(ref, thing, transaction) {
    const record = await read(ref, transaction);
    if (!record) throw notFound(thing);
    return record;
}

/** The same parts always give the same id, so that work done twice makes one document. */
export const idFrom = (...parts) => createHash('sha256').update(parts.join('\n')).digest('hex').slice(0, 20);

/** Calls `write(batch, item)` for each item, and commits the batches side by side. */
export const writeInBatches = (items, write) =>
    Promise.all(
        chunk(items, BATCH_SIZE).map((part) => {
            const batch = db.batch();
            for (const item of part) write(batch, item);
            return batch.commit();
        }),
    );
