import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fitWithin, MAX_PHOTO_SIDE, mosaicRows } from '../../functions/domain/photos.js';

const fitted = (width, height) => Object.values(fitWithin({ width, height }, MAX_PHOTO_SIDE));

test('a large photo keeps its shape at 2,048 px, and a small one is not enlarged', () => {
    assert.deepEqual(fitted(4032, 3024), [2048, 1536]);
    assert.deepEqual(fitted(3024, 4032), [1536, 2048]);
    assert.deepEqual(fitted(640, 480), [640, 480]);
});

test('a sliver of a picture keeps at least one pixel', () => {
    assert.deepEqual(fitted(20000, 1), [2048, 1]);
});

test('a mosaic shows every photo in order, in rows of at most three', () => {
    const shapes = Array.from({ length: 11 }, (_, count) =>
        mosaicRows(count)
            .map((row) => row.length)
            .join(''),
    );
    assert.deepEqual(shapes, ['', '1', '2', '12', '22', '23', '33', '223', '233', '333', '2233']);
    assert.deepEqual(mosaicRows(7).flat(), [0, 1, 2, 3, 4, 5, 6]);
});
