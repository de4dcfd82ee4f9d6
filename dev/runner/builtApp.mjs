import { once } from 'node:events';
import { readdirSync, statSync, utimesSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { ROOT } from '../../scripts/expo.mjs';
import { exportWeb } from '../../scripts/exportWeb.mjs';
import { prepareDevProject } from './devProject.mjs';
import { LOCAL_FOLDER, LOOPBACK } from './emulators.mjs';

export const BUILT_APP = path.join(LOCAL_FOLDER, 'web');

const SOURCE_FOLDERS = [
    'app',
    'assets',
    'components',
    'context',
    'data',
    'dev/standIns',
    'functions/domain',
    'public',
    'scripts',
    'services',
    'utils',
];
const SOURCE_FILES = [
    'start.jsx',
    'dev/index.js',
    'app.config.js',
    'babel.config.js',
    'tailwind.config.js',
    'package-lock.json',
];

const changedAt = (file) => statSync(path.resolve(ROOT, file), { throwIfNoEntry: false })?.mtimeMs ?? 0;

const within = (folder) =>
    readdirSync(path.join(ROOT, folder), { recursive: true }).map((file) => path.join(folder, file));

/** Exports the dev entry in production mode, for tests, benchmarks and screenshots, unless nothing has changed. */
export async function buildApp() {
    const page = path.join(BUILT_APP, 'index.html');
    const sources = [...SOURCE_FILES, ...SOURCE_FOLDERS, ...SOURCE_FOLDERS.flatMap(within)];
    if (sources.every((file) => changedAt(file) < changedAt(page))) return;
    console.log('Building the web app…');
    const startedAt = new Date();
    await exportWeb(prepareDevProject(), BUILT_APP);
    utimesSync(page, startedAt, startedAt);
}

export async function serveBuiltApp({ ports, atExit }) {
    const server = createServer(sirv(BUILT_APP, { single: true, etag: true, dev: true })).listen(ports.app, LOOPBACK);
    atExit(() => server.close());
    await once(server, 'listening');
}
