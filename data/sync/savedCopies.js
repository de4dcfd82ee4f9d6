import { personalStorage } from '../../utils/deviceStorage';
import { idOf, parentOf } from './source';

// Android gives an app 6 MB and Safari 2.5 million characters; the rest is kept for the outbox and drafts.
const MAX_CHARACTERS = 2_000_000;
const MAX_COPIES = 600;
const SAVE_DELAY = 200;

const dataKeyOf = (sizeKey) => sizeKey.replace('size/', 'data/');

/** The last data seen of each source, for showing at once and while offline. The least recently saved go first. */
export function openSavedCopies(userId) {
    const storage = personalStorage(userId, 'copies');
    const unsaved = new Map();

    async function trim() {
        const sizes = await storage.entries('size/');
        sizes.sort(([, a], [, b]) => b.essential - a.essential || b.savedAt - a.savedAt);
        let total = 0;
        for (const [rank, [sizeKey, { characters }]] of sizes.entries()) {
            if (rank < MAX_COPIES && total + characters <= MAX_CHARACTERS) total += characters;
            else await storage.remove(sizeKey, dataKeyOf(sizeKey));
        }
    }

    function forget(matches = () => true) {
        for (const key of unsaved.keys()) if (matches(key)) unsaved.delete(key);
        return storage.removeWhere(matches);
    }

    async function flush() {
        const writes = [...unsaved].flatMap(([key, { data, ...facts }]) => [
            storage.set(`data/${key}`, { data }),
            storage.set(`size/${key}`, {
                characters: JSON.stringify(data).length + 2 * key.length,
                savedAt: Date.now(),
                ...facts,
            }),
        ]);
        unsaved.clear();
        // On a full device the copies give way, since they can be fetched again.
        await Promise.all(writes).then(trim, () => forget());
    }

    /** A document as it was last saved, by itself or in a list. */
    async function findDocument(path) {
        const holders = (await storage.entries('size/')).filter(([, copy]) =>
            [path, parentOf(path)].includes(copy.path),
        );
        for (const [sizeKey, copy] of holders.sort(([, a], [, b]) => b.savedAt - a.savedAt)) {
            const saved = await storage.get(dataKeyOf(sizeKey));
            const found = copy.path === path ? saved?.data : saved?.data.find(({ id }) => id === idOf(path));
            if (found !== undefined) return found;
        }
    }

    return {
        findDocument,
        load: (key) => storage.get(`data/${key}`),
        save(key, data, { path, essential = false }) {
            if (unsaved.size === 0) setTimeout(flush, SAVE_DELAY);
            unsaved.set(key, { data, path, essential });
        },
        forget,
    };
}
