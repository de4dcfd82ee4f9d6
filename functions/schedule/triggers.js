import { onSchedule } from 'firebase-functions/scheduler';
import { sweep } from './sweep.js';

export const everyMinute = onSchedule('every 1 minutes', () => sweep(Date.now()));
