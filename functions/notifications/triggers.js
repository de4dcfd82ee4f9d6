import { FANS_OUT, onWritten } from '../core/trigger.js';
import { spreadAnnouncement } from './announce.js';

export const onAnnouncement = onWritten('announcements/{announcementId}', spreadAnnouncement, FANS_OUT);
