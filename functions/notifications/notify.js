import { FieldValue } from 'firebase-admin/firestore';
import { collectionOf, db, idFrom, readAll, readEach, userRef, writeInBatches } from '../core/store.js';
import { asDate, DAY } from '../domain/time.js';

const LIFETIME = 90 * DAY;

const FEW = 30;

/** The members who need other than the usual. Long lists come fresh from the directory, so only the muted matter. */
function readExceptions(communityId, userIds, kind) {
    const members = collectionOf(communityId, 'members');
    if (userIds.length > FEW) return readAll(members.where('mutedKinds', 'array-contains', kind));
    return readEach(userIds.map((userId) => members.doc(userId)));
}

/**
 * Puts a notification in each person's inbox, but never in that of `actorId`, who brought it about. `cause` lists
 * what makes it unique: nobody is told twice of one cause. `path` is the screen to open, within the community.
 */
export async function notify(userIds, { communityId, kind, cause, actorId = null, title, body, path }) {
    const recipients = new Set(userIds);
    recipients.delete(actorId);
    if (recipients.size === 0) return;

    const causeId = idFrom(communityId, ...cause);
    const [told, members] = await Promise.all([
        db.collectionGroup('notifications').where('causeId', '==', causeId).select().get(),
        readExceptions(communityId, [...recipients], kind),
    ]);
    for (const { ref } of told.docs) recipients.delete(ref.parent.parent.id);
    for (const member of members) if (member?.status === 'removed') recipients.delete(member.id);
    const muted = new Set(members.filter((member) => member?.mutedKinds.includes(kind)).map(({ id }) => id));

    const dates = { createdAt: FieldValue.serverTimestamp(), expiresAt: asDate(Date.now() + LIFETIME) };
    const notification = { communityId, kind, causeId, actorId, title, body, path, ...dates };
    await writeInBatches([...recipients], (batch, userId) =>
        batch.set(userRef(userId).collection('notifications').doc(causeId), {
            ...notification,
            push: !muted.has(userId),
        }),
    );
}
