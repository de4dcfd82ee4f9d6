import { collectionOf, readAll } from '../../functions/core/store.js';
import { ITEM_TYPES } from '../../functions/domain/items.js';
import { RECEIPTS_PER_CALL } from '../../functions/domain/reach.js';
import { MINUTE } from '../../functions/domain/time.js';
import { SAMPLE_ACCOUNTS } from './accounts.mjs';

const RARELY_ONLINE = ['yuki', 'elias', 'paul'];

/** Most people have opened most things, and a few have opened nothing. */
export async function seedReach({ communityId, people, as, now }) {
    const regulars = Object.keys(people).filter((name) => !RARELY_ONLINE.includes(name));
    for (const [itemType, { collection }] of Object.entries(ITEM_TYPES)) {
        const all = await readAll(collectionOf(communityId, collection).select().limit(RECEIPTS_PER_CALL));
        for (const [turn, name] of regulars.entries()) {
            const opened = all.filter((_, index) => turn < SAMPLE_ACCOUNTS.length || (index + turn) % 7 !== 0);
            const items = opened.map(({ id }) => ({ itemType, itemId: id }));
            await as(people[name], 'recordSeen', { items }, now - (turn + 1) * 4 * MINUTE);
        }
    }
}
