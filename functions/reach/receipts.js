import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { deleteTree } from '../core/deleteTree.js';
import { collectionOf, db } from '../core/store.js';
import { bitOf, reachIdOf } from '../domain/reach.js';
import { asDate } from '../domain/time.js';

/** A `subject` is `{ itemType, itemId }`. */
export const reachRef = (communityId, subject) => collectionOf(communityId, 'reach').doc(reachIdOf(subject));

/** The receipt can be created only once, so the member's bit is added only once, and nobody waits for a lock. */
export async function writeReceipt(communityId, subject, member, now) {
    const reach = reachRef(communityId, subject);
    const { word, mask } = bitOf(member);
    try {
        await db
            .batch()
            .create(reach.collection('receipts').doc(member.id), { ...subject, userId: member.id, seenAt: asDate(now) })
            .set(reach, { seen: { [word]: FieldValue.increment(mask) } }, { merge: true })
            .commit();
    } catch (error) {
        if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
    }
}

export const removeReach = (communityId, itemType, itemId) => deleteTree(reachRef(communityId, { itemType, itemId }));
