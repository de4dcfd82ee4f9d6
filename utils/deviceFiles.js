import { Directory, File, Paths } from 'expo-file-system';

/** One person's files on this device, by name. They last over restarts. */
export function deviceFiles(userId) {
    const folder = new Directory(Paths.document, 'kept', userId);
    return {
        async keep(name, uri) {
            folder.create({ intermediates: true, idempotent: true });
            await new File(uri).move(new File(folder, name));
        },
        // Worked out each time, since iOS moves the document directory when the app is updated.
        uriOf: async (name) => new File(folder, name).uri,
        async removeWhere(matches) {
            if (!folder.exists) return;
            for (const file of folder.list()) if (matches(file.name)) file.delete();
        },
    };
}

export const sizeOf = async (uri) => new File(uri).size;
