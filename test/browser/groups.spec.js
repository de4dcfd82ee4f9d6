import { expect, test } from '../support/browser.js';

test('an organizer creates a group, fills it, renames it and deletes it', async ({ world, onPhone, atDesk }) => {
    const wen = await atDesk(world.wen, world.href('groups'));
    await expect(wen.link(/^Saturday Crew/)).toContainText('2 members');
    await expect(wen.button('New group')).toHaveCount(0);

    const omar = await onPhone(world.omar, world.href('groups'));
    await omar.press('New group');
    await omar.field('Name').fill('saturday crew');
    omar.expectRefusal();
    await omar.press('Create group');
    await omar.sees('Another group has this name.');
    await omar.field('Name').fill('Drivers');
    await omar.press('Create group');

    await omar.press('Add or remove people');
    await omar.press('Choose all 5');
    await omar.role('checkbox', /^Ada/).click();
    await omar.checkAccess();
    await omar.press('Save');
    await expect(wen.link(/^Drivers/)).toContainText(/4 members.*Yours/);

    await omar.press('Add or remove people');
    await omar.role('checkbox', /^Wen/).click();
    await omar.role('checkbox', /^Vera/).click();
    await omar.press('Save');
    await omar.press('Group options');
    await omar.press('Edit group');
    await omar.field('Name').fill('Van Drivers');
    await omar.press('Save');
    await expect(wen.link(/^Van Drivers/)).toContainText('2 members');

    await omar.press('Group options');
    await omar.press('Delete group');
    await omar.sees('Delete Van Drivers?');
    await omar.confirm('Delete group');
    await wen.seesNo('Van Drivers');
    await omar.sees('1 group');
});
