import { IN_ROUNDS, onWritten } from '../core/trigger.js';
import { countVote } from './countVote.js';

export const onVote = onWritten('communities/{communityId}/posts/{postId}/votes/{userId}', countVote, IN_ROUNDS);
