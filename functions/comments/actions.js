import * as v from 'valibot';
import { memberAction } from '../core/action.js';
import { db, read } from '../core/store.js';
import { id } from '../domain/fields.js';
import { excerpt } from '../domain/words.js';
import { announce } from '../notifications/announce.js';
import { commentsOf, PARENTS, screenOf } from './parents.js';

export const takeDownComment = memberAction(
    {
        input: v.object({ parentType: v.picklist(Object.keys(PARENTS)), parentId: id, commentId: id }),
        role: 'organizer',
    },
    ({ community, member, input }) =>
        db.runTransaction(async (transaction) => {
            const ref = commentsOf({ ...input, communityId: community.id }).doc(input.commentId);
            const comment = await read(ref, transaction);
            if (!comment) return;
            transaction.delete(ref);
            announce(transaction, [comment.authorId], {
                communityId: community.id,
                kind: 'community',
                cause: ['comment taken down', ref.path],
                actorId: member.id,
                title: 'An organizer took down your comment',
                body: excerpt(comment.body),
                path: screenOf(input),
            });
        }),
);
