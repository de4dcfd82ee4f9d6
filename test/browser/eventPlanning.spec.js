import { NOBODY } from '../../functions/domain/audience.js';
import { addDays, daysBetween, wallClockOf } from '../../functions/domain/wallClock.js';
import { expect, test } from '../support/browser.js';
import { planEvent } from '../support/events.js';
import { on, repeating, TUESDAY } from '../support/plans.js';

test('check 4: an event that ends before it starts is blocked at its end field', async ({ world, onPhone }) => {
    const omar = await onPhone(world.omar, world.href('events'));
    await omar.link('Plan an event').click();
    await omar.field('Title').fill('Sorting night');
    await omar.field('Ends time').fill('17:00');
    await omar.press('Invite everyone (5)');
    await omar.sees('The end must be after the start.');
    await expect(omar.field('Ends time')).toHaveAttribute('aria-invalid', 'true');
    await omar.checkAccess();
    expect(await world.readAll('events')).toEqual([]);

    await omar.page.reload();
    await expect(omar.field('Title')).toHaveValue('Sorting night');
    await omar.field('Ends time').fill('21:00');
    await omar.press(/^Reply by/);
    await omar.choose('1 week before');
    await expect(omar.dialog()).toContainText('This has passed, so nobody can reply');
    await omar.choose('The start');
    await omar.press('Done');
    await omar.button('Invite everyone (5)').dblclick();
    await expect(omar.heading('Sorting night')).toBeVisible();
    expect(await world.readAll('events')).toHaveLength(1);
});

test('a browser in New York plans 09:00 in Los Angeles, and screens and notices name the zone', async ({
    world,
    atDesk,
    onPhone,
}) => {
    const year = new Date().getFullYear() + 1;
    const omar = await atDesk(world.omar, world.href('events/new'), { timezoneId: 'America/New_York' });
    await omar.field('Title').fill('Beach day');
    await omar.field('Starts date').fill(`${year}-06-12`);
    await omar.field('Starts time').fill('09:00');
    await expect(omar.field('Ends date')).toHaveValue(`${year}-06-12`);
    await expect(omar.field('Ends time')).toHaveValue('11:00');
    await omar.press(/^Time zone/);
    await omar.field('Search by city or country').fill('los angeles');
    await omar.press(/^Los Angeles/);
    await omar.press(/^Invite:/);
    await omar.role('checkbox', /^Saturday Crew/).click();
    await omar.role('checkbox', /^Vera/).click();
    await omar.role('checkbox', /^Wen/).click();
    await omar.press('Done · 3 people');
    await omar.press(/^Reply by/);
    await omar.choose('1 day before');
    await omar.press('Done');
    await omar.press('Invite 3 people');
    await omar.sees(/^Replies close .*Jun 11.*12:00\sPM$/);
    await omar.sees(/12:00\sPM your time$/);
    expect((await world.readAll('events'))[0].startsAt).toBe(Date.UTC(year, 5, 12, 16));

    const vera = await onPhone(world.vera, world.href('notifications'), {
        locale: 'en-GB',
        timezoneId: 'Europe/London',
    });
    await vera.link(/^You’re invited: Beach day.*9:00 – 11:00 AM \(Los Angeles time\)/).click();
    await vera.sees(/^0?9:00 – 11:00 Los Angeles time/);
    await vera.sees(/17:00 your time$/);
});

test('an all-day event is as many days away as its date, also west of its zone', async ({ world, onPhone }) => {
    const event = await planEvent(world, { allDay: true, timeZone: 'America/New_York' });
    const vera = await onPhone(world.vera, event.href, { timezoneId: 'America/Chicago' });
    await vera.sees(`All day · in ${daysBetween(wallClockOf(Date.now(), 'America/Chicago').date, TUESDAY)} days`);
});

test('a series is previewed, moved with a warning, and cancelled from a date on', async ({
    world,
    atDesk,
    onPhone,
}) => {
    const omar = await atDesk(world.omar, world.href(`events/new?date=${TUESDAY}`));
    await omar.field('Title').fill('Sorting night');
    await omar.press(/^Repeat/);
    await omar.choose('Weekly');
    await omar.field('Number of dates').fill('105');
    await omar.sees('A series can have at most 104 dates.');
    await omar.field('Number of dates').fill('3');
    await expect(omar.dialog().getByText(/^Tue, /)).toHaveCount(3);
    await omar.checkAccess();
    await omar.press('Done');
    await omar.press('Invite everyone (5)');

    const vera = await onPhone(world.vera, world.href());
    await vera.link(/Sorting night/).click();
    await vera.choose('Going');
    await vera.press('All dates, note');
    await vera.role('switch', /^Same answer for all 3 dates/).click();
    await vera.press('Save');
    await expect(omar.link(/^Tue.*Sorting night.*1 going/)).toHaveCount(3);

    await omar.press('Edit');
    await omar.link('This and following').click();
    await omar.field('Starts date').fill(addDays(TUESDAY, 1));
    await omar.press('Save');
    await omar.sees(/^1 person signed up for the old time/);
    await omar.confirm('Save changes');
    await expect(omar.link(/^Wed.*Sorting night.*1 going/)).toHaveCount(3);

    await omar.link(new RegExp(`^Wed ${Number(addDays(TUESDAY, 8).slice(8))} `)).click();
    await omar.press('Event options');
    await omar.press('Cancel event');
    await omar.choose('This and following');
    await omar.sees(/^2 dates, from Wednesday/);
    await omar.field('Reason').fill('The depot is closed');
    await omar.press('Cancel and tell them');
    await expect(omar.link(/Sorting night.*Cancelled$/)).toHaveCount(2);

    await vera.press('Back');
    await vera.link('Notifications, 2 new').click();
    await expect(vera.link(/^Changed: Sorting night Now Wednesday.*Was Tuesday/)).toHaveCount(1);
    await vera.link(/^Cancelled: Sorting night.*The depot is closed/).click();
    await vera.sees('This event is cancelled');
    await expect(vera.button('Add to calendar')).toHaveCount(0);
    await vera.page.goto(`${vera.page.url()}/edit`);
    await vera.sees('Only organizers and the event’s creator can do this.');
});

test('more people are invited, a group’s newcomer too, and uninviting warns first', async ({ world, onPhone }) => {
    const event = await planEvent(world, {
        audience: { ...NOBODY, groupIds: [world.crew] },
        location: 'Depot, Unit 4',
    });
    await event.answer(world.vera, 'going');
    const wen = await onPhone(world.wen, world.href('events'));
    await wen.sees('Nothing planned yet');
    await world.as(world.ada, 'changeGroupMembers', { groupId: world.crew, add: [world.wen.id] });
    await wen.sees('Sorting night');

    const omar = await onPhone(world.omar, event.href);
    await omar.press('Share');
    await omar.press(/^Copy invitation/);
    await expect.poll(omar.clipboard).toMatch(new RegExp(`^Sorting night\nTuesday.*\nDepot, Unit 4\n.*${event.href}$`));
    await omar.press('Event options');
    await omar.press('Invite more');
    await omar.role('checkbox', /^Ada/).click();
    await omar.press('Invite 1 more');
    await expect(omar.role('group', '3 No reply')).toBeVisible();

    await omar.press('Event options');
    await omar.press('Edit');
    await omar.press(/^Invite:/);
    await omar.role('checkbox', /^Saturday Crew/).click();
    await omar.press('Done · 1 person');
    await omar.press('Save');
    await omar.sees(/^1 person who signed up will no longer be invited/);
    await omar.confirm('Save changes');
    await expect(omar.role('group', '0 Going')).toBeVisible();
    await wen.sees('Nothing planned yet');
});

test('an event is duplicated as an all-day weekend at a recent location', async ({ world, atDesk }) => {
    const event = await planEvent(world, { location: 'Depot, Unit 4' });
    const omar = await atDesk(world.omar, event.href);
    await omar.press('Event options');
    await omar.link('Duplicate').click();
    await expect(omar.field('Starts date')).toHaveValue(addDays(TUESDAY, 7));
    await omar.field('Title').fill('Stocktaking');
    await omar.field('Location').fill('dep');
    await omar.choose('Depot, Unit 4');
    await omar.role('switch', 'All day').click();
    await omar.field('Starts date').fill(addDays(TUESDAY, 4));
    await omar.field('Ends date').fill(addDays(TUESDAY, 5));
    await omar.press('Invite everyone (5)');
    await omar.sees(/^Sat, .* – Sun, /);
    await omar.press('Copy address');
    expect(await omar.clipboard()).toBe('Depot, Unit 4');

    await omar.link(/^Seen by/).click();
    await omar.sees(/^Not seen/);
    await expect(omar.link('Events')).toHaveAttribute('aria-current', 'page');
    await expect(omar.link(/Sorting night/)).toBeVisible();
});

test('the agenda is filtered, and the calendar finds a day’s events', async ({ world, onPhone }) => {
    const series = await planEvent(world, { repeat: repeating(2), capacity: 15 });
    await series.answer(world.vera, 'going');
    await planEvent(world, { title: 'Crew breakfast', audience: { ...NOBODY, groupIds: [world.crew] } });
    await planEvent(world, { title: 'Harvest drive', ...on(addDays(TUESDAY, -28)) });

    const vera = await onPhone(world.vera, world.href('events'));
    await vera.sees('3 coming up');
    await expect(vera.heading(/^Week of/)).toHaveCount(2);
    await vera.checkAccess();
    await vera.choose('Going');
    await expect(vera.link(/Sorting night|Crew/)).toHaveText(/1 going · 14\splaces\sleft.*Going$/);
    await vera.choose('To answer · 2');
    await expect(vera.link(/To answer$/)).toHaveCount(2);
    await vera.choose('Past');
    await expect(vera.link(/Harvest drive/)).toContainText('0 signed up');
    await vera.choose('Upcoming');
    await vera.press('Filter by group');
    await vera.choose('Saturday Crew');
    await vera.sees('1 coming up');

    await vera.press('Show calendar');
    if (TUESDAY.slice(0, 7) !== new Date().toISOString().slice(0, 7)) await vera.press('Next month');
    await vera.choose(/^Tuesday.*, 1 event$/);
    await vera.sees('Crew breakfast');
    const leftEdgeOf = async (day) => (await vera.role('radio', day).first().boundingBox()).x;
    expect(await leftEdgeOf(/^Sunday/), 'an American week').toBeLessThan(await leftEdgeOf(/^Monday/));
    await vera.checkAccess();

    await vera.page.goto(world.href(`groups/${world.crew}?tab=events`));
    await vera.sees('Crew breakfast');
    await vera.seesNo('Sorting night');
});

test('the last date of a series is put off past the series’ end, and invites more', async ({ world, atDesk }) => {
    const event = await planEvent(world, {
        repeat: repeating(null, { until: addDays(TUESDAY, 7) }),
        audience: { ...NOBODY, groupIds: [world.crew] },
    });
    const [, last] = await event.dates();
    const omar = await atDesk(world.omar, world.href(`events/${last.id}`));
    await omar.press('Edit');
    await omar.link('This date').click();
    await omar.field('Starts date').fill(addDays(TUESDAY, 8));
    await omar.press('Save');
    await expect.poll(() => event.read(last.id)).toMatchObject({ revision: 1, repeat: last.repeat });

    await omar.press('Event options');
    await omar.press('Invite more');
    await omar.role('checkbox', /^Wen/).click();
    await omar.press('Invite 1 more');
    await expect(omar.role('group', '3 No reply')).toBeVisible();

    await omar.press('Event options');
    await omar.press('Invite more');
    await omar.role('checkbox', /^Ada/).click();
    await omar.page.getByText('This and following').click();
    await omar.press('Invite 1 more');
    await expect(omar.role('group', '4 No reply')).toBeVisible();
    expect(await event.dates()).toMatchObject([{ revision: 0 }, { repeat: last.repeat }]);
});

test('a new start from a date that was moved alone adds no weekday to its series', async ({ world, atDesk }) => {
    const event = await planEvent(world, { repeat: repeating(null, { until: addDays(TUESDAY, 20) }) });
    await event.edit(on(addDays(TUESDAY, 1)));
    const omar = await atDesk(world.omar, event.href);
    await omar.press('Edit');
    await omar.link('This and following').click();
    await omar.field('Starts time').fill('17:00');
    await omar.press('Save');
    const starts = async () => (await event.dates()).map(({ startsAt }) => new Date(startsAt).toISOString());
    const atFive = (days) => `${addDays(TUESDAY, days)}T17:00:00.000Z`;
    await expect.poll(starts).toEqual([1, 7, 14].map(atFive));

    await omar.press('Edit');
    await omar.link('This and following').click();
    await omar.field('Starts date').fill(addDays(TUESDAY, 2));
    await omar.press('Save');
    await expect.poll(starts).toEqual([2, 9, 16].map(atFive));
});

test('the dates that a new start passes on its way leave the repeat as it was', async ({ world, atDesk }) => {
    const event = await planEvent(world, { repeat: repeating(4, { weekdays: [2, 4] }) });
    const omar = await atDesk(world.omar, `${event.href}/edit?scope=following`);
    for (const days of [1, 2, 3, 4, 5, 6, 7]) await omar.field('Starts date').fill(addDays(TUESDAY, days));
    await omar.press('Save');
    await omar.sees('2 dates will be cancelled.');
    await omar.confirm('Save changes');
    const dates = async () => (await event.dates()).map(({ ruleDate }) => ruleDate);
    await expect.poll(dates).toEqual([null, null, ...[7, 9, 14, 16].map((days) => addDays(TUESDAY, days))]);
});

test('an all-day event offers reminders in days only', async ({ world, onPhone }) => {
    const event = await planEvent(world, { reminderMinutesBefore: 60 });
    const omar = await onPhone(world.omar, `${event.href}/edit`);
    await omar.role('switch', 'All day').click();
    await omar.press(/^Reminder.*1 day before/);
    await expect(omar.role('radio')).toHaveText([/None/, /1 day/, /2 days/, /1 week/]);
});
