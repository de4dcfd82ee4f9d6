import * as actions from './actions.js';
import { callableFor } from './core/callable.js';

export const act = callableFor(actions);

export * from './albums/triggers.js';
export * from './chat/triggers.js';
export * from './comments/triggers.js';
export * from './events/triggers.js';
export * from './members/triggers.js';
export * from './notifications/triggers.js';
export * from './polls/triggers.js';
export * from './posts/triggers.js';
export * from './schedule/triggers.js';
export * from './tasks/triggers.js';
