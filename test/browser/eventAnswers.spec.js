import ICAL from 'ical.js';
import { expect, test } from '../support/browser.js';
import { planEvent } from '../support/events.js';

const counts = (visitor, count) => expect(visitor.role('group', count)).toBeVisible();

test('check 5: a volunteer taps Going, and the organizer sees the count and the name', async ({
    world,
    atDesk,
    onPhone,
}) => {
    const event = await planEvent(world);
    const omar = await atDesk(world.omar, event.href);
    await counts(omar, '5 No reply');
    const vera = await onPhone(world.vera, world.href());
    await vera.sees('Waiting for your reply');
    await vera.checkAccess();
    await vera.choose('Going');
    await counts(omar, '1 Going');
    await omar.sees('Vera Novak');

    await event.answer(world.wen, 'going');
    await vera.link(/Sorting night.*2 going/).click();
    await vera.seesNo('No reply');
    await Promise.all([vera.choose('Not going'), event.answer(world.wen, 'no')]);
    await counts(omar, '2 Not going');
    await counts(omar, '0 Going');
    await expect(omar.link(/Sorting night/)).toContainText('0 going');
});

test('guests, a note, a waitlist that moves up, and answers entered by an organizer', async ({
    world,
    atDesk,
    onPhone,
}) => {
    const event = await planEvent(world, { capacity: 2, maxGuests: 1 });
    const vera = await onPhone(world.vera, event.href);
    await event.answer(world.wen, 'going', { guests: 1 });
    await vera.sees('It’s full: Going puts you on the waitlist');
    await vera.choose('Going');
    await vera.sees('You’re 1st in line');
    await vera.press('Guests, note');
    await vera.press('Guests: one more');
    await vera.field('Note to the organizers').fill('Bringing my son');
    await vera.checkAccess();
    await vera.press('Save');
    await vera.sees('You’re 1st in line with 1 guest');

    const omar = await atDesk(world.omar, event.href);
    await omar.choose('Waiting · 1');
    await omar.sees('1st in line · Bringing my son');
    await omar.field('Search names').fill('crew');
    await expect(omar.button(/^Vera Novak/)).toContainText('Waiting');
    await omar.seesNo('Wen Zhao');
    await omar.press(/^Viktor Åberg/);
    await omar.sees('There is no room, so this puts them on the waitlist.');
    await omar.press('Close');
    await omar.field('Search names').fill('ZHAO');
    await omar.press(/^Wen Zhao/);
    await omar.dialog().getByRole('radio', { name: 'Not going' }).click();
    await omar.press('Save answer');
    await omar.sees('Answer entered by Omar Haddad');
    await vera.sees('You’re going with 1 guest');

    await omar.press('Remind 2');
    await expect(omar.button(/^Again at/)).toBeDisabled();
    await omar.press('Send update');
    await omar.field('Update').fill('Use the side door');
    await omar.press('Send to 1 person');
    await vera.page.goto(world.href('notifications'));
    await vera.sees('You have a place: Sorting night');
    await vera.sees('Use the side door');
});

test('the deadline locks the answer, and "I can’t come" still frees the place', async ({ world, onPhone }) => {
    const event = await planEvent(world, { capacity: 1 });
    await event.answer(world.vera, 'going');
    await event.answer(world.wen, 'going');
    const vera = await onPhone(world.vera, event.href);
    await vera.sees('You’re going');
    await world.write(`events/${event.id}`, { rsvpDeadline: new Date(Date.now() + 1000) });
    await vera.sees('Replies are closed.');
    await expect(vera.role('radio', 'Maybe')).toHaveCount(0);
    await vera.press('I can’t come');
    await vera.confirm('Tell them');
    await vera.sees('You’re not going');
    await expect.poll(() => event.seats()).toEqual(['Wen going', 'Vera no']);
});

test('with no signal and after a restart, an event shows its guest list, and an answer waits and lands once', async ({
    world,
    onPhone,
}) => {
    const event = await planEvent(world, { details: 'Meet at the **north gate**', capacity: 10 });
    await event.answer(world.wen, 'going');
    const first = await onPhone(world.vera, event.href);
    await first.hasSaved('north gate');
    await first.goOffline();
    await first.choose('Going');
    await first.sees('Waiting to send');

    const vera = await first.restart();
    await vera.sees('Requesting a place');
    await vera.sees('1 change will send when you’re back');
    await vera.sees('north gate');
    await vera.checkAccess();
    await vera.link('See who').click();
    await vera.sees('Wen Zhao');
    const { seatsVersion } = await event.read();
    await vera.goOnline();
    await vera.sees('Vera Novak');
    await vera.page.reload();
    await vera.sees('Going · 2');
    expect((await event.read()).seatsVersion).toBe(seatsVersion + 1);
});

test('an answer made offline that arrives late is refused, with a reason that stays', async ({ world, onPhone }) => {
    const event = await planEvent(world);
    const vera = await onPhone(world.vera, event.href);
    await vera.sees('Are you coming?');
    await vera.goOffline();
    await vera.choose('Going');
    await vera.sees('You’re going');
    await world.write(`events/${event.id}`, { rsvpDeadline: new Date() });
    await vera.goOnline();
    await vera.sees('You didn’t reply');
    await vera.page.reload();
    await vera.sees('Your answer to Sorting night was not sent');
    await vera.sees(/^Replies had closed/);
    await vera.checkAccess();
    await vera.press('Dismiss');
    await vera.seesNo(/could not be sent/);
    expect(await event.seats()).toEqual([]);
});

test('details stay text, and nothing in them is fetched', async ({ world, onPhone, baseURL }) => {
    const details = `A 501(c)(3). <script>alert(1)</script> [tap](javascript:alert(1)) ![pixel](${baseURL}/pixel.png) **Welcome**`;
    const event = await planEvent(world, { details });
    const vera = await onPhone(world.vera, event.href);
    await vera.sees('Welcome');
    await vera.sees(/A 501\(c\)\(3\)\. <script>alert\(1\)<\/script> \[tap\]\(javascript:alert\(1\)\)/);
    await expect(vera.page.locator('[href^="javascript"]')).toHaveCount(0);
    expect(
        await vera.page.evaluate(() =>
            performance.getEntriesByType('resource').filter(({ name }) => name.includes('pixel.png')),
        ),
    ).toEqual([]);
});

test('the calendar file and the guest list open elsewhere as they were written', async ({ world, atDesk }) => {
    const details = `Gloves, boots; a hat\r\n${'🦆 Bring lunch. '.repeat(12)}\r\nEND:VEVENT`;
    const event = await planEvent(world, { details });
    await event.answer(await world.addMember('=1+1'), 'going');
    const omar = await atDesk(world.omar, event.href);
    const csv = await omar.download(() => omar.press('Export as CSV'));
    expect(csv.text).toMatch(/^\ufeffName,Answer,.*\r\n"'=1\+1",Going,0,1,/);
    expect(csv.text).toContain('Viktor Åberg,No reply');

    async function exportEvent() {
        await omar.press('Share');
        const { name, text } = await omar.download(() => omar.press('Add to calendar'));
        const parsed = new ICAL.Component(ICAL.parse(text)).getFirstSubcomponent('vevent');
        const [uid, status, sequence, description, start] = ['uid', 'status', 'sequence', 'description', 'dtstart'].map(
            (property) => parsed.getFirstPropertyValue(property),
        );
        return { name, uid, status, sequence, description, startsAt: start.toJSDate().getTime() };
    }
    const before = await exportEvent();
    expect(before).toMatchObject({
        name: 'Sorting-night.ics',
        status: 'CONFIRMED',
        description: details.replaceAll('\r', ''),
        startsAt: (await event.read()).startsAt,
    });
    await event.manage('cancelEvent');
    await omar.sees('This event is cancelled');
    expect(await exportEvent()).toEqual({ ...before, status: 'CANCELLED', sequence: 1 });
});
