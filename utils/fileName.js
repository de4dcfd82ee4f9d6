const MAX_LENGTH = 60;

/** A name that every file system takes, from a title that someone typed. */
export function fileName(title, extension) {
    const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['Goodturn'];
    return `${[...words.join('-')].slice(0, MAX_LENGTH).join('')}.${extension}`;
}
