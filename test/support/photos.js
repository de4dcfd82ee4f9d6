import { expect } from '@playwright/test';
import { originOf } from '../../dev/runner/visitors.mjs';

/** A picture file drawn by the visitor's browser: red on its left half and blue on its right. */
export async function drawPicture({ page }, { width = 320, height = 240, mimeType = 'image/jpeg' } = {}) {
    const dataUrl = await page.evaluate(
        ([size, type]) => {
            const canvas = Object.assign(document.createElement('canvas'), size);
            const pen = canvas.getContext('2d');
            for (const [half, colour] of ['red', 'blue'].entries()) {
                pen.fillStyle = colour;
                pen.fillRect((half * size.width) / 2, 0, size.width / 2, size.height);
            }
            return canvas.toDataURL(type);
        },
        [{ width, height }, mimeType],
    );
    return { name: `river.${mimeType.split('/')[1]}`, mimeType, buffer: Buffer.from(dataUrl.split(',')[1], 'base64') };
}

/** Presses a button, and answers the file chooser that it opens. */
export async function chooseFiles(visitor, buttonName, files) {
    const [chooser] = await Promise.all([visitor.page.waitForEvent('filechooser'), visitor.press(buttonName)]);
    await chooser.setFiles(files);
}

export async function addPhotos(visitor, count = 1, buttonName = /^Add photos?$/) {
    await chooseFiles(visitor, buttonName, Array(count).fill(await drawPicture(visitor)));
}

/** Waits until the picture inside `locator` has really loaded. */
export const expectLoaded = (locator) =>
    expect
        .poll(() => locator.locator('img').evaluateAll((images) => images.some((image) => image.naturalWidth > 0)))
        .toBe(true);

export const storedUrl = (storageKey) => `${originOf('media')}/${storageKey}`;

export const expectRemoved = (storageKey) =>
    expect.poll(async () => (await fetch(storedUrl(storageKey))).status).toBe(404);

/**
 * Has the file server turn down the visitor's uploads, until the returned function is called. Routes are lost when a
 * service worker takes over an open page, so it has to be blocked or in control already.
 */
export async function failUploads(visitor) {
    const uploads = `${originOf('media')}/`;
    await visitor.page.route(uploads, (route) => {
        visitor.expectRefusal();
        return route.fulfill({ status: 429, headers: { 'Access-Control-Allow-Origin': '*' } });
    });
    return () => visitor.page.unroute(uploads);
}

function countKeptFiles() {
    return new Promise((resolve) => {
        indexedDB.open('goodturn').onsuccess = ({ target: { result: database } }) => {
            database.transaction('files').objectStore('files').count().onsuccess = ({ target }) =>
                resolve(target.result);
        };
    });
}

export const expectKeptFiles = ({ page }, count) => expect.poll(() => page.evaluate(countKeptFiles)).toBe(count);

/** Holds up the preparing of chosen pictures, as a slow phone does, until the returned function is called. */
export async function holdPreparing({ page }) {
    await page.evaluate(() => {
        const { toBlob } = HTMLCanvasElement.prototype;
        const released = new Promise((resolve) => (window.releasePreparing = resolve));
        HTMLCanvasElement.prototype.toBlob = function (...args) {
            released.then(() => toBlob.apply(this, args));
        };
    });
    return () => page.evaluate(() => window.releasePreparing());
}
