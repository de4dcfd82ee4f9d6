export const MAX_PHOTO_SIDE = 2048;
export const MAX_FILE_MEGABYTES = 10;
export const MEGABYTE = 1024 * 1024;

/** The size at which a picture's longer side is at most `maxSide`. Nothing is enlarged. */
export function fitWithin({ width, height }, maxSide) {
    const scale = Math.min(1, maxSide / Math.max(width, height));
    const scaled = (side) => Math.max(1, Math.round(side * scale));
    return { width: scaled(width), height: scaled(height) };
}

/** The indexes of the photos in each row of a mosaic: at most three a row, with the largest tiles on top. */
export function mosaicRows(count) {
    const rows = count < 3 ? Math.min(count, 1) : Math.max(2, Math.ceil(count / 3));
    const indexes = Array.from({ length: count }, (_, index) => index);
    return Array.from({ length: rows }, (_, row) => indexes.splice(0, Math.floor((count + row) / rows)));
}
