import { onWritten } from '../core/trigger.js';
import { foldAction } from './foldAction.js';

export const onTaskAction = onWritten('communities/{communityId}/tasks/{taskId}/actions/{actionId}', foldAction);
