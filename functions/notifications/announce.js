import { db, read } from '../core/store.js';
import { notify } from './notify.js';

/**
 * `notify`, as part of a transaction or batch: the news is committed together with the change that it tells of, and a
 * trigger spreads it, so that nobody waits for thousands of inboxes and a crash loses nothing.
 */
export function announce(writer, userIds, notice) {
    if (userIds.every((userId) => userId === notice.actorId)) return;
    writer.set(db.collection('announcements').doc(), { userIds, notice });
}

export async function spreadAnnouncement({ after }) {
    const ref = after && db.collection('announcements').doc(after.id);
    // It may have been spread already, or erased with its actor's account.
    if (!ref || !(await read(ref))) return;
    await notify(after.userIds, after.notice);
    await ref.delete();
}
