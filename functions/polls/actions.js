import * as v from 'valibot';
import { memberAction } from '../core/action.js';
import { db, readExisting } from '../core/store.js';
import { id } from '../domain/fields.js';
import { closingObjection, isClosed } from '../domain/polls.js';
import { refuseIf } from '../domain/refusal.js';
import { asDate } from '../domain/time.js';
import { postRef } from '../posts/refs.js';

export const closePoll = memberAction({ input: v.object({ postId: id }) }, ({ community, member, input, now }) =>
    db.runTransaction(async (transaction) => {
        const ref = postRef(community.id, input.postId);
        const post = await readExisting(ref, 'post', transaction);
        refuseIf(closingObjection(member, post));
        if (!isClosed(post.poll, now)) transaction.update(ref, { 'poll.closesAt': asDate(now) });
    }),
);
