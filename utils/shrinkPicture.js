import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Image } from 'react-native';
import { fitWithin, MEGABYTE } from '../functions/domain/photos';
import { sizeOf } from './deviceFiles';

// At this quality even 2,048 px of pure noise takes under a third of the 10 MB allowed.
const JPEG = { format: SaveFormat.JPEG, compress: 0.8 };
const PNG = { format: SaveFormat.PNG };
const MAX_PNG_BYTES = MEGABYTE;

const measure = (uri) =>
    new Promise((resolve, reject) => Image.getSize(uri, (width, height) => resolve({ width, height }), reject));

async function save(image, encoding) {
    const { uri, width, height } = await image.saveAsync(encoding);
    return { uri, width, height, mimeType: `image/${encoding.format}` };
}

/**
 * An upright copy of a picture, at most `maxSide` wide and high. Only the pixels are copied, so the place where it was
 * taken stays behind. A small PNG stays one, since JPEG would blacken what is transparent.
 */
export async function shrinkPicture({ uri, mimeType }, maxSide) {
    const size = await measure(uri);
    const context = ImageManipulator.manipulate(uri);
    if (Math.max(size.width, size.height) > maxSide) context.resize(fitWithin(size, maxSide));
    const image = await context.renderAsync();
    try {
        const png = mimeType === 'image/png' && (await save(image, PNG));
        return png && (await sizeOf(png.uri)) <= MAX_PNG_BYTES ? png : await save(image, JPEG);
    } finally {
        image.release();
        context.release();
    }
}
