// Derives every icon from assets/images/mark.svg. Run it after changing the mark.
import { readFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { chromiumOptions } from './chromium.mjs';

const GROUND = 'linear-gradient(135deg, #2563eb, #4338ca)';
const TILE = { ground: GROUND, radius: 30, scale: 100 };
const SQUARE = { ground: GROUND, radius: 0, scale: 92 };

const ICONS = {
    'assets/images/icon.png': { ...SQUARE, size: 1024 },
    'assets/images/adaptive-icon.png': { ground: 'none', radius: 0, scale: 66, size: 1024 },
    'assets/images/splash.png': { ...TILE, size: 512 },
    'assets/images/mark.png': { ...TILE, size: 216 },
    'assets/images/favicon.png': { ...TILE, size: 48 },
    'public/icon-192.png': { ...SQUARE, size: 192 },
    'public/icon-512.png': { ...SQUARE, size: 512 },
};

const mark = await readFile('assets/images/mark.svg', 'utf8');
const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage();
for (const [path, { ground, radius, scale, size }] of Object.entries(ICONS)) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
        <div style="position: fixed; inset: 0; display: grid; place-items: center; background: ${ground}; border-radius: ${radius}%">
            <div style="display: grid; width: ${scale}%">${mark}</div>
        </div>`);
    await page.screenshot({ path, omitBackground: true });
}
await browser.close();
