import * as v from 'valibot';
import { read } from '../core/store.js';
import { peopleIn } from '../domain/audience.js';
import { id } from '../domain/fields.js';
import { ITEM_TYPES } from '../domain/items.js';
import { summaryOf } from '../domain/posts.js';
import { groupRef } from '../groups/existing.js';
import { readDirectory } from '../members/membership.js';
import { notify } from '../notifications/notify.js';
import { retract } from '../notifications/retract.js';
import { postRef } from './refs.js';
import { removePost } from './removePost.js';

const wellFormed = v.object({
    authorId: id,
    body: v.string(),
    photos: v.array(v.unknown()),
    poll: v.nullable(v.object({ question: v.string() })),
    targetGroupIds: v.array(id),
});

const causeOf = (postId) => ['post', postId];

async function tellAudience(communityId, post) {
    const [directory, group] = await Promise.all([
        readDirectory(communityId),
        post.targetGroupIds.length === 1 && read(groupRef(communityId, post.targetGroupIds[0])),
    ]);
    const audience = peopleIn(ITEM_TYPES.post.audienceOf(post), directory).map((person) => person.id);
    const deed = `${directory.person(post.authorId).name} ${post.poll ? 'started a poll' : 'posted'}`;
    await notify(audience, {
        communityId,
        kind: 'posts',
        cause: causeOf(post.id),
        actorId: post.authorId,
        title: group ? `${deed} in ${group.name}` : deed,
        body: summaryOf(post),
        path: `posts/${post.id}`,
    });
}

export async function followPost({ communityId, postId, before, after }) {
    const cameOrWent = Boolean(before) !== Boolean(after);
    if (!cameOrWent) return;
    const ref = postRef(communityId, postId);
    const post = await read(ref);
    if (v.is(wellFormed, post)) await tellAudience(communityId, post);

    // It may have gone while people were being told, and a comment or a count may have landed while it was going.
    if (!(await read(ref))) await Promise.all([retract(communityId, causeOf(postId)), removePost(communityId, postId)]);
}
