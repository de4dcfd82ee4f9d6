import { idFrom, writeInBatches } from '../../functions/core/store.js';
import { EVERYONE, NOBODY } from '../../functions/domain/audience.js';
import { addressingOf } from '../../functions/domain/posts.js';
import { asDate, DAY, HOUR, MINUTE } from '../../functions/domain/time.js';
import { countVote } from '../../functions/polls/countVote.js';
import { postRef } from '../../functions/posts/refs.js';

/** A post as its author's app writes it, to the groups in `groupIds` or else to everyone. */
export const postBy = (author, { body = '', photos = [], poll = null, groupIds, at = Date.now() }) => ({
    ...addressingOf(groupIds ? { ...NOBODY, groupIds } : EVERYONE, author.id),
    body,
    photos,
    poll: poll && { multiChoice: false, anonymous: false, ...poll, closesAt: asDate(poll.closesAt) },
    createdAt: asDate(at),
});

export const commentBy = (author, { parentType = 'post', parentId, body, at = Date.now() }) => ({
    parentType,
    parentId,
    authorId: author.id,
    body,
    sequence: at,
    createdAt: asDate(at),
});

export const voteBy = (voter, optionIds, at = Date.now()) => ({ userId: voter.id, optionIds, votedAt: asDate(at) });

const postsUpTo = (now) => [
    {
        by: 'dana',
        at: now - 12 * DAY,
        body: '## New here? Start with this\n\nWe meet at **Mill Bridge car park** most Saturdays at nine, and we are done by half past twelve.\n\n- Gloves, pickers and bags are provided\n- Wear boots that can get wet\n- Under-16s come with an adult\n- Leave needles and broken glass where they are, and call an organizer\n\nAnswer each invitation, even with a no: it tells us how much kit to load.\n\nIf you can drive or tow, ask Maya to add you to Drivers. If you would rather plant than pick, the Bank Team would love to have you.',
    },
    {
        by: 'dana',
        at: now - 8 * DAY,
        poll: {
            question: 'How do our Saturday shifts feel?',
            options: ['Too short', 'About right', 'Too long'],
            anonymous: true,
            closesAt: now - 4 * DAY,
        },
        votes: { jonas: [1], amir: [1], bea: [2], lena: [1], hugo: [0], ruth: [2], owen: [1] },
    },
    {
        by: 'bea',
        to: 'bank',
        at: now - 3 * DAY,
        body: 'All 60 willow cuttings on the north bank have taken. We need two more watering cans, if anyone has spares.',
        comments: [['hugo', 'I have one. I’ll leave it at the depot.']],
    },
    {
        by: 'maya',
        to: 'drivers',
        at: now - 2 * DAY,
        body: 'The recycling centre will take our metal if we bring it ourselves.',
        poll: {
            question: 'Which evenings could you tow the trailer?',
            options: ['Tuesday', 'Wednesday', 'Thursday'],
            multiChoice: true,
        },
        votes: { amir: [0, 2], kofi: [2], grace: [1, 2] },
    },
    {
        by: 'maya',
        at: now - 26 * HOUR,
        pinned: true,
        body: 'The towpath is closed for repairs this month. Please use the **north gate**.',
    },
    {
        by: 'jonas',
        to: 'crew',
        at: now - 7 * HOUR,
        body: 'Someone left a green flask and a very good hat in my car. I’ll bring both on Saturday.',
        comments: [['lena', 'The hat is mine! Thank you 🙏']],
    },
    {
        by: 'dana',
        to: 'crew',
        at: now - 2 * HOUR,
        body: 'Last weekend we pulled **412 kg** out of the river. Thank you all!',
        poll: {
            question: 'Where should we go next month?',
            options: ['Heron Island', 'The old weir'],
            closesAt: new Date(now + 3 * DAY).setHours(18, 0, 0, 0),
        },
        votes: { dana: [0], maya: [0], amir: [1], bea: [0], kofi: [1], lena: [0], sora: [0], tom: [1] },
        comments: [
            ['amir', 'A third of that was one shopping trolley.'],
            ['sora', 'Can we reach Heron Island without the kayaks?'],
            ['dana', 'Yes, the footbridge opens again next week.'],
        ],
    },
];

export async function seedPosts({ communityId, people, groups, as, now }) {
    for (const { by, to, pinned, votes = {}, comments = [], ...post } of postsUpTo(now)) {
        const postId = idFrom(by, post.at);
        const ref = postRef(communityId, postId);
        await ref.set(postBy(people[by], { ...post, groupIds: to && [groups[to]] }));
        if (pinned) await as(people[by], 'pinPost', { postId, pinned });

        await writeInBatches([...comments.entries()], (batch, [index, [name, body]]) => {
            const at = post.at + (index + 1) * 20 * MINUTE;
            batch.set(ref.collection('comments').doc(), commentBy(people[name], { parentId: postId, body, at }));
        });

        const cast = Object.entries(votes).map(([name, optionIds]) => voteBy(people[name], optionIds, post.at + HOUR));
        await writeInBatches(cast, (batch, vote) => batch.set(ref.collection('votes').doc(vote.userId), vote));
        await Promise.all(cast.map(({ userId }) => countVote({ communityId, postId, userId })));
    }
}
