import { expect, test } from '../support/browser.js';
import { addTask } from '../support/tasks.js';

const MOST_STOPS = 80;

/** Tabs on to a control, and presses a key there or types. */
async function reach(control, { press, type }) {
    const { keyboard } = control.page();
    await expect(control).toBeVisible();
    for (
        let stops = 0;
        stops < MOST_STOPS && !(await control.evaluate((element) => element.matches(':focus')));
        stops += 1
    ) {
        await keyboard.press('Tab');
    }
    await expect(control).toBeFocused();
    await (press ? keyboard.press(press) : keyboard.type(type));
}

const ENTER = { press: 'Enter' };
const SPACE = { press: 'Space' };

test('planning, answering, posting, ticking and chatting work by keyboard alone', async ({ world, atDesk }) => {
    await addTask(world, { assigneeIds: [world.omar.id] });
    const omar = await atDesk(world.omar, world.href());
    const { keyboard } = omar.page;

    await reach(omar.link('New post'), ENTER);
    await reach(omar.field('Your post'), { type: 'Hello all' });
    await reach(omar.button(/^Post to/), ENTER);
    await expect(omar.page.getByRole('article')).toContainText('Hello all');

    await reach(omar.link('Events'), ENTER);
    await reach(omar.link('New event'), ENTER);
    await expect(omar.field('Title')).toBeVisible();
    await keyboard.press('Tab');
    await expect(omar.button('Back'), 'the focus has skipped the rest of the list').toBeFocused();
    await reach(omar.field('Title'), { type: 'Open day' });
    await reach(omar.button(/^Invite:/), ENTER);
    await expect(omar.dialog().locator('input')).toBeFocused();
    await reach(omar.role('checkbox', /^Omar/), SPACE);
    await keyboard.press('Escape');
    await expect(omar.button(/^Invite:/)).toBeFocused();
    await reach(omar.button('Invite 1 person'), ENTER);
    await reach(omar.role('radiogroup', 'Your answer to Open day').getByRole('radio').first(), SPACE);
    await omar.sees('You’re going');

    await reach(omar.link('Tasks'), ENTER);
    await reach(omar.link(/Load the trailer/), ENTER);
    await reach(omar.role('checkbox', /^Gloves/), SPACE);
    await omar.sees('1 of 3');

    await reach(omar.link('Chat'), ENTER);
    await reach(omar.page.getByRole('main').getByRole('link').first(), ENTER);
    await reach(omar.field('Message'), { type: 'See you there\n' });
    await expect.poll(() => world.readAll('threads/all/messages')).toMatchObject([{ body: 'See you there' }]);

    await omar.page.goBack();
    await omar.page.goBack();
    await expect(omar.heading('Load the trailer')).toBeVisible();
});
