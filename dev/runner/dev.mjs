import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { expo } from '../../scripts/expo.mjs';
import { portsFrom } from '../addresses.mjs';
import { prepareDevProject } from './devProject.mjs';
import { LOCAL_FOLDER, LOOPBACK, startEmulators, untilItSays } from './emulators.mjs';
import { IN_BACKGROUND, runUntilDone, stopChild } from './lifetime.mjs';

const TICK = 20_000;

function lanAddress() {
    const found = Object.values(networkInterfaces())
        .flat()
        .find(({ family, internal }) => family === 'IPv4' && !internal);
    if (!found) throw new Error('This computer is on no network that a phone could share.');
    return found.address;
}

async function startExpo({ ports, address, lan, atExit }) {
    const args = ['start', '--port', String(ports.app), lan ? '--lan' : '--localhost'];
    // One bundle, or each section would wait for Metro the first time that it is opened.
    const env = {
        EXPO_NO_METRO_LAZY: '1',
        REACT_NATIVE_PACKAGER_HOSTNAME: address,
        NODE_OPTIONS: '--dns-result-order=ipv4first',
    };
    const child = expo(prepareDevProject(), args, { ...IN_BACKGROUND, env });
    atExit(() => stopChild(child));
    await untilItSays(child, 'Waiting on', path.join(LOCAL_FOLDER, String(ports.app), 'expo.log'));

    // Metro bundles on the first request; making it here means that the printed address opens at once.
    const origin = `http://${LOOPBACK}:${ports.app}`;
    const [, bundle] = (await (await fetch(origin)).text()).match(/<script src="([^"]+)"/);
    const response = await fetch(new URL(bundle.replaceAll('&amp;', '&'), origin));
    if (!response.ok) throw new Error(`The app does not bundle: ${await response.text()}`);
}

/** The emulators fire no schedule, so this process does. */
async function startServerWork() {
    const { seedIfEmpty } = await import('../sample/seed.mjs');
    const { sweep } = await import('../../functions/schedule/sweep.js');
    await seedIfEmpty();
    setInterval(() => sweep(Date.now()).catch(console.error), TICK);
}

await runUntilDone(async (atExit) => {
    const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
    const ports = portsFrom(process.env.GOODTURN_PORT ?? 8100);
    const address = lan ? lanAddress() : LOOPBACK;
    const host = lan ? '0.0.0.0' : LOOPBACK;

    console.log('Starting Goodturn. The first start takes a few minutes.');
    await startEmulators({ ports, host, dataFolder: path.join(LOCAL_FOLDER, 'data'), atExit });
    await Promise.all([startServerWork(), startExpo({ ports, address, lan, atExit })]);
    console.log(`Goodturn is ready at http://${address}:${ports.app}`);
    atExit(() => console.log('Saving your data and stopping…'));
    await new Promise(() => {});
});
