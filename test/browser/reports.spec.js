import { userRef } from '../../functions/core/store.js';
import { expect, test } from '../support/browser.js';
import { between, openMenuOf, send, threadIn } from '../support/chat.js';

test('a reported direct message reaches the organizers alone, who take it down', async ({ world, onPhone, atDesk }) => {
    const thread = threadIn(world, between(world.vera, world.wen));
    await thread.say(world.wen, 'Between you and me');
    await thread.say(world.wen, 'You are useless');
    const omar = await atDesk(world.omar, world.href());
    const vera = await onPhone(world.vera, thread.href);

    await openMenuOf(vera, 'You are useless');
    await vera.press('Report');
    await vera.press('Send report');
    await vera.sees('Choose what is wrong with it.');
    await vera.choose('Unkind or abusive');
    await vera.field('Note (optional)').fill('The second time this week');
    await vera.checkAccess();
    await vera.press('Send report');
    await vera.sees('Reported to the organizers');

    await omar.link('Reports, 1 new').click();
    await expect(omar.page.getByRole('article')).toContainText(
        /Wen Zhao.*You are useless.*Unkind or abusive.*The second time this week.*Vera Novak/,
    );
    await omar.seesNo('Between you and me');
    await omar.checkAccess();
    await omar.press('Take down');
    await omar.confirm('Take down');
    await omar.sees('Nothing to decide');
    await vera.seesNo('You are useless');
    await vera.sees('Between you and me');

    await vera.page.goto(world.href('reports'));
    await vera.sees('This page isn’t available');
});

test('a dismissed report leaves the post, and one that nobody could see is not offered', async ({
    world,
    onPhone,
    atDesk,
}) => {
    const { wen } = world;
    const post = { authorId: wen.id, body: 'Selling my bike', photos: [], poll: null, createdAt: new Date() };
    await world.write('posts/bike', { ...post, targetGroupIds: [], readers: ['all', wen.id] });
    const vera = await atDesk(world.vera, world.href());
    await vera.press('Post options');
    await vera.press('Report');
    await vera.choose('Spam or a scam');
    await vera.press('Send report');

    const omar = await onPhone(world.omar, world.href('reports'));
    await omar.link('See it in place').click();
    await expect(omar.page).toHaveURL(world.href('posts/bike'));
    await omar.press('Back');
    await omar.press('Dismiss');
    await omar.confirm('Dismiss');
    await omar.sees('Nothing to decide');
    await vera.sees('Selling my bike');

    await omar.page.close();
    await world.as(world.ada, 'changeRole', { userId: world.omar.id, role: 'volunteer' });
    await threadIn(world, 'all').say(world.ada, 'My rules');
    await vera.page.goto(world.href('chat/all'));
    await openMenuOf(vera, 'My rules');
    await vera.press('Report');
    await vera.sees(/only organizer, so there is nobody to send a report to/);
    await vera.link('Open the chat').click();
    await expect(vera.heading('Ada Lindgren')).toBeVisible();
});

test('a blocked person’s direct messages are refused until they are unblocked', async ({ world, onPhone, atDesk }) => {
    const thread = threadIn(world, between(world.vera, world.wen));
    const blockedIds = async () => (await userRef(world.vera.id).get()).get('blockedIds');
    const vera = await onPhone(world.vera, thread.href);
    const wen = await atDesk(world.wen, thread.href);

    await vera.press('Chat options');
    await vera.press('Block');
    await vera.sees('Block Wen Zhao?');
    await vera.confirm('Block');
    await vera.sees('You blocked Wen Zhao.');
    await vera.checkAccess();
    await expect.poll(blockedIds).toEqual([world.wen.id]);

    await wen.field('Message').pressSequentially('Hello?\n');
    await wen.sees('Your message was not sent. You can’t write to this person.');
    await wen.sees('1 change could not be sent');

    await vera.page.goto(world.href('profile'));
    await vera.press('Unblock Wen Zhao');
    await expect.poll(blockedIds).toEqual([]);
    await send(wen, 'Sorry');
    await expect.poll(thread.bodies).toEqual(['Sorry']);
});
