import { fileName } from './fileName';

export async function saveFile({ title, extension, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: `${mimeType};charset=utf-8` }));
    Object.assign(document.createElement('a'), { href, download: fileName(title, extension) }).click();
    setTimeout(() => URL.revokeObjectURL(href));
}
