import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';

const PROGRAMS = {
    firebase: 'The Firebase CLI is not on PATH; install it with `npm install --global firebase-tools@14`.',
    java: 'Java is not on PATH; the Firestore emulator needs version 11 or later.',
};

export function requirePrograms() {
    for (const [program, advice] of Object.entries(PROGRAMS)) {
        if (!which.sync(program, { nothrow: true })) throw new Error(advice);
    }
}

export async function requireFreePorts(ports, host) {
    for (const port of Object.values(ports)) {
        const server = createServer().listen(port, host);
        await once(server, 'listening').catch(() => {
            throw new Error(
                `Port ${port} is in use; stop what uses it, or set GOODTURN_PORT to the first of ten free ports.`,
            );
        });
        await once(server.close(), 'close');
    }
}
