import { db, idFrom } from '../core/store.js';
import { notify } from './notify.js';

/**
 * `notify`, as part of a transaction or batch: the news is committed together with the change that it tells of, and a
 * trigger spreads it, so that nobody waits for thousands of inboxes and a crash loses nothing.
 */
export function announce(writer, userIds, notice) {
    if (userIds.every((userId) => userId === notice.actorId)) return;
    writer.set(db.collection('announcements').doc(idFrom(notice.communityId, ...notice.cause)), { userIds, notice });
}

export async function spreadAnnouncement({ after }) {
    if (!after) return;
    await notify(after.userIds, after.notice);
    await db.collection('announcements').doc(after.id).delete();
}
