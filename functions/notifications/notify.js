import { FieldValue } from 'firebase-admin/firestore';
import { collectionOf, db, idFrom, userRef, writeInBatches } from '../core/store.js';
import { asDate, DAY } from '../domain/time.js';

const LIFETIME = 90 * DAY;

/**
 * Puts a notification in each person's inbox, but never in that of `actorId`, who brought it about. `cause` lists
 * what makes it unique: nobody is told twice of one cause. `path` is the screen to open, within the community.
 */
export async function notify(userIds, { communityId, kind, cause, actorId = null, title, body, path }) {
    const recipients = new Set(userIds);
    recipients.delete(actorId);
    if (recipients.size === 0) return;

    const causeId = idFrom(communityId, ...cause);
    const [told, muting] = await Promise.all([
        db.collectionGroup('notifications').where('causeId', '==', causeId).select().get(),
        collectionOf(communityId, 'members').where('mutedKinds', 'array-contains', kind).select().get(),
    ]);
    for (const { ref } of told.docs) recipients.delete(ref.parent.parent.id);
    const muted = new Set(muting.docs.map((member) => member.id));

    const dates = { createdAt: FieldValue.serverTimestamp(), expiresAt: asDate(Date.now() + LIFETIME) };
    const notification = { communityId, kind, causeId, actorId, title, body, path, ...dates };
    await writeInBatches([...recipients], (batch, userId) =>
        batch.set(userRef(userId).collection('notifications').doc(causeId), {
            ...notification,
            push: !muted.has(userId),
        }),
    );
}
