import assert from 'node:assert/strict';
import { test } from 'node:test';
import { originOf } from '../../dev/runner/visitors.mjs';
import { createServedMedia } from '../../dev/standIns/servedMedia.mjs';
import { download, testMediaStore } from '../contracts/mediaStore.js';

const openStore = () => createServedMedia(originOf('media'));
const uriOf = (bytes) => URL.createObjectURL(new Blob([bytes]));

testMediaStore(test, { openStore, uriOf, load: download });

test('the dev file server takes only pictures and PDFs', async () => {
    await assert.rejects(openStore().upload({ uri: uriOf('<p>'), name: 'page.html', mimeType: 'text/html' }), /415/);
});
