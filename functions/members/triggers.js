import { onWritten } from '../core/trigger.js';
import { followMemberChange } from './followMemberChange.js';
import { spreadProfile } from './spreadProfile.js';

export const onProfile = onWritten('users/{userId}', spreadProfile);

export const onMember = onWritten('communities/{communityId}/members/{userId}', followMemberChange);
