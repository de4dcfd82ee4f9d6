import { backend, openApp, sees } from '../support/native/app';

describe.each(backend.RELEASES)('with what $version stored', (release) => {
    test.each(backend.routesOf(release))('$route shows its content', async ({ href, shows }) => {
        await openApp(release.owner, href);
        expect(await sees(new RegExp(shows))).toBeDefined();
    });
});
