import { MAX_FILE_MEGABYTES, MAX_PHOTO_SIDE, MEGABYTE } from '../../functions/domain/photos';
import { Refusal } from '../../functions/domain/refusal';
import { excerpt } from '../../functions/domain/words';
import { sizeOf } from '../../utils/deviceFiles';
import { shrinkPicture } from '../../utils/shrinkPicture';
import { keepFile } from './keptFiles';

export const PDF = 'application/pdf';

const NAME_LENGTH = 80;

const nameOf = (file) => excerpt(file.name, NAME_LENGTH);

async function keepPicture(file, maxSide = MAX_PHOTO_SIDE) {
    const { uri, mimeType, width, height } = await shrinkPicture(file, maxSide).catch(() => {
        throw new Refusal(`“${nameOf(file)}” is not a picture that this device can open. Try a JPEG or PNG.`);
    });
    return { storageKey: await keepFile({ uri, mimeType }), mimeType, width, height };
}

async function keepPdf(file) {
    const size = await sizeOf(file.uri);
    if (size === 0) throw new Refusal(`“${nameOf(file)}” is empty.`);
    if (size > MAX_FILE_MEGABYTES * MEGABYTE) {
        throw new Refusal(`“${nameOf(file)}” is larger than ${MAX_FILE_MEGABYTES} MB.`);
    }
    return { storageKey: await keepFile(file), mimeType: PDF };
}

/** A chosen file as a photo kept on this device: `{ storageKey, width, height }`. */
export async function keepPhoto(file, maxSide) {
    const { mimeType, ...photo } = await keepPicture(file, maxSide);
    return photo;
}

/** A chosen picture or PDF as a kept attachment: `{ storageKey, name, mimeType }`, and a picture's size. */
export async function keepAttachment(file) {
    return { ...(await (file.mimeType === PDF ? keepPdf(file) : keepPicture(file))), name: nameOf(file) };
}
