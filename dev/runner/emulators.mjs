import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { execa } from 'execa';
import { ROOT } from '../../scripts/expo.mjs';
import { PROJECT_ID } from '../addresses.mjs';
import { IN_BACKGROUND, stopChild } from './lifetime.mjs';
import { serveMedia } from './mediaServer.mjs';
import { requireFreePorts, requirePrograms } from './prerequisites.mjs';

export const LOOPBACK = '127.0.0.1';

/** Everything that running the project leaves behind. */
export const LOCAL_FOLDER = path.join(ROOT, '.local');

/** Resolves when a child prints `phrase`, and keeps all that it prints in `logFile`. */
export const untilItSays = (child, phrase, logFile) =>
    new Promise((resolve, reject) => {
        child.all.pipe(createWriteStream(logFile));
        child.all.on('data', (output) => String(output).includes(phrase) && resolve());
        child.then(({ command }) => reject(new Error(`\`${command}\` stopped; see ${path.relative(ROOT, logFile)}.`)));
    });

async function writeConfig(file, ports, host) {
    const { firestore, functions } = JSON.parse(await readFile(path.join(ROOT, 'firebase.json')));
    const listeners = ['auth', 'firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks'];
    const emulators = Object.fromEntries(listeners.map((name) => [name, { host, port: ports[name] }]));
    emulators.firestore.websocketPort = ports.requests;
    const config = {
        firestore,
        functions: { source: 'functions', runtime: functions.runtime },
        emulators: { ...emulators, ui: { enabled: false }, singleProjectMode: false },
    };
    await writeFile(file, JSON.stringify(config));
}

/**
 * Starts Firebase's emulators and the file server, and points the Admin SDK of this process and its children at them.
 * With a `dataFolder` they begin from it and save to it; without, they begin empty and keep nothing.
 */
export async function startEmulators({
    ports,
    host = LOOPBACK,
    only = 'auth,firestore,functions',
    heap = '1g',
    dataFolder,
    atExit,
}) {
    requirePrograms();
    await requireFreePorts(ports, host);

    // The CLI finds its running emulators through the temporary folder, so each set needs its own.
    const temporary = await mkdtemp(path.join(tmpdir(), 'goodturn-'));
    const scratch = path.join(LOCAL_FOLDER, String(ports.app));
    const configFile = path.join(ROOT, `.emulators-${ports.app}.json`);
    await mkdir(scratch, { recursive: true });
    await writeConfig(configFile, ports, host);
    atExit(() => Promise.all([configFile, temporary].map((made) => rm(made, { recursive: true, force: true }))));

    // Beside the data folder, since the CLI replaces that on exit.
    const mediaFolder = dataFolder ? `${dataFolder}-media` : path.join(temporary, 'media');
    await serveMedia({ folder: mediaFolder, port: ports.media, host, atExit });

    const args = ['emulators:start', '--only', only, '--project', PROJECT_ID, '--config', configFile];
    if (dataFolder) args.push('--export-on-exit', dataFolder);
    if (dataFolder && existsSync(dataFolder)) args.push('--import', dataFolder);
    process.env.METADATA_SERVER_DETECTION = 'none';
    const env = {
        TMPDIR: temporary,
        JAVA_TOOL_OPTIONS: `-Xmx${heap}`,
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        NO_UPDATE_NOTIFIER: '1',
    };
    const child = execa('firebase', args, { ...IN_BACKGROUND, cwd: scratch, env });
    atExit(() => stopChild(child));
    await untilItSays(child, 'All emulators ready', path.join(scratch, 'emulators.log'));

    Object.assign(process.env, {
        GOODTURN_PORT: ports.app,
        GCLOUD_PROJECT: PROJECT_ID,
        FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
        FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
    });
}
