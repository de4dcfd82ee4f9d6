import { notify } from '../../functions/notifications/notify.js';
import { expect, test } from '../support/browser.js';
import { between } from '../support/chat.js';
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

/** Wen is told of her new role, and then of more messages from Vera than two pages hold. */
async function buryNotice(world) {
    await promoteWen(world);
    await world.inboxOf(world.wen);
    const path = `chat/${between(world.vera, world.wen)}`;
    const notice = { communityId: world.id, kind: 'messages', title: 'Message from Vera Novak', path };
    for (let line = 1; line <= 65; line += 1)
        await notify([world.wen.id], { ...notice, cause: ['message', line], body: `Line ${line}` });
    return path;
}

test('the inbox reads on past a long conversation', async ({ world, onPhone }) => {
    await buryNotice(world);
    const wen = await onPhone(world.wen, world.href());
    await wen.link(/^Notifications/).click();
    await wen.sees('Line 65');
    await wen.sees('Your role is now Organizer');
});

test('the bell still counts a notice from before a long chat that has been read', async ({ world, atDesk }) => {
    const wen = await atDesk(world.wen, world.href(await buryNotice(world)));
    await expect(wen.link('Notifications, 1 new')).toBeVisible();
});
