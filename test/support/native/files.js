import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';

/** Writes a file to the phone's cache, as pickers do, and returns its address. */
export function cachedFile(content) {
    const file = new File(Paths.cache, randomUUID());
    file.write(content);
    return file.uri;
}
