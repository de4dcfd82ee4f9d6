import { addChain, addRequest } from '../support/approvals.js';
import { expect, test } from '../support/browser.js';
import { addPhotos, chooseFiles, expectLoaded, holdPreparing } from '../support/photos.js';

const QUOTE = { name: 'Quote.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4\n%%EOF\n') };

test('check 9: step 1 approves, step 2 is told and rejects, and the request shows as rejected', async ({
    world,
    onPhone,
    atDesk,
}) => {
    await addChain(world, [world.omar, world.wen]);
    await addChain(world, [world.ada], 'Van booking');
    const wen = await onPhone(world.wen, world.href('notifications'));
    const omar = await atDesk(world.omar, world.href('approvals'));
    await omar.sees('No requests yet');

    const vera = await onPhone(world.vera, world.href('approvals'));
    await vera.link('New request').click();
    await vera.press('Send request');
    await vera.sees('Say what you are asking for.');
    await vera.sees('Choose an approval chain.');
    await vera.field('Title').fill('New gloves');
    await vera.field('Details').fill('Forty pairs');
    await vera.press(/^Approval chain/);
    await vera.choose(/^Expenses/);
    await expect(vera.role('list', 'Who will decide')).toContainText(/Omar Haddad.*Wen Zhao/);
    await vera.checkAccess();
    await vera.press('Send request');
    await vera.sees('Step 1 · Pending');

    await expect(omar.link('Approvals, 1 new')).toBeVisible();
    await omar.choose('To decide · 1');
    await omar.link(/^New gloves/).click();
    await omar.sees('Forty pairs');
    await omar.checkAccess();
    await wen.seesNo('Vera Novak needs your approval');
    await omar.press('Approve');
    await omar.field('Comment').fill('Ours are worn through.');
    await omar.confirm('Approve request');
    await omar.sees('Nothing to decide');
    await expect(omar.button('Approve')).toHaveCount(0);

    await wen.link(/^Vera Novak needs your approval/).click();
    await wen.sees('Ours are worn through.');
    await wen.press('Reject');
    await wen.confirm('Reject request');
    await wen.sees('Say why you are rejecting it.');
    await wen.checkAccess();
    await wen.field('Comment').fill('A donor is sending some.');
    await wen.confirm('Reject request');

    await vera.sees('Rejected');
    await vera.sees('A donor is sending some.');
    await vera.checkAccess();
    await vera.press('Back');
    await vera.choose('My requests');
    await expect(vera.link(/^New gloves/)).toContainText('Rejected');
});

test('an approver sees the attachments; the requester withdraws and asks again', async ({ world, onPhone, atDesk }) => {
    await addChain(world, [world.omar]);
    const vera = await atDesk(world.vera, world.href('approvals/new'));
    await vera.field('Title').fill('Fridge repair');
    await chooseFiles(vera, 'Add PDF', [QUOTE]);
    await vera.sees('PDF');
    await addPhotos(vera);
    await vera.sees('Photo');
    await vera.press('Send request');

    const omar = await onPhone(world.omar, world.href('approvals'));
    await omar.link(/^Fridge repair/).click();
    await expect(omar.button(/^Quote.pdf/)).toBeVisible();
    await expectLoaded(omar.button(/Photo$/));

    await vera.press('Withdraw request');
    await vera.confirm('Withdraw');
    await omar.sees('Withdrawn');
    await expect(omar.button('Approve')).toHaveCount(0);

    await vera.link('Change and ask again').click();
    await vera.field('Title').fill('A second-hand fridge');
    await vera.press('Send request');
    await omar.press('Back');
    await omar.link(/^A second-hand fridge/).click();
    await omar.sees('Quote.pdf');
    await omar.press('Approve');
    await omar.confirm('Approve request');
    await expect(vera.link(/^A second-hand fridge/)).toContainText('Approved');
});

test('an admin reassigns the step of an approver who has left', async ({ world, onPhone, atDesk }) => {
    const request = await addRequest(world, world.vera, await addChain(world, [world.wen]));
    const omar = await atDesk(world.omar, world.href(`approvals/${request.id}`));
    await omar.sees('This request isn’t available');

    const ada = await onPhone(world.ada, world.href('approvals'));
    await world.as(world.wen, 'removeMember', { userId: world.wen.id });
    await ada.sees('1 waiting for you');
    await ada.link(/^New gloves.*Needs approver/i).click();
    await ada.sees('Wen Zhao (Former member)');
    await ada.checkAccess();
    await ada.press('Reassign step 1');
    await expect(ada.button(/^Omar Haddad/)).toBeVisible();
    await expect(ada.button(/^Vera Novak/)).toHaveCount(0);
    await ada.press(/^Omar Haddad/);
    await ada.sees(/^Ada Lindgren reassigned this from Wen Zhao \(Former member\) to Omar Haddad/);

    await omar.link(/^New gloves.*Your turn/i).click();
    await expect(omar.button('Approve')).toBeVisible();
});

test('a request waits for the attachments that are being prepared', async ({ world, onPhone }) => {
    await addChain(world, [world.omar]);
    const vera = await onPhone(world.vera, world.href('approvals/new'));
    await vera.field('Title').fill('New gloves');
    const release = await holdPreparing(vera);
    await addPhotos(vera);
    await expect(vera.button('Send request')).toBeDisabled();
    await release();
    await vera.press('Send request');
    await expect.poll(() => world.readAll('approvalRequests')).toMatchObject([{ attachments: [{}] }]);
});
