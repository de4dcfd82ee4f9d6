import { MINUTE } from '../../functions/domain/time.js';
import { expect, test } from '../support/browser.js';
import { send, threadIn } from '../support/chat.js';
import { addTask } from '../support/tasks.js';

const POST = 'The van is loaded';
const MESSAGES = ['First: leaving now', 'Second: at the bridge', 'Third: arrived'];

const gloves = (visitor) => visitor.role('checkbox', /^Gloves/);

/** Vera's phone, offline, with her wall, her crew's chat and her task saved on it. */
async function loseConnection(world, onPhone) {
    const taskId = await addTask(world);
    const thread = threadIn(world, world.crew);
    await thread.say(world.viktor, 'Morning');
    const places = { thread, taskId, task: world.href(`tasks/${taskId}`) };

    const vera = await onPhone(world.vera, world.href());
    await vera.sees('No posts yet');
    await vera.link('Tasks').click();
    await vera.link(/Load the trailer/).click();
    await expect(gloves(vera)).toBeVisible();
    await vera.press('Back');
    await vera.link(/^Chat/).click();
    await vera.link(/^Saturday Crew/).click();
    await vera.hasSaved('"body":"Morning"');
    await expect.poll(() => world.readAll(`reach/task_${taskId}/receipts`)).toHaveLength(1);
    await vera.hasSentAll();
    await vera.goOffline();
    return { vera, ...places };
}

async function post(visitor, world) {
    await visitor.page.goto(world.href(`posts/new?group=${world.crew}`));
    await visitor.field('Your post').fill(POST);
    await visitor.press(/^Post to/);
    await visitor.sees('Sending');
}

async function toggleGloves(visitor, href, progress) {
    await visitor.page.goto(href);
    await gloves(visitor).click();
    await visitor.sees(progress);
}

/** A post, three messages, and a tick followed by an untick, in two tabs by turns. */
async function work([one, other], world, { thread, task }) {
    await post(one, world);
    for (const [index, text] of MESSAGES.entries()) {
        const tab = index % 2 === 0 ? other : one;
        await tab.page.goto(thread.href);
        await send(tab, text);
    }
    await toggleGloves(other, task, '1 of 3');
    await toggleGloves(one, task, '0 of 3');
    await one.sees('6 changes will send when you’re back');
}

const messagesOn = (visitor) => () => visitor.textsInOrder(/^(First|Second|Third): /);

async function expectEachOnceInOrder(world, { taskId, thread }) {
    const collections = ['posts', `threads/${thread.id}/messages`, `tasks/${taskId}/actions`];
    const arrived = async () =>
        (await Promise.all(collections.map(world.readAll)))
            .flat()
            .filter(({ authorId }) => authorId === world.vera.id)
            .sort((a, b) => a.createdAt - b.createdAt || a.sequence - b.sequence)
            .map(({ body, done }) => body ?? done);
    await expect.poll(arrived).toEqual([POST, ...MESSAGES, true, false]);
}

test('what is done offline outlives the app, and arrives once and in order', async ({ world, onPhone, atDesk }) => {
    const { vera: closed, ...places } = await loseConnection(world, onPhone);
    const viktor = await atDesk(world.viktor, places.thread.href);
    await work([closed, closed], world, places);

    const vera = await closed.restart(places.task);
    await vera.sees('6 changes will send when you’re back');
    await expect(gloves(vera)).not.toBeChecked();
    await vera.page.goto(world.href());
    await vera.sees(POST);
    await vera.link(/^Chat/).click();
    await vera.link(/^Saturday Crew.*Sending.*You: Third/).click();
    await expect.poll(messagesOn(vera)).toEqual(MESSAGES);
    await expect(vera.text('Sending')).toHaveCount(3);
    await vera.checkAccess();

    await vera.goOnline();
    await vera.seesNo('Sending');
    await expectEachOnceInOrder(world, places);
    for (const visitor of [vera, viktor]) await expect.poll(messagesOn(visitor)).toEqual(MESSAGES);
});

test('two tabs that were offline send each thing once and in order', async ({ world, onPhone }) => {
    const { vera, ...places } = await loseConnection(world, onPhone);
    const tabs = [vera, await vera.openTab()];
    await work(tabs, world, places);
    for (const tab of tabs) {
        await tab.page.goto(places.thread.href);
        await expect(tab.text('Sending')).toHaveCount(3);
    }

    await vera.goOnline();
    for (const tab of tabs) {
        await tab.seesNo('Sending');
        await expect.poll(messagesOn(tab)).toEqual(MESSAGES);
    }
    await expectEachOnceInOrder(world, places);
    for (const tab of tabs) await tab.seesNo(/could not be sent/);
});

test('what a closed tab left unsent goes out when another tab comes to the front', async ({ world, atDesk }) => {
    const thread = threadIn(world, world.crew);
    const vera = await atDesk(world.vera, thread.href);
    await vera.sees('Say hello');
    const closing = await vera.openTab();
    await closing.page.route(/\/Write\/channel/, () => {});
    await send(closing, MESSAGES[0]);
    await closing.page.close();

    // Under Playwright every tab counts as being in front all the time.
    await vera.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await send(vera, MESSAGES[1]);
    await expect.poll(thread.bodies).toEqual(MESSAGES.slice(0, 2));
});

test('a tick that lands before the listeners have answered stays on screen', async ({ world, onPhone }) => {
    const taskId = await addTask(world);
    // Its creator has no notice of it to mark as read, so the reload interrupts no write.
    const omar = await onPhone(world.omar, world.href(`tasks/${taskId}`));
    await omar.hasSaved('Gloves');
    let letListen;
    const mayListen = new Promise((resolve) => (letListen = resolve));
    await omar.page.route(/\/Listen\/channel/, (route) => mayListen.then(() => route.fallback()));
    await omar.page.reload();
    await gloves(omar).click();
    await expect.poll(() => world.readAll(`tasks/${taskId}/actions`)).toHaveLength(1);
    await omar.hasSentAll();
    await expect(gloves(omar)).toBeChecked();

    letListen();
    await world.write(`tasks/${taskId}`, { title: 'Load the van' });
    await omar.sees('Load the van');
    await expect(gloves(omar)).toBeChecked();
});

test('an unsent comment stands after the others, also on a phone whose clock is slow', async ({ world, onPhone }) => {
    const vera = await onPhone(world.vera, world.href(`tasks/${await addTask(world)}`));
    await vera.page.clock.setSystemTime(Date.now() - 5 * MINUTE);
    async function comment(text) {
        await vera.field('Add a comment').fill(text);
        await vera.press('Send');
        await expect(vera.field('Add a comment')).toHaveValue('');
    }
    const [sent, ...unsent] = MESSAGES;
    await comment(sent);
    await vera.hasSaved(sent);
    await vera.goOffline();
    for (const text of unsent) await comment(text);
    await expect.poll(messagesOn(vera)).toEqual(MESSAGES);
});

test('someone removed while offline has each thing refused, and can copy what they wrote', async ({
    world,
    onPhone,
}) => {
    const { vera: closed, ...places } = await loseConnection(world, onPhone);
    await work([closed, closed], world, places);
    await world.as(world.omar, 'removeMember', { userId: world.vera.id });

    const vera = await closed.restart(world.href());
    await vera.sees(POST);
    await vera.goOnline();
    await vera.sees('You are not a member of this community');
    await vera.press(/^6 changes could not be sent/);
    await expect(vera.dialog().getByText(/^You are no longer a member/)).toHaveCount(6);
    for (const [index, text] of [POST, ...MESSAGES].entries()) {
        await vera.button('Copy text').nth(index).click();
        await expect.poll(vera.clipboard).toBe(text);
    }
    expect(await world.readAll('posts')).toEqual([]);
    expect(await places.thread.bodies()).toEqual(['Morning']);
    expect(await world.readAll(`tasks/${places.taskId}/actions`)).toEqual([]);
});
