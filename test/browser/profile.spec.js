import { expect, test } from '../support/browser.js';
import { listenForPush } from '../support/push.js';

test('a new name, even one saved offline, shows to other people', async ({ world, onPhone, atDesk }) => {
    const omar = await atDesk(world.omar, world.href('roster'));
    const vera = await onPhone(world.vera, world.href('more'));
    await vera.link(/^Vera Novak Volunteer/).click();
    await vera.field('Your name').fill(' ');
    await vera.press('Save name');
    await vera.sees('Enter your name.');
    await vera.checkAccess();

    await vera.goOffline();
    await vera.field('Your name').fill('Vera Løkke');
    await vera.press('Save name');
    await vera.sees('Name saved');
    await vera.press(/^Sign out/);
    await vera.sees('Sign out with unsent changes?');
    await vera.confirm('Stay');

    await vera.goOnline();
    await omar.sees('Vera Løkke');
    await omar.seesNo('Vera Novak');
});

test('a muted kind reaches the inbox and produces no push', async ({ world, onPhone }) => {
    const wen = await onPhone(world.wen, world.href('profile'));
    const pushed = await listenForPush(wen, world.wen);
    async function switchThenBecome(role, mutedKinds) {
        await wen.role('switch', /^Community/).click();
        await expect.poll(() => world.read(`members/${world.wen.id}`)).toMatchObject({ mutedKinds });
        await world.as(world.ada, 'changeRole', { userId: world.wen.id, role });
    }

    await switchThenBecome('organizer', ['community']);
    await expect(wen.link('Notifications, 1 new')).toBeVisible();
    await switchThenBecome('volunteer', []);
    await expect.poll(pushed).toMatchObject([{ title: 'Your role is now Volunteer' }]);
});

test('the theme outlasts a restart, and the profile is the way out of a community', async ({ world, atDesk }) => {
    const before = await atDesk(world.wen, world.href());
    await before.link(/^Wen Zhao Volunteer/).click();
    await before.choose('Dark');
    await before.checkAccess();

    const wen = await before.restart();
    await expect(wen.role('radio', 'Dark')).toBeChecked();
    await expect(wen.page.locator('html')).toHaveClass(/dark/);
    await wen.press(/^Leave community/);
    await wen.confirm('Leave');
    await wen.sees(/^You are not in a community yet/);
});

test('signing out warns of what another tab has not sent', async ({ world, atDesk }) => {
    const vera = await atDesk(world.vera, '/communities');
    const other = await vera.openTab(world.href('profile'));
    await other.field('Your name').fill('Vera Løkke');
    await other.goOffline();
    await other.press('Save name');
    await other.sees('Name saved');
    await vera.press('Sign out');
    await vera.sees('Sign out with unsent changes?');
});
