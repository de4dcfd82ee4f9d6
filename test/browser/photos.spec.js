import { originOf } from '../../dev/runner/visitors.mjs';
import { createAlbum } from '../support/albums.js';
import { expect, test } from '../support/browser.js';
import {
    addPhotos,
    chooseFiles,
    drawPicture,
    expectKeptFiles,
    expectLoaded,
    expectRemoved,
    failUploads,
    holdPreparing,
    storedUrl,
} from '../support/photos.js';
import { deviceTokensOf } from '../support/push.js';

const PUBLISH = /^Post to \d/;
const NOT_SET_UP = 'Photos and files are not set up for this app.';

const CAMERA_EXIF = [
    'ffe10040 457869660000 4d4d002a00000008', // The segment, "Exif", and a TIFF header.
    '0002 011200030000000100060000 882500040000000100000026 00000000', // Turn a quarter clockwise; GPS follows.
    '0001 00010002000000024e000000 00000000', // A northern latitude.
];

function fromCamera({ buffer, ...file }) {
    const exif = Buffer.from(CAMERA_EXIF.join('').replaceAll(' ', ''), 'hex');
    return { ...file, buffer: Buffer.concat([buffer.subarray(0, 2), exif, buffer.subarray(2)]) };
}

async function lookAt(url) {
    const picture = await createImageBitmap(await (await fetch(url)).blob());
    const pen = new OffscreenCanvas(picture.width, picture.height).getContext('2d');
    pen.drawImage(picture, 0, 0);
    const [red, , blue] = pen.getImageData(picture.width - 1, 0, 1, 1).data;
    return { width: picture.width, height: picture.height, topRight: red > blue ? 'red' : 'blue' };
}

test('a posted photo reaches a second browser upright, at 2,048 px and without its place', async ({
    world,
    onPhone,
    atDesk,
}) => {
    const omar = await onPhone(world.omar, world.href('posts/new'));
    const buffer = Buffer.from('Minutes of the meeting');
    await chooseFiles(omar, 'Add photo', [{ name: 'minutes.txt', mimeType: 'text/plain', buffer }]);
    await omar.sees('Only pictures can be added, such as JPEG or PNG.');
    await chooseFiles(omar, 'Add photo', [
        fromCamera(await drawPicture(omar, { width: 2560, height: 1280 })),
        await drawPicture(omar),
        await drawPicture(omar, { mimeType: 'image/png' }),
        { name: 'minutes.jpg', mimeType: 'image/jpeg', buffer },
    ]);
    await omar.sees('“minutes.jpg” is not a picture that this device can open. Try a JPEG or PNG.');
    await omar.press('Remove photo 2');
    await expectKeptFiles(omar, 2);

    await omar.page.reload();
    await expect(omar.button(/^Remove photo/)).toHaveCount(2);
    await omar.checkAccess();
    await omar.press(PUBLISH);

    const wen = await atDesk(world.wen, world.href());
    await expectLoaded(wen.button('Photo 1 of 2'));
    await expectKeptFiles(omar, 0);
    const [{ photos }] = await world.readAll('posts');
    expect(photos).toMatchObject([
        { width: 1024, height: 2048 },
        { width: 320, height: 240 },
    ]);
    const url = storedUrl(photos[0].storageKey);
    expect(await wen.page.evaluate(lookAt, url)).toEqual({ width: 1024, height: 2048, topRight: 'red' });
    expect(await (await fetch(url)).text()).not.toContain('Exif');

    await wen.press('Photo 2 of 2');
    await wen.press('Previous photo');
    await wen.sees('1 of 2');
});

for (const [thing, screen, field, button, collection] of [
    ['post', 'posts/new', 'Your post', PUBLISH, 'posts'],
    ['message', 'chat/all', 'Message', 'Send', 'threads/all/messages'],
]) {
    test(`a ${thing} waits for the photos that are being prepared`, async ({ world, onPhone }) => {
        const omar = await onPhone(world.omar, world.href(screen));
        await omar.field(field).fill('Pictures of the day');
        const release = await holdPreparing(omar);
        await addPhotos(omar, 2);
        await expect(omar.button(button)).toBeDisabled();
        await release();
        await omar.press(button);
        await expect.poll(() => world.readAll(collection)).toMatchObject([{ photos: [{}, {}] }]);
    });
}

test('a photo posted offline outlasts a restart, a failed upload and a reload, and goes on Retry', async ({
    world,
    onPhone,
}) => {
    let omar = await onPhone(world.omar, world.href('posts/new'));
    await omar.hasSaved('Vera Novak');
    await omar.hasSaved('Saturday Crew');
    await omar.goOffline();
    await omar.field('Your post').fill('Six bags so far');
    await addPhotos(omar);
    await expect(omar.button('Remove photo 1')).toBeVisible();
    await omar.press(PUBLISH);
    await expect(omar.role('progressbar', 'Waiting for a connection')).toBeVisible();

    omar = await omar.restart(world.href());
    await expectLoaded(omar.button('Photo 1 of 1'));
    const mend = await failUploads(omar);
    await omar.goOnline();
    await expect(omar.button('Failed. Retry')).toBeVisible();
    await omar.page.reload();
    await omar.sees('1 photo didn’t upload');
    await omar.checkAccess();
    expect(await world.readAll('posts')).toEqual([]);

    await mend();
    await omar.press('Failed. Retry');
    await expect
        .poll(() => world.readAll('posts'))
        .toMatchObject([{ body: 'Six bags so far', photos: [{ width: 320 }] }]);
    await expectKeptFiles(omar, 0);
    await expectLoaded(omar.button('Photo 1 of 1'));
});

test('uploads outlive their screen; slow ones are marked failed, and two tabs send each just once', async ({
    world,
    atDesk,
}) => {
    const album = await createAlbum(world);
    const wen = await atDesk(world.wen, album.href);
    const uploads = `${originOf('media')}/`;
    const stalled = [];
    await wen.page.waitForFunction(() => navigator.serviceWorker.controller);
    await wen.page.clock.install();
    await wen.page.reload();
    await wen.page.route(uploads, (route) => void stalled.push(route), { times: 2 });
    await addPhotos(wen, 2);
    await wen.link('Home').click();
    await wen.sees('Uploading, 2 photos to go');
    await expect.poll(() => stalled).toHaveLength(2);
    await wen.page.clock.fastForward('01:01');
    await wen.sees('2 photos didn’t upload');

    await wen.goOffline();
    const otherTab = await wen.openTab(album.href);
    await expect(otherTab.role('progressbar', 'Waiting for a connection')).toHaveCount(2);
    const sent = [];
    wen.page.context().on('request', (request) => request.url() === uploads && sent.push(request.method()));
    await wen.goOnline();
    await expect.poll(album.photos).toHaveLength(2);
    await expectKeptFiles(wen, 0);
    for (const tab of [wen, otherTab]) await tab.seesNo(/upload/i);
    expect(sent).toEqual(['POST', 'POST']);
});

test('kept photos leave the device when they are discarded, and at sign-out', async ({ world, onPhone }) => {
    const omar = await onPhone(world.omar, world.href('posts/new'), { serviceWorkers: 'block' });
    await failUploads(omar);
    await omar.field('Your post').fill('Six bags so far');
    await addPhotos(omar, 11);
    await omar.sees('There was room for 10 of the 11 that you chose.');
    await expect(omar.button(/^Remove photo/)).toHaveCount(10);
    await expect(omar.button('Add photo')).toBeDisabled();
    await omar.press(PUBLISH);
    await omar.sees('10 photos didn’t upload');
    await omar.press('Discard');
    await omar.confirm('Discard');
    await omar.press(/Review$/);
    await omar.press('Copy text');
    expect(await omar.clipboard()).toBe('Six bags so far');
    await omar.press('Dismiss');
    await expectKeptFiles(omar, 0);

    await omar.page.goto(world.href('profile'));
    await addPhotos(omar);
    await expect(omar.button('Failed. Retry')).toBeVisible();
    await expectKeptFiles(omar, 1);
    await omar.press(/^Sign out/);
    await omar.confirm('Sign out');
    await omar.sees('Send me a link');
    await expectKeptFiles(omar, 0);
});

test('a profile photo shows to others, and the one that it replaces leaves the store', async ({
    world,
    onPhone,
    atDesk,
}) => {
    const [wen, ada] = [await onPhone(world.wen, world.href('profile')), await atDesk(world.ada, world.href('roster'))];
    const photoKey = async () => (await world.read(`members/${world.wen.id}`)).photoKey;
    await addPhotos(wen);
    await expectLoaded(ada.role('main'));
    const first = await photoKey();
    await addPhotos(wen, 1, 'Change photo');
    await expectRemoved(first);
    await expect.poll(photoKey).not.toBe(first);
    const second = await photoKey();
    // The old picture stays in the page until the new one has loaded.
    const pictures = ada.role('main').locator('img');
    await expect.poll(() => pictures.evaluateAll((all) => all.map(({ src }) => src))).toEqual([storedUrl(second)]);
    await expectLoaded(ada.role('main'));
    await wen.press('Remove photo');
    await expect(pictures).toHaveCount(0);
    await expectRemoved(second);
});

test('with no MediaStore and no PushService, photo controls give way and the rest works', async ({
    world,
    onPhone,
    atDesk,
}) => {
    const localStorage = [{ name: 'goodturn-dev/services', value: 'none' }];
    const bare = {
        storageState: { cookies: [], origins: [{ origin: originOf('app'), localStorage }] },
        permissions: ['notifications'],
    };
    const [wen, omar] = [await onPhone(world.wen, world.href(), bare), await atDesk(world.omar, world.href(), bare)];
    for (const screen of ['albums', 'profile', 'chat/all', 'posts/new']) {
        await omar.page.goto(world.href(screen));
        await omar.sees(NOT_SET_UP);
        await expect(omar.button(/photo|album/i)).toHaveCount(0);
    }
    await omar.field('Your post').fill('Six bags so far');
    await omar.press(PUBLISH);
    await wen.sees('Six bags so far');
    await expect(wen.link('Notifications, 1 new')).toBeVisible();
    expect(await deviceTokensOf(world.wen)).toEqual([]);
});
