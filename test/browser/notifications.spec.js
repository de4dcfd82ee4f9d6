import { expect, test } from '../support/browser.js';
import { deviceTokensOf, listenForPush } from '../support/push.js';

const promoteWen = (world) => world.as(world.ada, 'changeRole', { userId: world.wen.id, role: 'organizer' });

test('with push denied there is a badge, and the inbox opens the item', async ({ world, onPhone, atDesk }) => {
    const [phone, desk] = [await onPhone(world.wen, world.href()), await atDesk(world.wen, world.href())];
    await promoteWen(world);
    await expect(desk.link('Notifications, 1 new')).toBeVisible();
    await phone.link('Notifications, 1 new').click();
    await expect(desk.link('Notifications')).toBeVisible();
    await phone.checkAccess();
    await phone.link(/^Your role is now Organizer/).click();
    await expect(phone.heading('Wen Zhao')).toBeVisible();
    expect(await deviceTokensOf(world.wen)).toEqual([]);
});

test('a device is registered for push while its person is signed in', async ({ world, onPhone }) => {
    const wen = await onPhone(world.wen, '/communities');
    const pushed = await listenForPush(wen, world.wen);
    await promoteWen(world);
    await expect
        .poll(pushed)
        .toEqual([{ title: 'Your role is now Organizer', body: 'Ada Lindgren changed it in Harbour Food Bank.' }]);
    await wen.press('Sign out');
    await wen.sees('Send me a link');
    await expect.poll(() => deviceTokensOf(world.wen)).toEqual([]);
});
