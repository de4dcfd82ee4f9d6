import { expect, test } from '../support/browser.js';
import { addUnit, moveUnit } from '../support/structure.js';

async function fromMenu(visitor, item) {
    await visitor.press('Unit options');
    await visitor.press(item);
}

test('an admin builds the chart at a desk, and a volunteer folds it on a phone', async ({ world, onPhone, atDesk }) => {
    const vera = await onPhone(world.vera, world.href('structure'));
    await vera.sees('No units yet');
    await expect(vera.button('New unit')).toHaveCount(0);

    const ada = await atDesk(world.ada, world.href('structure'));
    await ada.press('New unit');
    await ada.field('Name').fill('Warehouse');
    await ada.press('Head: Nobody yet');
    await ada.press(/^Omar Haddad/);
    await ada.checkAccess();
    await ada.press('Create unit');
    await ada.link(/^Warehouse/).click();
    await ada.press('Add a sub-unit');
    await ada.field('Name').fill('Sorting');
    await ada.press('Create unit');
    await ada.link(/^Sorting/).click();
    await expect(ada.heading('Sorting')).toBeVisible();
    await ada.press('Add or remove people');
    await ada.role('checkbox', /^Vera/).click();
    await ada.press('Save');

    await expect(vera.link(/^Warehouse/)).toContainText(/Omar Haddad.*1 person/);
    await vera.press('1 sub-unit of Warehouse');
    await vera.seesNo('Sorting');
    await vera.press('1 sub-unit of Warehouse');
    await vera.checkAccess();
    await vera.link(/^Sorting/).click();
    await vera.link(/^Vera Novak/).click();
    await expect(vera.link('Sorting Unit')).toBeVisible();

    await fromMenu(ada, 'Edit or move');
    await ada.field('Name').fill('Packing');
    await ada.press('Part of: Warehouse');
    await ada.choose(/^Harbour Food Bank/);
    await ada.press('Save');
    await expect(vera.link('Packing Unit')).toBeVisible();
    await ada.checkAccess();
    await ada.link('Org structure').click();
    await expect(ada.heading('Harbour Food Bank')).toBeVisible();
    const [packing, warehouse] = await Promise.all(
        [/^Packing/, /^Warehouse/].map((name) => ada.link(name).boundingBox()),
    );
    expect(packing.y).toBe(warehouse.y);
    await ada.checkAccess();
    for (const name of ['Board', 'Finance', 'Kitchen', 'Youth']) await addUnit(world, name);
    for (const name of [/^Youth/, /^Board/]) await expect(ada.link(name)).toBeInViewport({ ratio: 1 });
    await ada.press('Show as a list');
    const topOf = async (name) => (await ada.link(name).boundingBox()).y;
    await expect.poll(async () => (await topOf(/^Finance/)) - (await topOf(/^Board/))).toBeGreaterThan(0);
});

test('moving a unit under its own child is refused, and deleting it moves its children up', async ({
    world,
    onPhone,
}) => {
    const warehouse = await addUnit(world, 'Warehouse');
    const kitchen = await addUnit(world, 'Kitchen');
    await addUnit(world, 'Sorting', warehouse);

    const ada = await onPhone(world.ada, world.href('structure'));
    await ada.link(/^Warehouse/).click();
    await fromMenu(ada, 'Edit or move');
    await ada.press(/^Part of/);
    await expect(ada.page.getByRole('radio')).toHaveText([/^Harbour Food Bank/, /^Kitchen/]);
    await ada.choose('Kitchen');
    await moveUnit(world, kitchen, warehouse);
    ada.expectRefusal();
    await ada.press('Save');
    await ada.sees('A unit can’t move under itself or one of its own sub-units.');
    await ada.press('Close');

    await fromMenu(ada, 'Delete unit');
    await ada.sees('Delete Warehouse?');
    await ada.confirm('Delete unit');
    await expect(ada.heading('Harbour Food Bank')).toBeVisible();
    await expect(ada.page.getByRole('listitem')).toHaveText([/Kitchen/, /Sorting/]);
});
