import { getAuth } from 'firebase-admin/auth';
import { accountAction } from '../core/action.js';
import { deleteTree } from '../core/deleteTree.js';
import { db, read, readAll, userRef } from '../core/store.js';
import { handOverObjection } from '../domain/account.js';
import { refuseIf } from '../domain/refusal.js';
import { wrongCodesRef } from '../invites/codes.js';
import { membershipsOf } from '../members/spreadProfile.js';
import { erase } from './erase.js';
import { noteFiles, readNotedFiles } from './leftFiles.js';
import { eraseCommunity, leaveNameless, readSoleCharges } from './memberships.js';
import { eraseNestedWritings, eraseWritingsIn } from './writings.js';

async function eraseMentions(leaver) {
    await erase(leaver, db.collectionGroup('invites').where('email', '==', leaver.email));
    // In this order, since an announcement turns into notifications.
    await erase(leaver, db.collection('announcements').where('notice.actorId', '==', leaver.userId));
    await erase(leaver, db.collectionGroup('notifications').where('actorId', '==', leaver.userId));
}

async function eraseIdentity(leaver) {
    const { userId } = leaver;
    const profile = await read(userRef(userId));
    if (profile) await noteFiles(leaver, [profile]);
    await wrongCodesRef(userId).delete();
    await deleteTree(userRef(userId));
    try {
        await getAuth().deleteUser(userId);
    } catch (error) {
        if (error.code !== 'auth/user-not-found') throw error;
    }
}

export const listSoleCharges = accountAction({}, async ({ user }) =>
    readSoleCharges(await readAll(membershipsOf(user.id))),
);

/**
 * Each step works from what is still stored, and the sign-in goes last, so after a failure the person just asks again.
 * Returns the storage keys of this run and of earlier ones, for their device to remove.
 */
export const deleteAccount = accountAction({}, async ({ user, now }) => {
    const leaver = { userId: user.id, email: user.email, now };
    const memberships = await readAll(membershipsOf(user.id));
    refuseIf(handOverObjection((await readSoleCharges(memberships)).toHandOver));

    for (const { communityId, number } of memberships) {
        const member = { ...leaver, communityId, number };
        const communityRemains = await leaveNameless(member);
        await (communityRemains ? eraseWritingsIn(member) : eraseCommunity(member));
    }
    await eraseNestedWritings(leaver);
    await eraseMentions(leaver);
    await eraseIdentity(leaver);
    return { storageKeys: await readNotedFiles(user.id) };
});
