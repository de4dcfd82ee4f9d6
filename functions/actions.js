export * from './communities/actions.js';
export * from './groups/actions.js';
export * from './invites/actions.js';
export * from './members/actions.js';
