import { perform } from '../../dev/sample/cast.mjs';
import { documentsHolding, hasSignIn, uniqueName } from '../support/account.js';
import { expect, test } from '../support/browser.js';
import { threadIn } from '../support/chat.js';
import { addPhotos, expectRemoved } from '../support/photos.js';
import { createPerson } from '../support/world.js';

async function goThroughWithIt(visitor) {
    await visitor.confirm('Delete for good');
    await visitor.sees('Send me a link');
    await expect(visitor.page).toHaveURL('/sign-in');
}

test('after deleting an account, no document holds the name or the address', async ({ world, onPhone, atDesk }) => {
    const person = await world.addMember(uniqueName());
    const channel = threadIn(world, 'all');
    await channel.say(person, `Write to me at ${person.email}`);
    const omar = await atDesk(world.omar, world.href('roster'));
    await omar.sees(person.name);

    const leaver = await onPhone(person, world.href('profile'));
    await addPhotos(leaver);
    const photoKey = async () => (await world.read(`members/${person.id}`)).photoKey;
    await expect.poll(photoKey).not.toBeNull();
    const portrait = await photoKey();
    const otherDevice = await atDesk(person, '/communities');
    await otherDevice.sees('Harbour Food Bank');
    otherDevice.expectRefusal();

    await leaver.link(/^Delete my account/).click();
    await leaver.sees('What you wrote is deleted');
    await leaver.checkAccess();
    await leaver.press('Delete my account');
    await goThroughWithIt(leaver);

    await omar.seesNo(person.name);
    await expectRemoved(portrait);
    expect(await documentsHolding(person.name, person.email)).toEqual([]);
    expect(await hasSignIn(person)).toBe(false);
    await otherDevice.sees('Send me a link');
    for (const { page } of [leaver, otherDevice])
        await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(person.id);
});

test('a sole admin hands over, and is told which community goes with them', async ({ world, atDesk }) => {
    const garden = { name: 'Hill Garden', description: '', privacy: 'inviteOnly', timeZone: 'UTC' };
    const { communityId } = await perform(world.ada, 'createCommunity', garden);
    const ada = await atDesk(world.ada, '/delete-account');
    await ada.press('Delete my account');
    await ada.sees(/^You are the only admin of Harbour Food Bank\./);
    await ada.checkAccess();
    await ada.link('Roster of Harbour Food Bank').click();
    await ada.sees('Omar Haddad');
    await world.as(world.ada, 'changeRole', { userId: world.omar.id, role: 'admin' });

    await ada.link('Ada Lindgren Admin Profile').click();
    await ada.link(/^Delete my account/).click();
    await ada.press('Delete my account');
    await ada.sees(/^Nobody else is in Hill Garden/);
    await goThroughWithIt(ada);
    expect(await documentsHolding(communityId)).toEqual([]);
});

test('someone in no community deletes their account from the picker, after second thoughts', async ({ onPhone }) => {
    const person = await createPerson('Pat Quinn');
    const pat = await onPhone(person, '/communities');
    await pat.link('Delete my account').click();
    await pat.link('Keep my account').click();
    await pat.link('Delete my account').click();
    await pat.press('Delete my account');
    await goThroughWithIt(pat);
    expect(await hasSignIn(person)).toBe(false);
});
