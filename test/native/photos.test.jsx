import { waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Image, Linking } from 'react-native';
import { originOf } from '../../dev/standIns/origins';
import { backend, findControl, openApp, press, sees } from '../support/native/app';
import { cachedFile } from '../support/native/files';

jest.mock('expo-image-picker', () => ({
    getMediaLibraryPermissionsAsync: jest.fn(),
    requestMediaLibraryPermissionsAsync: jest.fn(),
    requestCameraPermissionsAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
    launchCameraAsync: jest.fn(),
}));

const permission = (status) => ({ status, granted: status === 'granted' });

/** The system's answers: how photo access stands `before` anyone is asked, and what the person says when they are. */
function answerPermissions(answer, before = 'undetermined') {
    ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue(permission(before));
    ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue(permission(answer));
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue(permission(answer));
}

/** A 12-megapixel camera, and an encoder whose files hold their own size as text. */
function fitCamera() {
    let size = { width: 3024, height: 4032 };
    ImagePicker.launchCameraAsync.mockResolvedValue({ assets: [{ uri: cachedFile('raw'), mimeType: 'image/heic' }] });
    jest.spyOn(Image, 'getSize').mockImplementation((uri, onSize) => onSize(size.width, size.height));
    const saveAsync = async () => ({ ...size, uri: cachedFile(`${size.width} by ${size.height}`) });
    ImageManipulator.manipulate.mockReturnValue({
        resize: (smaller) => (size = smaller),
        renderAsync: async () => ({ saveAsync, release() {} }),
        release() {},
    });
}

async function openAlbum() {
    const world = await backend.createWorld();
    const { albumId } = await world.as(world.vera, 'createAlbum', { title: 'Harvest', groupId: null });
    await openApp(world.vera, world.href(`albums/${albumId}`));
    return { world, photos: () => world.readAll(`albums/${albumId}/photos`) };
}

test('check 11: with photo access denied, Add photo explains it and links to Settings', async () => {
    answerPermissions('denied', 'denied');
    const world = await backend.createWorld();
    await openApp(world.vera, world.href('profile'));
    await press('Add photo');
    await sees('Goodturn can’t see your photos');
    await press('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    expect(ImagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
    expect(await findControl('Add photo')).toBeEnabled();
});

test('saying no when the phone asks is explained for the library and for the camera', async () => {
    answerPermissions('denied');
    await openAlbum();
    await press('Add photos');
    await press('Choose from library');
    await sees('Goodturn can’t see your photos');
    await press('Take a photo');
    await sees('Goodturn can’t use your camera');
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('a photo from the camera is shrunk, uploaded, let go of and shown in the viewer', async () => {
    answerPermissions('granted');
    fitCamera();
    const { world, photos } = await openAlbum();
    await press('Add photos');
    await press('Take a photo');
    await waitFor(async () => expect(await photos()).toMatchObject([{ width: 1536, height: 2048 }]));

    const [{ storageKey }] = await photos();
    expect(await (await fetch(`${originOf('media')}/${storageKey}`)).text()).toBe('1536 by 2048');
    await waitFor(() => expect(new Directory(Paths.document, 'kept', world.vera.id).list()).toEqual([]));
    await press('Photo 1, by Vera Novak');
    await sees('1 of 1');
});
