import { onWritten } from '../core/trigger.js';
import { countVote } from './countVote.js';

// Few instances with many deliveries each, so that a burst of votes is counted together.
export const onVote = onWritten('communities/{communityId}/posts/{postId}/votes/{userId}', countVote, {
    concurrency: 500,
    maxInstances: 3,
});
