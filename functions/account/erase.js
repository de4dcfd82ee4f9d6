import { recordOf, writeInBatches } from '../core/store.js';
import { noteFiles } from './leftFiles.js';

const PAGE_SIZE = 2000;

/** Deletes all that a query finds, a page at a time, and notes its files. `afterPage` gets the deleted snapshots. */
export async function erase(leaver, query, afterPage) {
    for (let more = true; more;) {
        const { docs } = await query.limit(PAGE_SIZE).get();
        await noteFiles(leaver, docs.map(recordOf));
        await writeInBatches(docs, (batch, { ref }) => batch.delete(ref));
        await afterPage?.(docs);
        more = docs.length === PAGE_SIZE;
    }
}
