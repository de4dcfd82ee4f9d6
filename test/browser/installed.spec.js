import { appendFile } from 'node:fs/promises';
import { BUILT_APP } from '../../dev/runner/builtApp.mjs';
import { expect, test } from '../support/browser.js';

test('the web app installs, opens with no network, and takes a new version with its draft', async ({
    world,
    onPhone,
}) => {
    const first = await onPhone(world.omar, world.href());
    await first.hasSaved('Saturday Crew');
    await first.hasSaved('Viktor');
    const manifest = await first.page.evaluate(async () =>
        (await fetch(document.querySelector('[rel=manifest]').href)).json(),
    );
    expect(manifest).toMatchObject({
        name: 'Goodturn',
        display: 'standalone',
        icons: [{ sizes: '192x192' }, { sizes: '512x512' }],
    });

    await first.goOffline();
    const omar = await first.restart(world.href('events/new'));
    await omar.field('Title').fill('Half a plan');
    await expect(omar.button('Invite everyone (5) · offline')).toBeDisabled();
    await omar.goOnline();

    // To a browser, any change in the service worker is a new version.
    await appendFile(`${BUILT_APP}/sw.js`, '\n');
    await omar.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await Promise.all([omar.page.waitForEvent('load'), omar.press(/^A new version is ready/)]);
    await expect(omar.field('Title')).toHaveValue('Half a plan');
    await omar.seesNo('A new version is ready');
});
