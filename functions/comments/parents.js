import { collectionOf } from '../core/store.js';
import { ITEM_TYPES } from '../domain/items.js';
import { excerpt } from '../domain/words.js';

/** What can be commented on: who always hears of a comment, and what the notice calls the thing. */
export const PARENTS = {
    post: { keepersOf: (post) => [post.authorId], nameOf: (post) => (post.poll ? 'a poll' : 'a post') },
    task: {
        keepersOf: (task) => [task.createdBy, ...task.assigneeIds],
        nameOf: (task) => `“${excerpt(task.title, 60)}”`,
    },
};

export const parentRef = ({ communityId, parentType, parentId }) =>
    collectionOf(communityId, ITEM_TYPES[parentType].collection).doc(parentId);

export const commentsOf = (place) => parentRef(place).collection('comments');

export const screenOf = ({ parentType, parentId }) => `${ITEM_TYPES[parentType].collection}/${parentId}`;
