import * as ImagePicker from 'expo-image-picker';
import { Refusal } from '../functions/domain/refusal';

const SOURCES = {
    camera: { ask: ImagePicker.requestCameraPermissionsAsync, open: () => ImagePicker.launchCameraAsync() },
    library: {
        ask: ImagePicker.requestMediaLibraryPermissionsAsync,
        open: (room) =>
            ImagePicker.launchImageLibraryAsync({
                allowsMultipleSelection: room > 1,
                selectionLimit: room,
                orderedSelection: true,
            }),
    },
};

export const isLibraryDenied = async () => (await ImagePicker.getMediaLibraryPermissionsAsync()).status === 'denied';

/** What the person chose from the 'camera' or 'library', each `{ uri, name, mimeType }`; null if access is denied. */
export async function pickPictures(source, room) {
    if (!(await SOURCES[source].ask()).granted) return null;
    const { assets } = await SOURCES[source].open(room).catch(() => {
        throw new Refusal(
            source === 'camera' ? 'The camera is not available.' : 'Only pictures can be added, such as JPEG or PNG.',
        );
    });
    return (assets ?? []).map(({ uri, fileName, mimeType }) => ({ uri, name: fileName ?? 'Photo', mimeType }));
}
