// `node test/run.js [part [arguments]]` runs one part of the tests, or all of them, on emulators of its own.
import { readdirSync } from 'node:fs';
import { execa } from 'execa';
import { portsFrom, PROJECT_ID } from '../dev/addresses.mjs';
import { buildApp, serveBuiltApp } from '../dev/runner/builtApp.mjs';
import { startEmulators } from '../dev/runner/emulators.mjs';
import { runUntilDone } from '../dev/runner/lifetime.mjs';
import { withoutTriggers } from '../dev/runner/withoutTriggers.mjs';
import { ROOT } from '../scripts/expo.mjs';
import { requireIndexes } from './support/indexes.js';

// No trigger fires in this project, so its tests call each handler themselves.
const QUIET_PROJECT_ID = 'demo-no-triggers';

const run = (command, args, env) => execa(command, args, { cwd: ROOT, preferLocal: true, stdio: 'inherit', env });

/** Arguments pick files by name. */
const nodeTests = (folder) => (names) => {
    const files = readdirSync(`${ROOT}/test/${folder}`).filter(
        (file) => names.length === 0 || names.some((name) => file.includes(name)),
    );
    if (files.length === 0) throw new Error(`No test in test/${folder} is named ${names.join(' or ')}.`);
    return run('node', ['--test', '--test-reporter=spec', ...files.map((file) => `test/${folder}/${file}`)], {
        GCLOUD_PROJECT: QUIET_PROJECT_ID,
    });
};

const jestTests = (projects, env) => (args) =>
    run('jest', [...args, '--config', 'test/jest.config.js', '--selectProjects', ...projects], env);

const PARTS = {
    domain: { run: nodeTests('domain') },
    rules: { run: nodeTests('rules'), emulators: ['auth', 'firestore'] },
    functions: { run: nodeTests('functions'), emulators: ['auth', 'firestore'] },
    native: {
        run: jestTests(['ios', 'android']),
        emulators: ['auth', 'firestore', 'functions'],
    },
    faults: { run: jestTests(['faults'], { GCLOUD_PROJECT: QUIET_PROJECT_ID }), emulators: ['auth', 'firestore'] },
    browser: {
        run: (args) => run('playwright', ['test', '--config', 'test/playwright.config.js', ...args]),
        emulators: ['auth', 'firestore', 'functions'],
        needsApp: true,
    },
};

await runUntilDone(async (atExit) => {
    const [name, ...args] = process.argv.slice(2);
    const parts = name ? [PARTS[name]] : Object.values(PARTS);
    const ports = portsFrom(process.env.GOODTURN_PORT ?? 8200);
    const only = [...new Set(parts.flatMap((part) => part.emulators ?? []))].join();
    const needsApp = parts.some((part) => part.needsApp);

    await Promise.all([only && startEmulators({ ports, only, atExit }), needsApp && buildApp()]);
    if (needsApp) await serveBuiltApp({ ports, atExit });
    if (only.includes('functions')) await withoutTriggers((await import('./stored/releases.js')).restoreReleases);
    for (const part of parts) await part.run(args);
    if (!name) await requireIndexes([PROJECT_ID, QUIET_PROJECT_ID]);
});
