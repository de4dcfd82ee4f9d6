import { onWritten } from '../core/trigger.js';
import { settleAnswer } from './settle.js';

// Few instances with many deliveries each, so that a rush on one event is settled in batches.
export const onRsvp = onWritten('communities/{communityId}/rsvps/{rsvpId}', settleAnswer, {
    concurrency: 500,
    maxInstances: 3,
    memory: '512MiB',
});
