import { postBy } from '../../dev/sample/posts.mjs';
import { HOUR } from '../../functions/domain/time.js';
import { expect, test } from '../support/browser.js';

const option = (visitor, label, role = 'radio') => visitor.role(role, new RegExp(`^${label}`));

test('check 8: a changed vote is saved, and a vote after the closing time is refused', async ({
    world,
    onPhone,
    atDesk,
}) => {
    const [vera, omar] = await Promise.all([onPhone(world.vera, world.href()), atDesk(world.omar, world.href())]);
    await omar.link('New post').click();
    await omar.press('Add poll');
    await omar.field('Option 1').fill('Heron Island');
    await omar.role('switch', /^Closing time/).click();
    await omar.field('Closes date').fill('2020-01-01');
    await omar.press('Post to 5 people');
    for (const error of ['Ask a question.', 'Give at least 2 options.', 'Choose a time that is still to come.'])
        await omar.sees(error);
    await omar.checkAccess();
    await omar.field('Question').fill('Where next?');
    await omar.field('Option 2').fill('The old weir');
    await omar.field('Closes date').fill('2099-01-01');
    await omar.press('Post to 5 people');

    await vera.sees(/^Vote to see the results · Closes/);
    await option(vera, 'Heron Island').click();
    await expect(option(omar, 'Heron Island')).toContainText('1 vote100%');
    await option(vera, 'The old weir').click();
    for (const visitor of [vera, omar]) {
        await expect(option(visitor, 'Heron Island')).toContainText('0 votes0%');
        await expect(option(visitor, 'The old weir')).toContainText('1 vote100%');
        await visitor.sees(/^1 voter · Closes/);
    }
    await vera.checkAccess();
    await omar.link('See who').click();
    await omar.choose('The old weir · 1');
    await omar.sees('Vera Novak');

    const [{ id }] = await world.readAll('posts');
    await vera.goOffline();
    await vera.sees('Offline');
    await world.write(`posts/${id}`, { poll: { closesAt: new Date() } });
    await option(vera, 'Heron Island').click();
    await vera.sees(/^Sending your vote/);
    vera.expectRefusal();
    await vera.goOnline();
    await vera.sees(/The poll had closed/);
    await vera.sees('Poll closed');
    await expect(option(vera, 'The old weir')).toBeChecked();
    await expect(option(vera, 'Heron Island')).toBeDisabled();
    expect((await world.read(`posts/${id}/votes/${world.vera.id}`)).optionIds).toEqual([1]);
});

test('an anonymous poll of several choices shows counts alone, and its author closes it', async ({
    world,
    onPhone,
    atDesk,
}) => {
    const [omar, ada] = await Promise.all([onPhone(world.omar, world.href()), atDesk(world.ada, world.href())]);
    await omar.link('New post').click();
    await omar.press('Add poll');
    await omar.field('Question').fill('Which evenings?');
    await omar.press('Add an option');
    await omar.press('Add an option');
    for (const [index, day] of ['Monday', 'Sunday', 'Tuesday', 'Friday'].entries())
        await omar.field(`Option ${index + 1}`).fill(day);
    await omar.press('Remove option 2');
    await omar.role('switch', /^Multiple choice/).click();
    await omar.role('switch', /^Anonymous/).click();
    await omar.press('Post to 5 people');

    await ada.link('Comment').click();
    await expect(ada.heading('Poll')).toBeVisible();
    await option(ada, 'Monday', 'checkbox').click();
    await expect(option(ada, 'Monday', 'checkbox')).toBeChecked();
    await option(ada, 'Friday', 'checkbox').click();
    for (const visitor of [ada, omar]) {
        await expect(visitor.role('checkbox')).toHaveText([/Monday1 vote/, /Tuesday0 votes/, /Friday1 vote/]);
        await visitor.sees('1 voter');
        await expect(visitor.link('See who')).toHaveCount(0);
    }

    await omar.press('Post options');
    await omar.press('Close poll');
    await omar.sees('Close this poll now?');
    await omar.confirm('Close poll');
    await expect(option(ada, 'Tuesday', 'checkbox')).toBeDisabled();
    await ada.checkAccess();
    await ada.page.goto(`${ada.page.url()}/votes`);
    await ada.sees('This poll is anonymous');
});

test('a poll looks closed when its time passes, though nothing is written', async ({ world, onPhone }) => {
    const poll = { question: 'Soup or stew?', options: ['Soup', 'Stew'], closesAt: Date.now() + HOUR / 4 };
    await world.write('posts/lunch', postBy(world.omar, { poll }));
    const wen = await onPhone(world.wen, world.href('posts/lunch'));
    await wen.page.clock.install();
    await wen.page.reload();
    await expect(option(wen, 'Soup')).toBeEnabled();
    await wen.page.clock.fastForward(HOUR / 4);
    await wen.sees('Poll closed');
    await expect(option(wen, 'Soup')).toBeDisabled();
});
