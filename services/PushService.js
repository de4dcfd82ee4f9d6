/**
 * Carries notifications to a device while the app is closed. A deployment hands its own to `start`;
 * test/contracts/pushService.js tests one.
 *
 * @typedef {object} PushService
 * @property {(userId: string) => Promise<void>} register
 *     Records this device's token at `users/{userId}/deviceTokens/{endpointId}`.
 * @property {() => Promise<void>} unregister
 *     Deletes that record. Nothing is delivered afterwards.
 * @property {(handler: (message: PushMessage) => void) => () => void} onMessage
 *     Calls `handler` once for each message, until the returned function is called.
 *
 * @typedef {{ id: string, communityId: string, title: string, body: string, path: string }} PushMessage
 */
export const PushService = { name: 'PushService', methods: ['register', 'unregister', 'onMessage'] };
