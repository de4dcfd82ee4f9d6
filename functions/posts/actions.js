import { FieldValue } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { memberAction } from '../core/action.js';
import { db, read, readExisting } from '../core/store.js';
import { id } from '../domain/fields.js';
import { roleObjection } from '../domain/permissions.js';
import { summaryOf } from '../domain/posts.js';
import { refuseIf } from '../domain/refusal.js';
import { asDate } from '../domain/time.js';
import { notify } from '../notifications/notify.js';
import { postRef } from './refs.js';
import { removePost } from './removePost.js';

export const pinPost = memberAction(
    { input: v.object({ postId: id, pinned: v.boolean() }), role: 'organizer' },
    ({ community, input, now }) =>
        db.runTransaction(async (transaction) => {
            const ref = postRef(community.id, input.postId);
            await readExisting(ref, 'post', transaction);
            transaction.update(ref, { pinnedAt: input.pinned ? asDate(now) : FieldValue.delete() });
        }),
);

/** An author deletes their post, or an organizer takes it down and its author is told. */
export const deletePost = memberAction({ input: v.object({ postId: id }) }, async ({ community, member, input }) => {
    const post = await read(postRef(community.id, input.postId));
    if (!post) return { storageKeys: [] };
    if (post.authorId !== member.id) refuseIf(roleObjection(member, 'organizer', 'take down other people’s posts'));
    const storageKeys = await removePost(community.id, post.id);
    await notify([post.authorId], {
        communityId: community.id,
        kind: 'community',
        cause: ['post taken down', post.id],
        actorId: member.id,
        title: 'An organizer took down your post',
        body: summaryOf(post),
        path: '',
    });
    return { storageKeys };
});
