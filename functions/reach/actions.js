import * as v from 'valibot';
import { memberAction } from '../core/action.js';
import { collectionOf, db, read, readEach, readExisting } from '../core/store.js';
import { addressedBy } from '../domain/audience.js';
import { id } from '../domain/fields.js';
import { ITEM_TYPES } from '../domain/items.js';
import { nudgeObjection } from '../domain/nudges.js';
import { peopleToNudge, reachIdOf, reachOf, RECEIPTS_PER_CALL } from '../domain/reach.js';
import { Refusal, refuseIf } from '../domain/refusal.js';
import { asDate } from '../domain/time.js';
import { readDirectory } from '../members/membership.js';
import { announce } from '../notifications/announce.js';
import { reachRef, writeReceipt } from './receipts.js';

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

export const nudgeUnseen = memberAction(
    { input: subjectSchema, role: 'organizer' },
    async ({ community, member, input, now }) => {
        const { itemType } = input;
        const [item, directory] = await Promise.all([
            readExisting(itemRef(community.id, input), itemType),
            readDirectory(community.id),
        ]);
        return db.runTransaction(async (transaction) => {
            const ref = reachRef(community.id, input);
            const record = await read(ref, transaction);
            refuseIf(nudgeObjection(record?.nudgedAt, now));
            const reach = reachOf({ itemType, item, record, directory });
            const userIds = peopleToNudge(reach, member).map((person) => person.id);
            if (userIds.length === 0) throw new Refusal('Everyone else has seen it.');

            transaction.set(ref, { nudgedAt: asDate(now) }, { merge: true });
            announce(transaction, userIds, {
                communityId: community.id,
                kind: 'reminders',
                cause: ['nudge', reachIdOf(input), now],
                actorId: member.id,
                title: `${member.name} asks you to look at this ${itemType}`,
                // A post is not quoted: its words must go when it does.
                body: item.title ?? 'You haven’t seen it yet.',
                path: `${ITEM_TYPES[itemType].collection}/${item.id}`,
            });
            return { count: userIds.length };
        });
    },
);
