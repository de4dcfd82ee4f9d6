import { DAY } from '../../functions/domain/time.js';
import { expect, test } from '../support/browser.js';
import { mailedLink } from '../support/mail.js';
import { createPerson, createWorld, uniqueEmail } from '../support/world.js';

test('check 2: an invited address signs in, enters the code and is a volunteer in the roster', async ({
    world,
    atDesk,
    onPhone,
}) => {
    const email = uniqueEmail('pat');
    const ada = await atDesk(world.ada, world.href('roster'));
    await ada.link('Invite people').click();
    await ada.field('E-mail addresses').fill(`${email.toUpperCase()}, nonsense`);
    await ada.press('Invite 1 person');
    await ada.sees('“nonsense” is not an e-mail address.');
    await ada.field('E-mail addresses').fill(`${email.toUpperCase()}\n${world.wen.email}`);
    await ada.press('Straight into groups: None');
    await ada.role('checkbox', /^Saturday Crew/).click();
    await ada.press('Done');
    await ada.checkAccess();
    await ada.press('Invite 2 people');
    await ada.sees('Invited 1 person. 1 is a member already.');
    const [code] = (await ada.text(/Code \w{4}-\w{4}/).textContent()).match(/\w{4}-\w{4}/);

    const pat = await onPhone(null, await mailedLink(email));
    await pat.field('E-mail address').fill(email);
    await pat.press('Finish signing in');
    await pat.field('Your name').fill('Pat Quinn');
    await pat.press('Continue');
    await expect(pat.field('Invite code')).toHaveValue(code.replace('-', ''));
    await pat.field('Invite code').fill(` ${code.toLowerCase()}`);
    await pat.press('Join');
    await pat.sees('No posts yet');

    await ada.sees('No pending invites');
    await ada.choose('Everyone · 6');
    await expect(ada.link(/^Pat Quinn/)).toContainText(/Volunteer.*Saturday Crew/);
});

test('check 12: the last admin cannot demote themselves', async ({ world, onPhone }) => {
    const ada = await onPhone(world.ada, world.href(`roster/${world.ada.id}`));
    await ada.press('Role: Admin');
    await ada.checkAccess();
    await ada.choose(/^Volunteer/);
    ada.expectRefusal();
    await ada.confirm('Step down');
    await ada.sees(/needs at least one admin/);
    await expect(ada.button('Role: Admin')).toBeVisible();
});

test('the roster is exported, searched and filtered, and someone in no group gets one', async ({ world, onPhone }) => {
    await world.addMember('=1+1');
    const omar = await onPhone(world.omar, world.href('roster'));
    const { text } = await omar.download(() => omar.press('Export as CSV'));
    expect(text).toMatch(/^\ufeffName,E-mail,Role,Groups,Joined\r\n"'=1\+1"/);
    expect(text).toContain(`Viktor Åberg,${world.viktor.email},Volunteer,Saturday Crew,`);

    await omar.field('Search people').fill('ABERG');
    await omar.sees('Viktor Åberg');
    await omar.seesNo('Vera Novak');
    await omar.field('Search people').clear();
    await omar.choose('Volunteers · 4');
    await omar.seesNo('Ada Lindgren');
    await omar.sees('Wen Zhao');
    await omar.press('Filter by group');
    await omar.choose('Saturday Crew');
    await omar.seesNo('Wen Zhao');
    await omar.sees('Vera Novak');

    await omar.press('Filter by group');
    await omar.choose('In no group');
    await omar.seesNo('Vera Novak');
    await omar.link(/^Wen Zhao/).click();
    await omar.press('Change groups');
    await omar.role('checkbox', /^Saturday Crew/).click();
    await omar.press('Save');
    await expect(omar.link('Saturday Crew 3 members')).toBeVisible();
    await omar.press('Back');
    await omar.sees('In no group');
    await omar.seesNo('Wen Zhao');
    await omar.press('Clear the filter');
    await expect(omar.link(/^Wen Zhao/)).toContainText('Saturday Crew');
});

test('a new role and a removal reach the member at once', async ({ world, atDesk, onPhone }) => {
    const wen = await onPhone(world.wen, world.href('roster'));
    await wen.sees('Vera Novak');
    await expect(wen.link('Invite people')).toHaveCount(0);

    const omar = await atDesk(world.omar, world.href(`roster/${world.wen.id}`));
    await omar.sees(world.wen.email);
    await omar.press('Role: Volunteer');
    await expect(omar.role('radio', /^Admin/)).toHaveCount(0);
    await omar.choose(/^Organizer/);
    await expect(wen.link('Invite people')).toBeVisible();

    await omar.press('Remove from community');
    await omar.confirm('Remove');
    await wen.sees('You are not a member of this community');
    await expect.poll(() => wen.page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Vera Novak');
    await omar.sees('4 members');
});

test('an expired invite says so, and is renewed by sending again, or revoked', async ({ world, atDesk, onPhone }) => {
    const [person, other] = [await createPerson('Pat Quinn'), uniqueEmail()];
    const people = [person.email, other, uniqueEmail(), uniqueEmail()].map((email) => ({ email }));
    const { invites } = await world.as(world.omar, 'invitePeople', { people }, Date.now() - 15 * DAY);
    const pat = await onPhone(person, `/join/${invites[0].code}`);
    pat.expectRefusal();
    await pat.press('Join');
    await pat.sees('Invite expired; ask an organizer');

    const omar = await atDesk(world.omar, world.href('roster?show=invited'));
    await omar.press(`Invite for ${other}`);
    await omar.press('Revoke');
    await omar.sees('Revoke this invite?');
    await omar.confirm('Revoke');
    await omar.seesNo(other);
    await omar.press(`Invite for ${person.email}`);
    await omar.press('Send again');
    await omar.sees('2 invites have expired.');
    await omar.press('Invite them again');
    await expect(omar.text(/^Code \w{4}-\w{4}/)).toHaveCount(3);

    await pat.link('My communities').click();
    await pat.press('Join Harbour Food Bank');
    await pat.sees('No posts yet');
});

test('a shared code lets someone join a second community, switch and leave', async ({ world, atDesk, onPhone }) => {
    const garden = await createWorld({ name: 'Hill Garden', privacy: 'codeJoin' });
    const omar = await onPhone(garden.omar, garden.href('roster/invite'));
    await omar.press('Copy code');
    const code = await omar.clipboard();

    const vera = await atDesk(world.vera, '/');
    await vera.link('Join with a code').click();
    await vera.field('Invite code').fill(code);
    await vera.page.keyboard.press('Enter');
    await vera.link('Hill Garden switch community').click();
    await vera.link(/^Harbour Food Bank/).click();
    await expect(vera.page).toHaveURL(world.href());

    await vera.link('Roster').click();
    await vera.link(/^Vera Novak Volunteer Saturday/).click();
    await vera.press('Leave community');
    await vera.confirm('Leave');
    await vera.sees('Hill Garden');
    // The emulator may hold back a change that cut off a listener until another change follows.
    await garden.as(garden.ada, 'setPermission', { permission: 'createTasks', minRole: 'volunteer' });
    await vera.seesNo('Harbour Food Bank');
});

test('someone removed from a community that they do not have open loses its saved copies', async ({
    world,
    onPhone,
}) => {
    const vera = await onPhone(world.vera, world.href('roster'));
    await vera.hasSaved('Viktor');
    await vera.page.goto('/communities');
    await vera.sees('Harbour Food Bank');
    await world.as(world.omar, 'removeMember', { userId: world.vera.id });
    await vera.seesNo('Harbour Food Bank');
    await expect.poll(() => vera.page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Viktor');
});
