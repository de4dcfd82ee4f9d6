// `node test/stored/capture.js` records what this version stores, on the server and on a device. Run it once for each
// release that changes a format, and never edit the result: every later version must open it.
import { writeFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import app from '../../app.config.js';
import { runUntilDone } from '../../dev/runner/lifetime.mjs';
import { openStage } from '../../dev/runner/stage.mjs';
import { DEVICES, originOf, signIn } from '../../dev/runner/visitors.mjs';
import { on, planWith } from '../support/plans.js';
import { Visitor } from '../support/Visitor.js';

const TIME_FOR_TRIGGERS = 45_000;

/** Leaves an answer, a post, a message and a tick in Dana's outbox, and a draft beside it. */
async function workOffline(page, { communityId, people, as }) {
    const { eventId } = await as(
        people.dana,
        'createEvent',
        planWith({ title: 'Centenary picnic', ...on('2127-06-14') }),
    );
    const dana = new Visitor(page, []);
    const open = (path) => page.goto(`/c/${communityId}/${path}`);
    const openTask = () => open('tasks').then(() => dana.link(/Load the trailer/).click());
    await signIn(page, people.dana, `/c/${communityId}/events/${eventId}`);
    await dana.hasSaved('Centenary picnic');
    await openTask();
    await sleep(TIME_FOR_TRIGGERS);

    await dana.goOffline();
    await page.getByRole('checkbox').last().click();
    await open(`events/${eventId}`);
    await dana.choose('Going');
    await open('posts/new');
    await dana.field('Your post').fill('A post written offline');
    await dana.press(/^Post to/);
    await open('chat/all');
    await dana.field('Message').fill('A message written offline');
    await dana.press('Send');
    await dana.sees('4 changes will send when you’re back');
    await open('events/new');
    await dana.field('Title').fill('A draft');
    return page.evaluate(() => Object.entries(localStorage).filter(([key]) => /\/(outbox|drafts)\//.test(key)));
}

await runUntilDone(async (atExit) => {
    const browser = await openStage({ atExit });
    const sample = await (await import('../../dev/sample/seed.mjs')).seedSample();
    const device = await workOffline(await browser.newPage({ ...DEVICES.phone, baseURL: originOf('app') }), sample);

    const { describeRelease } = await import('./releases.js');
    await writeFile(`${import.meta.dirname}/${app.version}.jsonl`, await describeRelease(sample.people.dana, device));
});
