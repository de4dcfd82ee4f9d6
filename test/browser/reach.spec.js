import { postBy } from '../../dev/sample/posts.mjs';
import { expect, test } from '../support/browser.js';
import { planEvent } from '../support/events.js';
import { addTask } from '../support/tasks.js';

const row = (visitor, name) => visitor.role('main').getByRole('link', { name: new RegExp(`^${name}`) });

const receiptCall = (visitor) =>
    visitor.page.waitForResponse((response) => response.request().postData()?.includes('"recordSeen"') ?? false);

test('check 3: only a group’s two members see its post, and Reach shows 0/2 until they open it', async ({
    world,
    onPhone,
    atDesk,
}) => {
    await world.as(world.ada, 'deleteGroup', { groupId: world.crew });
    const ada = await atDesk(world.ada, world.href('groups'));
    await ada.press('New group');
    await ada.field('Name').fill('Saturday Crew');
    await ada.press('Create group');
    await ada.press('Add or remove people');
    for (const name of [/^Vera/, /^Viktor/]) await ada.role('checkbox', name).click();
    await ada.press('Save');
    await ada.choose('Wall');
    await ada.link('Write a post').click();
    await ada.field('Your post').fill('Meet at the north gate');
    await ada.press('Post to 2 people');
    await ada.link('Seen by 0 of 2').click();
    await ada.sees('0/2 seen');
    await ada.checkAccess();

    for (const outsider of [world.wen, world.omar]) await (await onPhone(outsider, world.href())).sees('No posts yet');
    await ada.sees('0/2 seen');

    for (const [index, member] of [world.vera, world.viktor].entries()) {
        await expect(row(ada, member.name)).toBeVisible();
        await (await onPhone(member, world.href())).sees('Meet at the north gate');
        await ada.sees(`${index + 1}/2 seen`);
    }
    await ada.sees('100%');
    await expect(ada.button('Nudge unseen')).toHaveCount(0);
});

test('two of five open a post, one of them twice: 2 of 5 everywhere, and the rest are nudged', async ({
    world,
    onPhone,
    atDesk,
}) => {
    const zoe = await world.addMember('Zoe Marsh');
    const groupId = await world.addGroup('Sorters', [world.ada, world.vera, world.viktor, world.wen, zoe]);
    await world.write('posts/news', postBy(world.omar, { body: 'New gloves are in', groupIds: [groupId] }));
    for (const person of [world.vera, world.vera, world.wen]) {
        const reader = await onPhone(person, world.href('more'));
        await Promise.all([receiptCall(reader), reader.page.goto(world.href('posts/news'))]);
        await expect(reader.link(/^Seen by/)).toHaveCount(0);
        await reader.page.close();
    }

    const omar = await onPhone(world.omar, world.href(`groups/${groupId}`));
    await expect(omar.link('Seen by 2 of 5')).toBeVisible();
    await omar.link('Comment').click();
    await expect(omar.page).toHaveURL(/posts\/news/);
    await omar.link('Seen by 2 of 5').click();
    for (const text of ['2/5 seen', '40%', 'Not seen · 3', 'Seen · 2']) await omar.sees(text);
    await expect(omar.link('Message Zoe Marsh')).toBeVisible();
    await omar.press('Nudge unseen');
    await omar.sees('Reminded 3 people');
    await expect(omar.button(/^Again at/)).toBeDisabled();

    await omar.choose('Seen · 2');
    await expect(row(omar, 'Wen Zhao')).toContainText(/Just now|min ago/);
    await world.as(world.ada, 'removeMember', { userId: world.wen.id });
    for (const text of ['1/4 seen', 'Not seen · 3', 'Seen · 1']) await omar.sees(text);

    const viktor = await atDesk(world.viktor, world.href('reach/post/news'));
    await viktor.sees('This report isn’t available');
    await viktor.link(/^Notifications/).click();
    await viktor.link(/^Omar Haddad asks you to look at this post/).click();
    await omar.sees('2/4 seen');
});

test('a screenful of posts is reported in one call, and a task opened offline on reconnecting', async ({
    world,
    onPhone,
    atDesk,
}) => {
    for (const id of ['first', 'second']) await world.write(`posts/${id}`, postBy(world.omar, { body: id }));
    const taskId = await addTask(world, { groupId: world.crew, assigneeIds: [world.wen.id] });
    const omar = await atDesk(world.omar, world.href(`tasks/${taskId}`));
    await omar.link('Seen by 0 of 3').click();
    await expect(row(omar, 'Wen Zhao')).toContainText('Assignee');
    const topOf = async (name) => (await row(omar, name).boundingBox()).y;
    await expect.poll(async () => (await topOf('Wen Zhao')) < (await topOf('Vera Novak'))).toBe(true);

    const wen = await onPhone(world.wen, world.href('tasks'));
    await wen.hasSaved('Load the trailer');
    const [call] = await Promise.all([receiptCall(wen), wen.link('Home').click()]);
    expect(call.request().postDataJSON().data.input.items).toHaveLength(2);

    await wen.goOffline();
    await wen.link('Tasks').click();
    await wen.link(/^Load the trailer/).click();
    await wen.page.waitForFunction(
        (id) => Object.entries(localStorage).some(([key, value]) => key.includes('/outbox/') && value.includes(id)),
        taskId,
    );
    await (await wen.restart(world.href('more'))).goOnline();
    await omar.sees('1/3 seen');
});

test('an event’s report tells never opened from opened with no reply', async ({ world, onPhone }) => {
    const event = await planEvent(world);
    await event.answer(world.viktor, 'going');
    await onPhone(world.vera, event.href);
    const omar = await onPhone(world.omar, event.href);
    await omar.link('Seen by 3 of 5').click();
    await expect(row(omar, 'Wen Zhao')).toContainText('Never opened');

    await omar.choose('Seen · 3');
    await expect(row(omar, 'Viktor Åberg')).toContainText('Going');
    await omar.choose('Opened, no reply · 2');
    await expect(row(omar, 'Vera Novak')).toContainText('Opened, no reply');
    await expect(row(omar, 'Viktor Åberg')).toHaveCount(0);
});

test('a tab in the background neither sees a post nor reads the inbox', async ({ world, atDesk }) => {
    const wall = await atDesk(world.vera, world.href());
    await wall.sees('No posts yet');
    const inbox = await atDesk(world.vera, world.href('notifications'));
    await inbox.sees('Nothing yet');
    for (const tab of [wall, inbox]) await tab.setVisibility('hidden');
    await world.write('posts/news', postBy(world.omar, { body: 'New gloves are in' }));
    for (const tab of [wall, inbox]) await tab.sees('New gloves are in');

    // Wen comes later and looks, so by her receipt Vera's would have arrived.
    await atDesk(world.wen, world.href());
    const receiptOf = (person) => world.read(`reach/post_news/receipts/${person.id}`);
    await expect.poll(() => receiptOf(world.wen)).not.toBeNull();
    await expect(wall.link('Notifications, 1 new')).toBeVisible();
    expect(await receiptOf(world.vera)).toBeNull();

    for (const tab of [wall, inbox]) await tab.setVisibility('visible');
    await expect(wall.link('Notifications')).toBeVisible();
    await expect.poll(() => receiptOf(world.vera)).not.toBeNull();
});
