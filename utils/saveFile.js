import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fileName } from './fileName';

/** Hands a text file to the person: the share sheet on a phone, a download in a browser. */
export async function saveFile({ title, extension, mimeType, text }) {
    const file = new File(Paths.cache, fileName(title, extension));
    file.write(text);
    await shareAsync(file.uri, { mimeType });
}
