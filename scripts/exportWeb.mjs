import path from 'node:path';
import { generateSW } from 'workbox-build';
import { expo } from './expo.mjs';

/** Exports an entry's web app, with the service worker that opens it without a network. */
export async function exportWeb(entryFolder, outputFolder) {
    await expo(entryFolder, ['export', '--platform', 'web', '--output-dir', outputFolder]);
    await generateSW({
        swDest: path.join(outputFolder, 'sw.js'),
        globDirectory: outputFolder,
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
}
