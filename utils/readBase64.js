import { File } from 'expo-file-system';

/** The bytes of a picked file, as base64. */
export const readBase64 = ({ uri }) => new File(uri).base64();
