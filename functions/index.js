import * as actions from './actions.js';
import { callableFor } from './core/callable.js';

export const act = callableFor(actions);

export * from './members/triggers.js';
export * from './notifications/triggers.js';
export * from './schedule/triggers.js';
