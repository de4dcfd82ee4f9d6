// A browser has no document directory, so there the file server holds the only copy.
export { createServedMedia as createLocalMedia } from './servedMedia.mjs';
