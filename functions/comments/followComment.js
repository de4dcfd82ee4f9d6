import { union } from 'es-toolkit';
import * as v from 'valibot';
import { db, read, readAll, readEach } from '../core/store.js';
import { id } from '../domain/fields.js';
import { isOrganizer } from '../domain/permissions.js';
import { isAmongReaders } from '../domain/posts.js';
import { excerpt } from '../domain/words.js';
import { readActiveMembers } from '../members/membership.js';
import { notify } from '../notifications/notify.js';
import { retract } from '../notifications/retract.js';
import { commentsOf, parentRef, PARENTS, screenOf } from './parents.js';

// Whoever wrote one of the last comments is still part of the conversation.
const CONVERSATION_LENGTH = 20;

const wellFormed = v.object({ authorId: id, body: v.string(), createdAt: v.number() });

const causeOf = ({ parentType, parentId, commentId }) => ['comment', parentType, parentId, commentId];

async function tellConversation(place, parent, comment) {
    const { keepersOf, nameOf } = PARENTS[place.parentType];
    const earlier = await readAll(
        commentsOf(place).orderBy('createdAt', 'desc').startAt(new Date(comment.createdAt)).limit(CONVERSATION_LENGTH),
    );
    const speakerIds = [comment, ...earlier].filter((one) => v.is(wellFormed, one)).map((one) => one.authorId);
    const members = await readActiveMembers(place.communityId, union(keepersOf(parent), speakerIds));
    const author = members.find((member) => member.id === comment.authorId);
    if (!author) return;
    const readerIds = members
        .filter((member) => isOrganizer(member) || isAmongReaders(member, parent))
        .map((member) => member.id);
    await notify(readerIds, {
        communityId: place.communityId,
        kind: 'comments',
        cause: causeOf(place),
        actorId: author.id,
        title: `${author.name} commented on ${nameOf(parent)}`,
        body: excerpt(comment.body),
        path: screenOf(place),
    });
}

const recount = (place) =>
    db.runTransaction(async (transaction) => {
        const post = await read(parentRef(place), transaction);
        if (!post) return;
        const { count } = (await transaction.get(commentsOf(place).count())).data();
        if (count !== post.commentCount) transaction.update(parentRef(place), { commentCount: count });
    });

async function keepInboxesTrue(place) {
    const ref = commentsOf(place).doc(place.commentId);
    const [parent, comment] = await readEach([parentRef(place), ref]);
    if (parent && v.is(wellFormed, comment)) await tellConversation(place, parent, comment);
    // Read again, since it may have gone while people were being told.
    if (!(await read(ref))) await retract(place.communityId, causeOf(place));
}

export async function followPostComment(change) {
    const place = { ...change, parentType: 'post' };
    await Promise.all([recount(place), keepInboxesTrue(place)]);
}

export const followTaskComment = (change) => keepInboxesTrue({ ...change, parentType: 'task' });
