import { chunk } from 'es-toolkit';
import { MINUTE } from '../../functions/domain/time.js';
import { expect, test } from '../support/browser.js';
import { between, history, openMenuOf, send, threadIn } from '../support/chat.js';
import { addPhotos, expectLoaded, expectRemoved } from '../support/photos.js';
import { listenForPush } from '../support/push.js';

test('a group talks, with badges that agree on the list, the tab and a second device', async ({
    world,
    onPhone,
    atDesk,
}) => {
    const phone = await onPhone(world.vera, world.href('chat'));
    const desk = await atDesk(world.vera, world.href());
    const viktor = await atDesk(world.viktor, world.href(`groups/${world.crew}`));
    await phone.sees('No messages yet');

    await viktor.link('Group chat').click();
    await viktor.sees('Say hello');
    await viktor.field('Message').pressSequentially('Gate is open\nBring gloves');
    await viktor.field('Message').press('Shift+Enter');
    await viktor.field('Message').pressSequentially('and boots\n');
    await threadIn(world, 'all').say(world.ada, 'Welcome, all');

    await expect(phone.link(/^Saturday Crew/)).toContainText(/Viktor Åberg: Bring gloves and boots\s*2\s*new/);
    await expect(phone.link('Chat, 3 new')).toBeVisible();
    await expect(desk.link('Chat, 3 new')).toBeVisible();
    await expect(viktor.link('Chat, 1 new')).toBeVisible();
    await phone.checkAccess();

    await phone.link(/^Saturday Crew/).click();
    await expect(phone.heading('2 new')).toBeVisible();
    await expect(phone.heading('Today')).toBeVisible();
    await expect(desk.link('Chat, 1 new')).toBeVisible();
    await phone.text('Bring gloves and boots').hover();
    await phone.page.mouse.down();
    await expect(phone.button('Copy text')).toBeVisible();
    await phone.page.mouse.up();
    await expect(phone.button('Delete')).toHaveCount(0);
    await phone.press('Copy text');
    await expect.poll(phone.clipboard).toBe('Bring gloves\nand boots');

    await addPhotos(phone);
    await expect(phone.button('Remove photo 1')).toBeVisible();
    await send(phone, 'Wrong chat');
    await viktor.sees('Wrong chat');
    await expectLoaded(viktor.button('Photo 1 of 1'));
    await expect.poll(() => world.read(`members/${world.viktor.id}/markers/${world.crew}`)).not.toBeNull();
    await expect(viktor.link(/^Saturday Crew/)).toContainText(/Vera Novak: Wrong chat$/);
    const [photo] = (await world.readAll(`threads/${world.crew}/messages`)).flatMap(({ photos }) => photos);
    await phone.checkAccess();
    await openMenuOf(phone, 'Wrong chat');
    await phone.press('Delete');
    await phone.sees('Delete this message?');
    await phone.confirm('Delete');
    await viktor.seesNo('Wrong chat');
    await expectRemoved(photo.storageKey);
    await expect(viktor.link(/^Saturday Crew/)).toContainText('You: Bring gloves');

    await phone.field('Message').fill('Half a thought');
    await phone.press('Back');
    await phone.link(/^Everyone/).click();
    await expect(phone.field('Message')).toHaveValue('');
    await phone.press('Chat options');
    await phone.press(/^Mute/);
    await threadIn(world, 'all').say(world.ada, 'One more thing');
    await desk.link(/^Chat/).click();
    await expect(desk.link(/^Everyone/)).toContainText(/One more thing.*Muted/);
    await phone.page.goto(world.href(`chat/${world.crew}`));
    await expect(phone.field('Message')).toHaveValue('Half a thought');
    await threadIn(world, 'all').say(world.ada, 'And another');
    await expect(desk.link(/^Everyone/)).toContainText('And another');
    await expect(desk.link('Chat')).toBeVisible();
});

test('a direct message is one tap from a member, notifies, and stays when its author leaves', async ({
    world,
    onPhone,
    atDesk,
}) => {
    await world.permit('startDirectChat', 'organizer');
    const omar = await atDesk(world.omar, world.href());
    const pushed = await listenForPush(omar, world.omar);
    const wen = await onPhone(world.wen, world.href('chat'));

    await wen.press('New message');
    await expect(wen.button(/^Ada Lindgren/)).toBeVisible();
    await expect(wen.button(/^Vera Novak/)).toHaveCount(0);
    await wen.checkAccess();
    await wen.press(/^Ada Lindgren/);
    await expect(wen.heading('Ada Lindgren')).toBeVisible();
    await wen.page.goto(threadIn(world, between(world.wen, world.vera)).href);
    await wen.sees('Only organizers and admins can start a direct chat.');
    await wen.page.goto(threadIn(world, world.crew).href);
    await wen.sees('This chat isn’t available');

    await wen.page.goto(world.href(`roster/${world.omar.id}`));
    await wen.link('Message Omar Haddad').click();
    await send(wen, 'I am moving away');
    await expect.poll(pushed).toEqual([{ title: 'Message from Wen Zhao', body: 'I am moving away' }]);
    await threadIn(world, 'all').say(world.wen, 'Goodbye, all');
    await world.as(world.wen, 'removeMember', { userId: world.wen.id });

    await expect(omar.link('Notifications, 1 new')).toBeVisible();
    await omar.link('Chat, 2 new').click();
    await omar.link(/^Everyone.*Wen Zhao \(Former member\): Goodbye, all/).click();
    await omar.sees(/^Wen Zhao \(Former member\) · /);
    await omar.field('Search chats and people').fill('zhao');
    await expect(omar.link(/^Everyone/)).toHaveCount(0);
    await omar.link(/^Wen Zhao \(Former member\)/).click();
    await omar.sees('I am moving away');
    await expect(omar.link('Notifications')).toBeVisible();
    await omar.sees('This person is no longer a member.');
    await expect(omar.field('Message')).toHaveCount(0);
});

test('of 200 messages a newcomer has none unread and scrolls without a jump, and a returner starts where they left', async ({
    world,
    onPhone,
}) => {
    const thread = threadIn(world, world.crew);
    const all = history(200, [world.vera, world.vera, world.viktor]);
    // A few at a time: the emulator runs triggers one by one, and those of other tests would wait behind all 200.
    for (const lines of chunk(all, 10)) {
        await thread.fill(lines);
        await expect.poll(thread.summary, { intervals: [100] }).toMatchObject({ preview: lines.at(-1).body });
    }
    const wen = await onPhone(world.wen, world.href('chat'));
    await world.as(world.omar, 'changeGroupMembers', { groupId: world.crew, add: [world.wen.id] });
    await expect(wen.link(/^Saturday Crew/)).toContainText(/Line 200$/);
    await wen.sees('All caught up');
    await expect(wen.link('Chat')).toBeVisible();

    await thread.say(world.vera, 'Welcome, Wen');
    await expect(wen.link('Chat, 1 new')).toBeVisible();
    await wen.link(/^Saturday Crew/).click();
    await expect(wen.text('Welcome, Wen')).toBeInViewport();

    const STEP = 300;
    const topOf = async (line) => Math.round((await wen.text(line).boundingBox()).y);
    const lineNearTop = () =>
        wen.text(/^Line \d+$/).evaluateAll((lines) => {
            const distance = (line) => Math.abs(line.getBoundingClientRect().top - 200);
            return lines.sort((a, b) => distance(a) - distance(b))[0].textContent;
        });
    const hasRoomAbove = () =>
        wen
            .text('Loading older messages…')
            .evaluateAll((lines, step) => lines.every((line) => line.getBoundingClientRect().top < -step), STEP);
    await wen.page.mouse.move(200, 400);
    for (let line = await lineNearTop(); Number(line.slice(5)) > 15; line = await lineNearTop()) {
        await expect.poll(hasRoomAbove).toBe(true);
        const before = await topOf(line);
        await wen.page.mouse.wheel(0, -STEP);
        await expect.poll(async () => Math.abs((await topOf(line)) - before - STEP), line).toBeLessThan(3);
    }

    const line = await lineNearTop();
    const before = await topOf(line);
    const newest = await thread.say(world.viktor, 'Still reading?');
    await wen.hasSaved('Still reading?');
    expect(await topOf(line)).toBe(before);
    expect(await wen.text(/^Line \d+$/).count()).toBeLessThan(60);
    await wen.press('Go to the newest message');
    await expect(wen.text('Still reading?')).toBeInViewport();

    await wen.press('Back');
    const marker = `members/${world.wen.id}/markers/${world.crew}`;
    await expect.poll(() => world.read(marker)).toMatchObject({ readAt: newest.createdAt });
    const leftAt = all[79].createdAt;
    await world.write(`members/${world.wen.id}`, { groupAddedAt: { [world.crew]: leftAt } });
    await world.write(marker, { readAt: leftAt });
    await wen.sees('Lots unread');
    await wen.link(/^Saturday Crew/).click();
    await expect(wen.heading('122 new')).toBeInViewport();
    await expect(wen.text('Line 81')).toBeInViewport();
});

test('a thread opens at the first new message, and whatever is typed stays text', async ({ world, onPhone }) => {
    const thread = threadIn(world, 'all');
    const texts = [
        '<script>window.ran = true</script> <img src=x onerror="window.ran = true">',
        '[tap](javascript:alert(1)) javascript:alert(1) **plain**',
        'مرحبا بكم في بنك الطعام',
        '👩🏽‍🌾🥕🎉',
        'W'.repeat(4000),
        'The rota is at https://example.org/rota, thanks.',
    ];
    for (const text of texts) await thread.say(world.wen, text);
    const vera = await onPhone(world.vera, thread.href);
    await expect(vera.heading('6 new')).toBeInViewport();
    for (const text of texts.slice(0, -1)) {
        await expect(vera.text(text).getByRole('link')).toHaveCount(0);
        const { x, width } = await vera.text(text).boundingBox();
        expect(x + width).toBeLessThan(vera.page.viewportSize().width);
        expect(await vera.text(text).evaluate((node) => node.scrollWidth - node.clientWidth)).toBe(0);
    }
    expect(await vera.page.evaluate(() => window.ran)).toBeUndefined();

    await vera.field('Message').fill('x'.repeat(5000));
    await vera.sees('Use at most 4,000 characters.');
    await expect(vera.button('Send')).toBeDisabled();
    await expect(vera.button('Send')).toBeInViewport({ ratio: 1 });
    await expect(vera.field('Message')).toHaveValue('x'.repeat(5000));
    await vera.checkAccess();

    await send(vera, 'Got it');
    await expect(vera.text('Got it')).toBeInViewport();
    await expect(vera.page.getByRole('link')).toHaveAttribute('href', 'https://example.org/rota');
});

test('a chat with an unsent message leads the list, also on a phone whose clock is slow', async ({
    world,
    onPhone,
}) => {
    await threadIn(world, 'all').say(world.ada, 'Welcome, all');
    const vera = await onPhone(world.vera, world.href('chat'));
    await vera.hasSaved('Welcome, all');
    await vera.page.clock.setSystemTime(Date.now() - 5 * MINUTE);
    await vera.link(/^Saturday Crew/).click();
    await vera.sees('Say hello');
    await vera.goOffline();
    await send(vera, 'Running late');
    await vera.press('Back');
    await expect.poll(() => vera.textsInOrder(/^(Everyone|Saturday Crew)$/)).toEqual(['Saturday Crew', 'Everyone']);
});
