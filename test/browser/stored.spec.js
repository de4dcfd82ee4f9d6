import { RELEASES } from '../stored/releases.js';
import { expect, test } from '../support/browser.js';
import { doubleTextSize, misfitsOf } from '../support/layout.js';
import { routesOf } from '../support/routes.js';

const LOOKS = {
    'a small dark phone': { viewport: { width: 360, height: 740 }, colorScheme: 'dark' },
    'a light desk': { viewport: { width: 1440, height: 900 }, colorScheme: 'light' },
};

for (const release of RELEASES) {
    const routes = routesOf(release);
    const hrefOf = (end) => routes.find(({ route }) => route.endsWith(end)).href;

    for (const [look, options] of Object.entries(LOOKS)) {
        test(`every screen opens what ${release.version} stored, and passes axe on ${look}`, async ({ atDesk }) => {
            test.slow();
            const visitor = await atDesk(release.owner, '/communities', options);
            for (const { route, href, shows } of routes) {
                await test.step(route, async () => {
                    await visitor.page.goto(href);
                    await visitor.sees(shows);
                    await visitor.checkAccess();
                });
            }
        });
    }

    test(`no screen of ${release.version} spills over or breaks a word on a small phone at 200% text`, async ({
        onPhone,
    }) => {
        test.slow();
        const visitor = await onPhone(release.owner, '/communities', LOOKS['a small dark phone']);
        await doubleTextSize(visitor);
        await expect(visitor.page.locator('html')).toHaveCSS('font-size', '32px');
        for (const { route, href, shows } of routes) {
            await visitor.page.goto(href);
            await visitor.sees(shows);
            await expect.poll(() => misfitsOf(visitor), route).toEqual([]);
        }
    });

    test(`the outbox and the draft that ${release.version} left on a device are taken up`, async ({ onPhone }) => {
        const visitor = await onPhone(release.owner, '/communities');
        // The entries have waited since the release. All but the message count as written just now.
        const device = release.device.map(({ key, value }) => [
            key,
            value.replace(/"queuedAt":\d+/, `"queuedAt":${value.includes('Your message') ? 0 : Date.now()}`),
        ]);
        await visitor.page.evaluate((pairs) => pairs.forEach((pair) => localStorage.setItem(...pair)), device);

        await visitor.page.goto(hrefOf('chat/[thread]'));
        await visitor.press(/^1 change could not be sent/);
        await visitor.sees(/waited for more than a month/);
        await visitor.press('Send now');
        await visitor.hasSentAll();
        await visitor.sees('A message written offline');

        await visitor.page.goto(hrefOf('[community]'));
        await visitor.sees('A post written offline');
        await visitor.page.goto(hrefOf('tasks/[task]'));
        await visitor.sees('3 of 3');
        await visitor.page.goto(
            `${hrefOf('/events')}/${JSON.stringify(release.device).match(/rsvps\/([a-z0-9]+)_/)[1]}`,
        );
        await visitor.sees('You’re going');
        await visitor.page.goto(hrefOf('events/new'));
        await expect(visitor.field('Title')).toHaveValue('A draft');
    });
}
