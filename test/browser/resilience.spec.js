import { EVERYONE, NOBODY } from '../../functions/domain/audience.js';
import { addressingOf } from '../../functions/domain/posts.js';
import { addDays } from '../../functions/domain/wallClock.js';
import { expect, test } from '../support/browser.js';
import { planEvent } from '../support/events.js';
import { on, repeating, TUESDAY } from '../support/plans.js';

test('one malformed document takes nothing else off its screen', async ({ world, atDesk }) => {
    await planEvent(world);
    await world.write('events/broken', { readers: ['all'], endsAt: new Date('2099-01-01'), status: 'scheduled' });
    await world.write('posts/broken', { readers: ['all'], createdAt: new Date() });
    await world.write('posts/whole', {
        ...addressingOf(EVERYONE, world.ada.id),
        body: 'All is well',
        photos: [],
        poll: null,
        createdAt: new Date(0),
    });
    await world.write('tasks/broken', {
        readers: ['all'],
        assigneeIds: [world.vera.id],
        status: 'open',
        dueOrder: new Date(),
    });
    await world.write('threads/all', { readers: ['all'], lastAt: new Date() });
    await world.write('groups/broken', {});
    await world.write('directory/0', { people: { broken: '[' } });

    const vera = await atDesk(world.vera, world.href());
    await vera.sees('All is well');
    await vera.sees('Sorting night');
    for (const [section, stillShown] of [
        ['Events', 'Sorting night'],
        [/^Chat/, 'Saturday Crew'],
        ['Tasks', 'Mine'],
        ['Groups', '2 members'],
        ['Roster', 'Wen Zhao'],
    ]) {
        await vera.link(section).click();
        await vera.sees(stillShown);
        await vera.seesNo('Something went wrong');
    }
});

test('on a full device an action says so, and the typing stays', async ({ world, onPhone }) => {
    const vera = await onPhone(world.vera, world.href('chat/all'));
    await vera.field('Message').fill('Running late');
    await vera.page.evaluate(() => {
        for (const key of Object.keys(localStorage))
            if (key.startsWith('goodturn/people/')) localStorage.removeItem(key);
        for (let size = 2 ** 22, count = 0; size >= 1; count += 1) {
            try {
                localStorage.setItem(`filler${count}`, 'x'.repeat(size));
            } catch {
                size /= 2;
            }
        }
    });
    await vera.press('Send');
    await vera.sees('This device’s storage is full. Free some space and try again.');
    await expect(vera.field('Message')).toHaveValue('Running late');
});

test('a member of 100 groups sees the events of all of them, page after page', async ({ world, onPhone }) => {
    const groupIds = Array.from({ length: 100 }, (_, index) => `group${index}`);
    await Promise.all(
        groupIds.map((id) =>
            world.write(`groups/${id}`, { name: id, category: '', description: '', createdBy: world.ada.id }),
        ),
    );
    await planEvent(world, { repeat: repeating(30), audience: { ...NOBODY, groupIds: ['group0', 'group99'] } });
    await planEvent(world, {
        title: 'Year end party',
        ...on(addDays(TUESDAY, 300)),
        audience: { ...NOBODY, groupIds: ['group64'] },
    });

    const busy = await onPhone(await world.addMember('Bo Busy', { groupIds }), world.href('events'));
    await busy.sees('25+ coming up');
    await busy.page.mouse.move(200, 400);
    await expect(async () => {
        await busy.page.mouse.wheel(0, 3000);
        await expect(busy.text('Year end party')).toBeVisible({ timeout: 500 });
    }).toPass();
    await busy.sees('31 coming up');
});

test('a list keeps its place, and reads no further, while a screen covers it', async ({ world, onPhone }) => {
    await planEvent(world, { repeat: repeating(40) });
    await planEvent(world, { title: 'Open day', ...on(addDays(TUESDAY, 29)) });
    const vera = await onPhone(world.vera, world.href('events'));
    await vera.sees('25+ coming up');
    await vera.page.mouse.move(200, 400);
    await vera.page.mouse.wheel(0, 800);
    await expect(vera.link(/Open day/)).toBeInViewport();
    await vera.link(/Open day/).click();
    await vera.sees('Are you coming?');
    await vera.press('Back');
    await expect(vera.link(/Open day/)).toBeInViewport();
    await vera.sees('25+ coming up');
});
