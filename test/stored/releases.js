import { readdirSync, readFileSync } from 'node:fs';
import { getAuth } from 'firebase-admin/auth';
import { storePicture } from '../../dev/sample/pictures.mjs';
import { db, writeInBatches } from '../../functions/core/store.js';

const STORAGE_KEY = /[\w-]{36}\.svg/g;

const withMarkedTimes = (key, value) => (value?.toMillis ? { $timestamp: value.toMillis() } : value);
const withDates = (key, value) => (value?.$timestamp === undefined ? value : new Date(value.$timestamp));

async function documentsBelow(parent) {
    const refs = (
        await Promise.all((await parent.listCollections()).map((collection) => collection.listDocuments()))
    ).flat();
    const trees = await Promise.all(refs.map(async (ref) => [await ref.get(), ...(await documentsBelow(ref))]));
    return trees.flat().filter(({ exists }) => exists);
}

/** One line for each document, and for each value on `owner`'s device. Other people's inboxes are left out. */
export async function describeRelease(owner, device) {
    const documents = (await documentsBelow(db)).filter(
        ({ ref }) => ref.parent.id !== 'notifications' || ref.path.includes(owner.id),
    );
    const lines = [
        { owner },
        ...device.map(([key, value]) => ({ key, value })),
        ...documents.map((doc) => ({ path: doc.ref.path, fields: doc.data() })),
    ];
    return lines.map((line) => `${JSON.stringify(line, withMarkedTimes)}\n`).join('');
}

function parseRelease(file, rewrite = (text) => text) {
    const text = rewrite(readFileSync(`${import.meta.dirname}/${file}`, 'utf8'));
    const [{ owner }, ...lines] = text
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line, withDates));
    return {
        version: file.replace('.jsonl', ''),
        owner,
        device: lines.filter(({ key }) => key),
        documents: lines.filter(({ path }) => path),
    };
}

const FILES = readdirSync(import.meta.dirname).filter((file) => file.endsWith('.jsonl'));

export const RELEASES = FILES.map((file) => parseRelease(file));

/** Puts every release's documents in the emulators. Photos are the MediaStore's, so one new picture stands for all. */
export async function restoreReleases() {
    const { storageKey } = await storePicture(0);
    for (const file of FILES) {
        const { owner, documents } = parseRelease(file, (text) => text.replace(STORAGE_KEY, storageKey));
        await getAuth().importUsers([{ uid: owner.id, email: owner.email, emailVerified: true }]);
        await writeInBatches(documents, (batch, { path, fields }) => batch.set(db.doc(path), fields));
    }
}
