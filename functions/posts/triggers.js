import { FANS_OUT, onWritten } from '../core/trigger.js';
import { followPost } from './followPost.js';

export const onPost = onWritten('communities/{communityId}/posts/{postId}', followPost, FANS_OUT);
