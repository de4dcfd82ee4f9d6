import { expect, test } from '../support/browser.js';

test('an organizer makes, fills, renames and deletes a group, and joins another', async ({
    world,
    onPhone,
    atDesk,
}) => {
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
    await omar.press('Filter by group');
    await omar.choose('Saturday Crew');
    await omar.press('Choose all 2');
    await omar.press('Filter by group');
    await omar.choose('In no group');
    await omar.press('Choose all 3');
    await omar.role('checkbox', /^Ada/).click();
    await omar.checkAccess();
    await omar.press('Save');
    await expect(wen.link(/^Drivers/)).toContainText(/Yours.*4 members/);

    await omar.press('Add or remove people');
    await omar.role('checkbox', /^Wen/).click();
    await omar.role('checkbox', /^Vera/).click();
    await omar.sees('2 chosen · 2 taken out');
    await omar.sees(/loses their places/);
    const topOf = async (name) => (await omar.role('checkbox', name).boundingBox()).y;
    expect(await topOf(/^Ada/), 'members come before the others').toBeGreaterThan(await topOf(/^Wen/));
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

    await omar.link(/^Saturday Crew/).click();
    await omar.press('Join');
    await omar.choose('Members');
    await omar.sees('Omar Haddad');
    const { name, text } = await omar.download(() => omar.press('Export as CSV'));
    expect(name).toBe('Saturday-Crew-roster.csv');
    expect(text.match(/^\w+ /gm)).toEqual(['Omar ', 'Vera ', 'Viktor ']);
});
