import { expect, test } from '../support/browser.js';
import { mailedLink } from '../support/mail.js';
import { addTask } from '../support/tasks.js';
import { uniqueEmail } from '../support/world.js';

async function askForLink(visitor, email) {
    await visitor.field('E-mail address').fill(email);
    await visitor.press('Send me a link');
    await visitor.sees(`We sent a link to ${email}`);
    return mailedLink(email);
}

test('check 1: a new account creates a community and lands on its empty wall as admin', async ({ onPhone }) => {
    const dana = await onPhone(null, '/');
    await dana.sees('Send me a link');
    await dana.checkAccess();
    await dana.page.goto(await askForLink(dana, uniqueEmail('dana')));
    await dana.press('Finish signing in');
    await dana.field('Your name').fill('Dana Reyes');
    await dana.press('Continue');
    await dana.link('Create a community').click();
    await dana.field('Name').fill('Riverside Cleanup');
    await dana.press(/^Time zone/);
    await dana.field('Search by city or country').fill('malmo');
    await dana.press(/^Stockholm/);
    await dana.checkAccess();
    await dana.press('Create community');

    await dana.sees('No posts yet');
    await dana.sees('1 of 4');
    await dana.checkAccess();
    await dana.link('More').click();
    await dana.sees(/^Admin/);

    const again = await dana.restart('/');
    await again.sees('Riverside Cleanup');
    await again.sees('No posts yet');
});

test('an invitee is offered their name, and told what they are joining', async ({ world, onPhone }) => {
    const invitee = { email: uniqueEmail('pat'), name: 'Pat Quinn' };
    const { invites } = await world.as(world.omar, 'invitePeople', { people: [invitee] });
    const pat = await onPhone(invitee, `/join/${invites[0].code}`);
    await expect(pat.field('Your name')).toHaveValue('Pat Quinn');
    await pat.press('Continue');
    await pat.sees('Harbour Food Bank');
    await pat.press('Join');
    await pat.sees('No posts yet');
});

test('a link to a screen survives sign-in, also when the mailed link is pasted', async ({ world, atDesk }) => {
    const vera = await atDesk(null, world.href(`groups/${world.crew}`));
    const link = await askForLink(vera, world.vera.email);
    expect(decodeURIComponent(link)).not.toContain(world.vera.email);
    await vera.press('Paste link');
    await vera.field('Sign-in link').fill('hello');
    await vera.press('Continue');
    await vera.sees(/not a sign-in link/);
    await vera.field('Sign-in link').fill(link);
    await vera.press('Continue');
    await vera.press('Finish signing in');
    await expect(vera.heading('Saturday Crew')).toBeVisible();
    await expect(vera.page).toHaveTitle('Saturday Crew · Goodturn');
});

test('a used link offers to send again, and another device is asked for the address', async ({
    world,
    onPhone,
    atDesk,
}) => {
    const phone = await onPhone(null, '/');
    const link = await askForLink(phone, world.vera.email);
    const desk = await atDesk(null, link);
    await expect(desk.field('E-mail address')).toHaveValue('');
    await desk.field('E-mail address').fill(world.vera.email.toUpperCase());
    await desk.press('Finish signing in');
    await desk.sees('Harbour Food Bank');

    await phone.page.goto(link);
    phone.expectRefusal();
    await phone.press('Finish signing in');
    await phone.sees('This link has expired or was already used.');
    await phone.press('Send again');
    await phone.sees(/^We sent a link/);
    await phone.page.goto(await mailedLink(world.vera.email));
    await phone.press('Finish signing in');
    await phone.sees('Harbour Food Bank');
});

test('a link for someone else offers to switch, and leaves nothing of the first person', async ({
    world,
    onPhone,
    atDesk,
}) => {
    const link = await askForLink(await atDesk(null, '/'), world.wen.email);
    const device = await onPhone(world.omar, world.href());
    await device.hasSaved(world.omar.email);
    await device.page.goto(link);
    await device.sees(`You are signed in as ${world.omar.email}`);
    await device.press('Switch account');
    await device.field('E-mail address').fill(world.wen.email);
    await device.press('Finish signing in');
    await device.sees(`Signed in as ${world.wen.email}`);
    expect(await device.page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
        new RegExp(`${world.omar.id}|${world.omar.email}`),
    );
});

test('offline, signing in is switched off with a notice', async ({ onPhone }) => {
    const visitor = await onPhone(null, '/');
    await visitor.sees('Send me a link');
    await visitor.goOffline();
    await visitor.sees('Offline');
    await expect(visitor.button(/^Send me a link/)).toBeDisabled();
    await visitor.goOnline();
    await expect(visitor.button('Send me a link')).toBeEnabled();
});

test('an app that stays open shows the next person nothing that the last one had read', async ({ world, atDesk }) => {
    const task = world.href(`tasks/${await addTask(world)}`);
    const link = await askForLink(await atDesk(null, task), world.wen.email);
    const device = await atDesk(world.vera, task);
    await device.sees('Gloves');
    await (await device.openTab('/communities')).press('Sign out');
    await device.press('Paste link');
    const shown = await device.page.evaluateHandle(() => {
        const texts = [];
        const note = () => texts.push(document.body.textContent);
        new MutationObserver(note).observe(document.body, { subtree: true, childList: true });
        return texts;
    });

    await device.field('Sign-in link').fill(link);
    await device.press('Continue');
    await device.field('E-mail address').fill(world.wen.email);
    await device.press('Finish signing in');
    await device.sees('This task isn’t available');
    expect((await shown.jsonValue()).filter((text) => text.includes('Gloves'))).toEqual([]);
});

test('a project that is not set up for sign-in links says what it lacks', async ({ onPhone }) => {
    const visitor = await onPhone(null, '/', { serviceWorkers: 'block' });
    await visitor.field('E-mail address').fill(uniqueEmail());
    const causes = { OPERATION_NOT_ALLOWED: /not switched on/, UNAUTHORIZED_DOMAIN: /authorized domains/ };
    for (const [message, cause] of Object.entries(causes)) {
        const refusal = { status: 400, json: { error: { message } }, headers: { 'Access-Control-Allow-Origin': '*' } };
        await visitor.page.route(/sendOobCode/, (route) => route.fulfill(refusal));
        visitor.expectRefusal();
        await visitor.press('Send me a link');
        await visitor.sees(cause);
    }
});
