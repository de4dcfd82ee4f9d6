// `npm run screenshots -- [scene names]` pictures the sample community on phone and desk, light and dark.
import { readdirSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { LOCAL_FOLDER } from '../runner/emulators.mjs';
import { runUntilDone } from '../runner/lifetime.mjs';
import { openStage } from '../runner/stage.mjs';
import { DEVICES, originOf, signIn } from '../runner/visitors.mjs';

const OUTPUT = path.join(LOCAL_FOLDER, 'screenshots');
const IN_README = [
    'event-page-desk-light',
    'home-volunteer-phone-light',
    'event-page-phone-dark',
    'task-phone-light',
    'chat-thread-phone-dark',
];
const SETTLE = 700;

/** A scene is `{ name, as, at, act }`: who looks (null for nobody), at which address, after doing what on the page. */
async function scenesNamed(names) {
    const files = readdirSync(path.join(import.meta.dirname, 'scenes'));
    const scenes = (await Promise.all(files.map((file) => import(`./scenes/${file}`)))).flatMap(
        (module) => module.scenes,
    );
    return scenes.filter((scene) => names.length === 0 || names.some((name) => scene.name.startsWith(name)));
}

async function picture(page, { name, at, act }, device, sample) {
    await page.goto(at.startsWith('/') ? at : `/c/${sample.communityId}/${at}`);
    await page.getByRole('heading').first().waitFor();
    await act?.(page, sample);
    await page.mouse.move(0, 0);
    await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'hidden' });
    for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(SETTLE);
        const title = `${name}-${device}-${colorScheme}`;
        const png = await page.screenshot({ path: path.join(OUTPUT, `${title}.png`) });
        if (IN_README.includes(title)) await writeFile(`docs/images/${title}.png`, png);
    }
}

async function pictureAll(browser, device, scenes, sample) {
    const pages = new Map();
    for (const { as = 'dana', ...scene } of scenes) {
        if (!pages.has(as)) {
            const options = { baseURL: originOf('app'), reducedMotion: 'reduce', serviceWorkers: 'block' };
            pages.set(as, await browser.newPage({ ...DEVICES[device], ...options }));
            if (as) await signIn(pages.get(as), sample.people[as], '/');
        }
        await picture(pages.get(as), scene, device, sample).catch((error) =>
            console.error(`${scene.name} (${device}): ${error.message}`),
        );
    }
}

await runUntilDone(async (atExit) => {
    const browser = await openStage({ atExit });
    const sample = await (await import('../sample/seed.mjs')).seedSample();
    const scenes = await scenesNamed(process.argv.slice(2));
    await Promise.all(Object.keys(DEVICES).map((device) => pictureAll(browser, device, scenes, sample)));
    console.log(`The pictures are in ${path.relative('', OUTPUT)}.`);
});
