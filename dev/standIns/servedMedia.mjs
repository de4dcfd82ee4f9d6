const fetchBytes = async (uri) => (await fetch(uri)).arrayBuffer();

/** A MediaStore over the dev file server at `origin`. `bytesAt(uri)` reads a file of the device. */
export function createServedMedia(origin, bytesAt = fetchBytes) {
    const urlFor = (storageKey) => `${origin}/${encodeURIComponent(storageKey)}`;

    async function send(url, request) {
        const response = await fetch(url, request);
        if (!response.ok) throw new Error(`The file server answered ${response.status}.`);
        return response;
    }

    return {
        urlFor,
        async upload({ uri, mimeType }) {
            const request = { method: 'POST', headers: { 'Content-Type': mimeType }, body: await bytesAt(uri) };
            return (await send(origin, request)).json();
        },
        async remove(storageKey) {
            await send(urlFor(storageKey), { method: 'DELETE' });
        },
    };
}
