import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { MAX_FILE_MEGABYTES, MEGABYTE } from '../../functions/domain/photos.js';

// The sample community's pictures are SVG.
const EXTENSIONS = new Map([
    ['image/jpeg', 'jpg'],
    ['image/png', 'png'],
    ['image/svg+xml', 'svg'],
    ['application/pdf', 'pdf'],
]);

const FILE_PATH = /^\/[\w-]+\.\w+$/;

const HEADERS = new Headers({
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Allow-Methods': 'GET, POST, DELETE',
    'Access-Control-Allow-Headers': 'Content-Type',
    'Content-Security-Policy': "script-src 'none'",
});

/** The file server through which dev devices see each other's photos: POST a file for its key, then GET or DELETE it. */
export async function serveMedia({ folder, port, host, atExit }) {
    await mkdir(folder, { recursive: true });
    const serveFile = sirv(folder, { dev: true, etag: true });

    const handlers = {
        OPTIONS: (request, response) => response.writeHead(204).end(),
        async POST(request, response) {
            const extension = EXTENSIONS.get(request.headers['content-type']);
            if (!extension) return response.writeHead(415).end();
            if (request.headers['content-length'] > MAX_FILE_MEGABYTES * MEGABYTE) return response.writeHead(413).end();
            const storageKey = `${randomUUID()}.${extension}`;
            await writeFile(path.join(folder, storageKey), request);
            response.writeHead(201, { 'Content-Type': 'application/json' }).end(JSON.stringify({ storageKey }));
        },
        async DELETE(request, response) {
            if (FILE_PATH.test(request.url)) await rm(path.join(folder, request.url), { force: true });
            response.writeHead(204).end();
        },
    };

    const server = createServer(async (request, response) => {
        try {
            await (handlers[request.method] ?? serveFile)(request, response.setHeaders(HEADERS));
        } catch (error) {
            response.writeHead(500).end(error.message);
        }
    }).listen(port, host);
    atExit(() => server.close());
    await once(server, 'listening');
}
