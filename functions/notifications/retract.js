import { db, idFrom, writeInBatches } from '../core/store.js';

/** Takes the notifications of one `cause` out of every inbox, since they quote something that was deleted. */
export async function retract(communityId, cause) {
    const causeId = idFrom(communityId, ...cause);
    const { docs } = await db.collectionGroup('notifications').where('causeId', '==', causeId).select().get();
    await writeInBatches(docs, (batch, { ref }) => batch.delete(ref));
}
