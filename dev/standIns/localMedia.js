import { Directory, File, Paths } from 'expo-file-system';
import { createServedMedia } from './servedMedia.mjs';

/** A MediaStore with no vendor: it keeps files under the document directory, and shares them through the file server. */
export function createLocalMedia(origin) {
    const served = createServedMedia(origin, (uri) => new File(uri).bytes());
    const folder = new Directory(Paths.document, 'media');
    const copyOf = (storageKey) => new File(folder, encodeURIComponent(storageKey));

    return {
        async upload(file) {
            const { storageKey } = await served.upload(file);
            folder.create({ intermediates: true, idempotent: true });
            await new File(file.uri).copy(copyOf(storageKey));
            return { storageKey };
        },
        urlFor(storageKey) {
            const copy = copyOf(storageKey);
            // A PDF opens in another app, which cannot read this one's files.
            return copy.exists && !storageKey.endsWith('.pdf') ? copy.uri : served.urlFor(storageKey);
        },
        async remove(storageKey) {
            await served.remove(storageKey);
            const copy = copyOf(storageKey);
            if (copy.exists) copy.delete();
        },
    };
}
