import { defineConfig } from '@playwright/test';
import { DEVICES, originOf } from '../dev/runner/visitors.mjs';
import { chromiumOptions } from '../scripts/chromium.mjs';

export default defineConfig({
    testDir: 'browser',
    outputDir: '../.local/test-results',
    fullyParallel: true,
    forbidOnly: true,
    workers: 2,
    // A busy Firestore emulator can fail to tell a listener of a new document. Such a test is reported as flaky.
    retries: process.env.CI ? 1 : 0,
    reporter: 'list',
    timeout: 180_000,
    expect: { timeout: 25_000 },
    use: {
        ...DEVICES.phone,
        baseURL: originOf('app'),
        actionTimeout: 25_000,
        launchOptions: chromiumOptions(),
        locale: 'en-US',
        timezoneId: 'UTC',
        contextOptions: { reducedMotion: 'reduce' },
        permissions: ['clipboard-read', 'clipboard-write'],
        screenshot: 'only-on-failure',
    },
});
