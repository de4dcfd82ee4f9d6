import { createStore, delMany, get, keys, set } from 'idb-keyval';

const store = createStore('goodturn', 'files');
const objectUrls = new Map();

const blobAt = async (uri) => (await fetch(uri)).blob();

export function deviceFiles(userId) {
    const prefix = `${userId}/`;
    return {
        async keep(name, uri) {
            const blob = await blobAt(uri);
            // Safari's private windows refuse to store a blob.
            await set(prefix + name, { bytes: await blob.arrayBuffer(), type: blob.type }, store);
            URL.revokeObjectURL(uri);
        },
        async uriOf(name) {
            const key = prefix + name;
            const { bytes, type } = await get(key, store);
            if (!objectUrls.has(key)) objectUrls.set(key, URL.createObjectURL(new Blob([bytes], { type })));
            return objectUrls.get(key);
        },
        async removeWhere(matches) {
            const going = (await keys(store)).filter(
                (key) => key.startsWith(prefix) && matches(key.slice(prefix.length)),
            );
            await delMany(going, store);
            for (const key of going) {
                URL.revokeObjectURL(objectUrls.get(key));
                objectUrls.delete(key);
            }
        },
    };
}

export const sizeOf = async (uri) => (await blobAt(uri)).size;
