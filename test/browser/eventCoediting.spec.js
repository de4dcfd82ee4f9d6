import { expect, test } from '../support/browser.js';
import { planEvent } from '../support/events.js';
import { repeating, TUESDAY } from '../support/plans.js';

test('two organizers who edit different fields at once keep both changes', async ({ world, atDesk }) => {
    const event = await planEvent(world);
    const ada = await atDesk(world.ada, `${event.href}/edit`);
    await ada.field('Title').fill('Packing night');
    await event.edit({ location: 'Town hall' });
    await expect(ada.field('Location')).toHaveValue('Town hall');
    await ada.press('Save');
    await expect.poll(event.read).toMatchObject({ title: 'Packing night', location: 'Town hall' });
});

test('a new start undoes no deadline or repeat that another organizer has set meanwhile', async ({ world, atDesk }) => {
    const event = await planEvent(world, { repeat: repeating(2) });
    const ada = await atDesk(world.ada, `${event.href}/edit?scope=following`);
    await ada.field('Starts time').fill('17:00');
    await event.edit({ scope: 'following', repeat: repeating(3), replyBy: { date: TUESDAY, time: '12:00' } });
    await ada.sees('Edit 3 dates');
    await ada.field('Starts time').fill('18:00');
    await ada.field('Title').fill('Packing night');
    await ada.press('Save');
    const kept = { title: 'Packing night', status: 'scheduled', rsvpDeadline: expect.any(Number) };
    await expect.poll(event.dates).toMatchObject([kept, kept, kept]);
});
