import { existsSync } from 'node:fs';
import path from 'node:path';
import { requireSettings } from '../utils/requireSettings.mjs';
import { ROOT } from './expo.mjs';
import { exportWeb } from './exportWeb.mjs';

const settingsFile = path.join(ROOT, '.env.local');
if (existsSync(settingsFile)) process.loadEnvFile(settingsFile);

try {
    const { default: config } = await import('../app.config.js');
    requireSettings(config.extra.settings);
    // Metro's cache would keep the settings of an earlier build.
    await exportWeb(ROOT, path.join(ROOT, 'dist'), ['--clear']);
    console.log('The web app is in dist/.');
} catch (error) {
    console.error(error.message);
    process.exitCode = 1;
}
