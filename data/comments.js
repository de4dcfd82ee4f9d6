import { ITEM_TYPES } from '../functions/domain/items';
import { ask } from './ask';
import { newId, nextSequence } from './ids';
import { inCommunity, myId } from './session';
import { enqueue } from './sync/outbox';
import { usePages } from './sync/usePages';
import { SERVER_TIME } from './sync/values';

const PAGE_SIZE = 30;

const commentsPath = ({ parentType, parentId }, ...below) =>
    inCommunity(ITEM_TYPES[parentType].collection, parentId, 'comments', ...below);

/** The comments on a `{ parentType, parentId }`, newest first. */
export const useComments = (parent) =>
    usePages({
        path: commentsPath(parent),
        orderBy: [
            ['createdAt', 'desc'],
            ['sequence', 'desc'],
        ],
        limit: PAGE_SIZE,
    });

export const addComment = (parent, body) =>
    enqueue({
        label: 'Your comment',
        text: body,
        ifRefused: `The ${parent.parentType} was deleted, or is no longer shared with you.`,
        write: {
            mode: 'set',
            path: commentsPath(parent, newId()),
            data: { ...parent, authorId: myId(), body, sequence: nextSequence(), createdAt: SERVER_TIME },
        },
    });

export const deleteComment = (comment) =>
    enqueue({
        label: 'The deletion of your comment',
        write: { mode: 'delete', path: commentsPath(comment, comment.id) },
    });

export const takeDownComment = ({ parentType, parentId, id }) =>
    ask('takeDownComment', { parentType, parentId, commentId: id });
