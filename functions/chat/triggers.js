import { onWritten } from '../core/trigger.js';
import { followMessage } from './followMessage.js';

export const onMessage = onWritten('communities/{communityId}/threads/{threadId}/messages/{messageId}', followMessage);
