import { onWritten } from '../core/trigger.js';
import { followPostComment, followTaskComment } from './followComment.js';

const commentsUnder = (collection) => `communities/{communityId}/${collection}/{parentId}/comments/{commentId}`;

export const onPostComment = onWritten(commentsUnder('posts'), followPostComment);

export const onTaskComment = onWritten(commentsUnder('tasks'), followTaskComment);
