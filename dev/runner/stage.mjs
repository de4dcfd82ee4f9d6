import { chromium } from '@playwright/test';
import { chromiumOptions } from '../../scripts/chromium.mjs';
import { portsFrom } from '../addresses.mjs';
import { buildApp, serveBuiltApp } from './builtApp.mjs';
import { startEmulators } from './emulators.mjs';

/** Serves the built app on empty emulators, and returns a Chromium to look at it with. */
export async function openStage({ atExit, heap }) {
    const ports = portsFrom(process.env.GOODTURN_PORT ?? 8300);
    await Promise.all([startEmulators({ ports, heap, atExit }), buildApp()]);
    await serveBuiltApp({ ports, atExit });
    const browser = await chromium.launch({ ...chromiumOptions(), handleSIGINT: false });
    atExit(() => browser.close());
    return browser;
}
