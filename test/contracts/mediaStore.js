import assert from 'node:assert/strict';

const JPEG = { name: 'photo.jpeg', mimeType: 'image/jpeg' };
const PNG = { name: 'photo.png', mimeType: 'image/png' };
const PDF = { name: 'receipt.pdf', mimeType: 'application/pdf' };

const EVERY_BYTE = Buffer.from(Array.from({ length: 256 }, (_, byte) => byte));
const TEN_MEGABYTES = 10 * 1024 * 1024;

/**
 * What the app relies on in a MediaStore, as tests for any runner's `test(name, body)`.
 *
 * - `openStore()` gives the store, as a signed-in member's device has it.
 * - `uriOf(bytes, file)` puts bytes where that store can read them, and gives the address.
 * - `load(url)` gives the bytes at one of the store's addresses, or null if there are none.
 */
export function testMediaStore(test, { openStore, uriOf, load }) {
    async function upload(store, file, bytes = EVERY_BYTE, albumId = null) {
        const { storageKey } = await store.upload({ ...file, uri: await uriOf(bytes, file) }, albumId);
        return storageKey;
    }

    async function assertHolds(store, storageKey, bytes = EVERY_BYTE) {
        const loaded = await load(await store.urlFor(storageKey));
        assert.ok(loaded && bytes.equals(Buffer.from(loaded)), 'The file did not come back as it was uploaded.');
    }

    test('a MediaStore gives back pictures and PDFs unchanged, with or without an album', async () => {
        const store = await openStore();
        for (const file of [JPEG, PNG, PDF]) await assertHolds(store, await upload(store, file));
        await assertHolds(store, await upload(store, JPEG, EVERY_BYTE, 'album'));
    });

    test('a MediaStore takes a file of 10 MB', async () => {
        const store = await openStore();
        const bytes = Buffer.alloc(TEN_MEGABYTES, EVERY_BYTE);
        await assertHolds(store, await upload(store, PDF, bytes), bytes);
    });

    test('a MediaStore gives each upload a key of its own, which works after a restart', async () => {
        const store = await openStore();
        const keys = await Promise.all([upload(store, JPEG), upload(store, JPEG), upload(store, JPEG)]);
        assert.equal(new Set(keys).size, 3);
        for (const key of keys) {
            assert.match(key, /^(?!kept:).{16,512}$/);
            await assertHolds(await openStore(), key);
        }
    });

    test('a MediaStore removes just the file that is named, and may be asked twice', async () => {
        const store = await openStore();
        const [going, staying] = [await upload(store, JPEG), await upload(store, JPEG)];
        const url = await store.urlFor(going);
        await store.remove(going);
        await store.remove(going);
        assert.equal(await load(url), null);
        await assertHolds(store, staying);
    });
}

/** A `load` for addresses on the web. */
export async function download(url) {
    const response = await fetch(url);
    return response.ok ? new Uint8Array(await response.arrayBuffer()) : null;
}
