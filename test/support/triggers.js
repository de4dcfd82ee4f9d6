import { followMessage } from '../../functions/chat/followMessage.js';
import { followPostComment } from '../../functions/comments/followComment.js';
import { db, recordOf } from '../../functions/core/store.js';
import { settleAnswer } from '../../functions/events/settle.js';
import { countVote } from '../../functions/polls/countVote.js';
import { followPost } from '../../functions/posts/followPost.js';
import { foldAction } from '../../functions/tasks/foldAction.js';

/** Each owned collection's handler, and the names of the ids in its path below the community. */
const HANDLERS = {
    rsvps: [settleAnswer],
    posts: [followPost, 'postId'],
    comments: [followPostComment, 'parentId', 'commentId'],
    votes: [countVote, 'postId', 'userId'],
    messages: [followMessage, 'threadId'],
    actions: [foldAction, 'taskId'],
};

/** `collect()` puts the triggers of a world’s new writes in `undelivered`, to be called when and as often as a test likes. */
export function holdTriggers(world) {
    const undelivered = [];
    const versions = new Map();

    function hold(handler, names, doc) {
        const ids = doc.ref.path.split('/').filter((_, index) => index % 2 === 1);
        if (ids[0] !== world.id || versions.get(doc.ref.path)?.updateTime >= doc.updateTime) return;
        const params = Object.fromEntries(['communityId', ...names].map((name, index) => [name, ids[index]]));
        const before = versions.has(doc.ref.path) ? recordOf(versions.get(doc.ref.path)) : null;
        versions.set(doc.ref.path, doc);
        undelivered.push(() => handler({ ...params, before, after: recordOf(doc), now: Date.now() }));
    }

    async function collect() {
        for (const [collection, [handler, ...names]] of Object.entries(HANDLERS)) {
            for (const doc of (await db.collectionGroup(collection).get()).docs) hold(handler, names, doc);
        }
    }

    return { undelivered, collect };
}
