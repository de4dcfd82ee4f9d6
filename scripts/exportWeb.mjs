import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { generateSW } from 'workbox-build';
import { expo } from './expo.mjs';

// Added to exports only: the dev server has no service worker to register.
const REGISTRATION = `<script>addEventListener('load', () => navigator.serviceWorker?.register('/sw.js'))</script>`;

const writeServiceWorker = (folder) =>
    generateSW({
        swDest: path.join(folder, 'sw.js'),
        globDirectory: folder,
        globPatterns: ['**/*.{html,js,css,ttf,png,ico}', 'manifest.json'],
        // Fonts are exported under the names of their packages, which Workbox would skip.
        globIgnores: [],
        maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
        navigateFallback: '/index.html',
        navigateFallbackDenylist: [/^\/__\//, /^\/\.well-known\//],
        clientsClaim: true,
        inlineWorkboxRuntime: true,
        sourcemap: false,
    });

/** Exports an entry's web app, with the service worker that opens it without a network. */
export async function exportWeb(entryFolder, outputFolder, flags = []) {
    await expo(entryFolder, ['export', '--platform', 'web', '--output-dir', outputFolder, ...flags]);
    const page = path.join(outputFolder, 'index.html');
    await writeFile(page, (await readFile(page, 'utf8')).replace('</body>', `${REGISTRATION}</body>`));
    await writeServiceWorker(outputFolder);
}
