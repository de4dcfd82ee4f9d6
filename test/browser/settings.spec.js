import { formatCode } from '../../functions/domain/invites.js';
import { expect, test } from '../support/browser.js';

test('a changed threshold reaches a volunteer’s screen', async ({ world, onPhone, atDesk }) => {
    const wen = await atDesk(world.wen, world.href('settings'));
    await wen.sees('Only admins change these settings');
    await wen.link('Groups').click();
    await wen.sees('Saturday Crew');
    await expect(wen.button('New group')).toHaveCount(0);

    const ada = await onPhone(world.ada, world.href('settings'));
    const threshold = (name) => ada.role('radiogroup', 'Create groups').getByRole('radio', { name });
    await ada.choose('Permissions');
    await threshold('Everyone').click();
    await expect(wen.button('New group')).toBeVisible();
    await threshold('Admins').click();
    await expect(wen.button('New group')).toHaveCount(0);
    await ada.sees('Only admins can create groups');

    await ada.goOffline();
    await ada.sees('Offline');
    await threshold('Everyone').click();
    await ada.sees('You are offline. Try again when you are back.');
    await expect(threshold('Admins')).toBeChecked();
});

test('an admin renames the community, opens it by code and replaces the code', async ({ world, atDesk }) => {
    const code = async () => formatCode((await world.read('joinCodes/current')).inviteCode);
    const ada = await atDesk(world.ada, world.href('settings'));
    await ada.press('Edit community');
    await ada.field('Name').fill('Quay Pantry');
    await ada.field('Description').fill('Open on Tuesdays');
    await ada.press(/^Time zone/);
    await ada.field(/^Search/).fill('Oslo');
    await ada.press(/^Oslo/);
    await ada.choose(/^Open by code/);
    await ada.checkAccess();
    await ada.press('Save');
    await expect(ada.role('navigation', 'Main')).toContainText('Quay Pantry');
    expect(await world.read()).toMatchObject({ description: 'Open on Tuesdays', timeZone: 'Europe/Oslo' });

    const old = await code();
    await ada.sees(old);
    await ada.press('Replace code');
    await ada.confirm('Replace code');
    await ada.seesNo(old);
    await ada.sees(await code());
});

test('an admin makes, reorders and deletes a chain while a volunteer writes a request', async ({ world, onPhone }) => {
    const vera = await onPhone(world.vera, world.href('approvals/new'));
    await vera.sees('No approval chains yet');

    const ada = await onPhone(world.ada, world.href('approvals/new'));
    await ada.link('Set up a chain').click();
    await ada.press('New chain');
    await ada.field('Name').fill('Expenses');
    await ada.press('Create chain');
    await ada.sees('Add at least one approver.');
    for (const name of [/^Omar/, /^Vera/, /^Wen/]) {
        await ada.press('Add an approver');
        await ada.press(name);
    }
    await ada.checkAccess();
    await ada.press('Create chain');
    const preview = vera.role('list', 'Who will decide').getByRole('listitem');
    await expect(preview).toHaveText([/Omar/, /Vera.*Nobody decides their own request/, /Wen/]);

    await ada.press(/^Expenses/);
    await ada.press('Take out Vera Novak');
    await ada.press('Move Wen Zhao up');
    await ada.press('Save');
    await ada.sees('Wen Zhao, then Omar Haddad');
    await expect(preview).toHaveText([/Wen/, /Omar/]);

    await ada.press('Options for Expenses');
    await ada.press('Delete chain');
    await ada.sees('Delete Expenses?');
    await ada.confirm('Delete chain');
    await vera.sees('No approval chains yet');
});
