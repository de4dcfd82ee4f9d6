import { isEqual } from 'es-toolkit';
import { db, read, readAll, userRef } from '../core/store.js';
import { profileCopy } from './admission.js';
import { saveMembers } from './membership.js';

export const membershipsOf = (userId) => db.collectionGroup('members').where('userId', '==', userId);

/** Carries a new name, photo or notification preference into each of the person's communities. */
export async function spreadProfile({ userId, before, after }) {
    if (!before || !after || isEqual(profileCopy(before), profileCopy(after))) return;
    await db.runTransaction(async (transaction) => {
        const profile = await read(userRef(userId), transaction);
        if (!profile) return;
        for (const member of await readAll(membershipsOf(userId).where('status', '==', 'active'), transaction)) {
            saveMembers(transaction, member.communityId, [{ ...member, ...profileCopy(profile) }]);
        }
    });
}
