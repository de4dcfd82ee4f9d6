import { IN_ROUNDS, onWritten } from '../core/trigger.js';
import { settleAnswer } from './settle.js';

export const onRsvp = onWritten('communities/{communityId}/rsvps/{rsvpId}', settleAnswer, IN_ROUNDS);
