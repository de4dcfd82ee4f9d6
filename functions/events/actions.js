export { answerFor, dropOut } from './answering.js';
export { cancelEvent, createEvent, editEvent } from './planning.js';
export { chaseReplies, sendEventUpdate } from './reminders.js';
