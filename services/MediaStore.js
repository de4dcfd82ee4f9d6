/**
 * Holds photos and attachments. A deployment hands its own to `start`; test/contracts/mediaStore.js tests one.
 *
 * @typedef {object} MediaStore
 * @property {(file: MediaFile, albumId: string | null) => Promise<{ storageKey: string }>} upload
 *     Stores a file under a new key that cannot be guessed: at most 512 characters, and not starting with `kept:`.
 * @property {(storageKey: string) => string | Promise<string>} urlFor
 *     An address from which a member's device can load the file.
 * @property {(storageKey: string) => Promise<void>} remove
 *     Deletes the file. Removing what is already gone succeeds.
 *
 * @typedef {{ uri: string, name: string, mimeType: string }} MediaFile
 */
export const MediaStore = { name: 'MediaStore', methods: ['upload', 'urlFor', 'remove'] };
