import { createAlbum } from '../support/albums.js';
import { expect, test } from '../support/browser.js';
import { addPhotos, expectKeptFiles, expectLoaded, expectRemoved, storedUrl } from '../support/photos.js';

async function swipe({ page }, from, to) {
    await page.mouse.move(from, 400);
    await page.mouse.down();
    await page.mouse.move(to, 400, { steps: 8 });
    await page.mouse.up();
}

test('a group’s album is filled, seen from a second browser, given a cover, renamed and deleted', async ({
    world,
    onPhone,
    atDesk,
}) => {
    const viktor = await atDesk(world.viktor, world.href('albums'));
    await viktor.sees('No albums yet');

    const vera = await onPhone(world.vera, world.href(`groups/${world.crew}?tab=albums`));
    await vera.press('Start an album');
    await vera.press('Create album');
    await vera.sees('Give the album a title.');
    await vera.checkAccess();
    await vera.field('Title').fill('Harvest');
    const { y, height } = await vera.button('Create album').boundingBox();
    expect(vera.page.viewportSize().height - y - height, 'the sheet rests on the screen’s edge').toBeLessThan(20);
    await vera.press('Create album');
    await vera.sees('No photos yet');
    await addPhotos(vera, 5);

    const card = viktor.link(/^Harvest/);
    await expect(card).toContainText('5 photos');
    await expectLoaded(card);
    await viktor.checkAccess();
    await expectKeptFiles(vera, 0);
    const [album] = await world.readAll('albums');
    const photos = (await world.readAll(`albums/${album.id}/photos`)).sort((a, b) => b.createdAt - a.createdAt);

    await vera.press('Photo 5, by Vera Novak');
    await vera.press('Photo options');
    await vera.press('Use as cover');
    await vera.sees('This is now the cover');
    const { coverKey } = await world.read(`albums/${album.id}`);
    await expect(vera.role('img', 'Photo 5')).toHaveAttribute('src', storedUrl(coverKey));
    await expect(card.locator('img').last()).toHaveAttribute('src', storedUrl(coverKey));
    await vera.press('Photo options');
    await vera.press('Delete photo');
    await vera.sees('Delete this photo?');
    await vera.press('Delete photo');
    await expect(card).toContainText('4 photos');
    await expect(card.locator('img').last()).not.toHaveAttribute('src', storedUrl(coverKey));
    await expectRemoved(coverKey);

    await card.click();
    await expectLoaded(viktor.button('Photo 4, by Vera Novak'));
    await addPhotos(viktor);
    await expectLoaded(vera.button('Photo 1, by Viktor Åberg'));
    await vera.press('Album options');
    await vera.press('Rename album');
    await vera.field('Title').fill('Apple day');
    await vera.press('Save');
    await expect(viktor.heading('Apple day')).toBeVisible();
    await Promise.all([vera.checkAccess(), viktor.checkAccess()]);

    await world.as(world.ada, 'changeRole', { userId: world.viktor.id, role: 'organizer' });
    await viktor.press('Album options');
    await viktor.press('Delete album');
    await viktor.sees('Delete Apple day?');
    await viktor.confirm('Delete album');
    await viktor.sees('No albums yet');
    await vera.sees('This album isn’t available');
    for (const { storageKey } of photos) await expectRemoved(storageKey);
});

test('the viewer swipes, zooms and follows arrow keys; a photo is reported and taken down', async ({
    world,
    onPhone,
    atDesk,
}) => {
    const album = await createAlbum(world, 3);
    const [, second] = await album.photos();
    const wen = await onPhone(world.wen, album.href);
    await wen.press(/^Photo 1,/);
    await wen.sees('1 of 3');
    await swipe(wen, 330, 60);
    await wen.sees('2 of 3');

    const shownWidth = async () => Math.round((await wen.role('img', 'Photo 2').boundingBox()).width);
    await expect(wen.role('img', 'Photo 2')).toBeInViewport({ ratio: 0.99 });
    await wen.page.mouse.dblclick(195, 400);
    await expect.poll(shownWidth).toBe(975);
    await wen.press('Zoom out');
    await expect.poll(shownWidth).toBe(390);
    await wen.press('Zoom in');
    await expect.poll(shownWidth).toBe(975);
    await expect(wen.button('Zoom out')).toBeVisible();
    await swipe(wen, 330, 60);
    await wen.checkAccess();
    await wen.sees('2 of 3');

    await wen.press('Photo options');
    await expect(wen.button('Report')).toBeVisible();
    await expect(wen.button('Delete photo')).toHaveCount(0);
    await wen.press('Report');
    await wen.role('radio').first().click();
    await wen.press('Send report');
    await wen.sees('Reported to the organizers');
    expect(await world.readAll('reports')).toMatchObject([{ path: `albums/${album.albumId}/photos/${second.id}` }]);

    const omar = await atDesk(world.omar, album.href);
    await omar.press(/^Photo 3,/);
    await omar.sees('3 of 3');
    await omar.page.keyboard.press('ArrowRight');
    await omar.page.keyboard.press('ArrowLeft');
    await omar.sees('2 of 3');
    await omar.page.keyboard.press('Escape');
    await omar.press(/^Photo 1,/);
    await omar.press('Next photo');
    await omar.press('Photo options');
    await omar.press('Delete photo');
    await omar.sees('Delete this photo?');
    await omar.press('Delete photo');
    await wen.sees('2 photos');
    await expectRemoved(second.storageKey);
});

test('a long album is read a page at a time, and only the rows in view are drawn', async ({ world, onPhone }) => {
    const album = await createAlbum(world, 63);
    const wen = await onPhone(world.wen, album.href);
    await wen.button(/^Photo 1,/).hover();
    await expect(async () => {
        await wen.page.mouse.wheel(0, 900);
        await expect(wen.button(/^Photo 63,/)).toBeInViewport({ timeout: 300 });
    }).toPass();
    expect(await wen.button(/^Photo \d+,/).count()).toBeLessThan(60);
});
