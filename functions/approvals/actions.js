export * from './chains.js';
export * from './requests.js';
