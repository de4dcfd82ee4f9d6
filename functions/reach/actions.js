import * as v from 'valibot';
import { memberAction } from '../core/action.js';
import { collectionOf, readEach } from '../core/store.js';
import { addressedBy } from '../domain/audience.js';
import { id } from '../domain/fields.js';
import { ITEM_TYPES } from '../domain/items.js';
import { RECEIPTS_PER_CALL } from '../domain/reach.js';
import { writeReceipt } from './receipts.js';

const subjectSchema = v.object({ itemType: v.picklist(Object.keys(ITEM_TYPES)), itemId: id });

const itemRef = (communityId, { itemType, itemId }) =>
    collectionOf(communityId, ITEM_TYPES[itemType].collection).doc(itemId);

/** Items that are gone, or are not addressed to the caller, are passed over: the call may have waited offline. */
export const recordSeen = memberAction(
    { input: v.object({ items: v.pipe(v.array(subjectSchema), v.maxLength(RECEIPTS_PER_CALL)) }) },
    async ({ community, member, input, now }) => {
        const items = await readEach(input.items.map((subject) => itemRef(community.id, subject)));
        const addressed = input.items.filter(
            ({ itemType }, index) => items[index] && addressedBy(ITEM_TYPES[itemType].audienceOf(items[index]))(member),
        );
        await Promise.all(addressed.map((subject) => writeReceipt(community.id, subject, member, now)));
    },
);
