import { strFromU8, unzipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { Refusal } from '../domain/refusal.js';

const MAX_UNPACKED_BYTES = 30 * 1024 * 1024;
const MAX_CELLS = 2_000_000;
const FILLED_CELL = /\br="([A-Z]+)(\d+)"[^<>/]{0,200}>/g;

const tooLarge = () =>
    new Refusal('This workbook is too large to open. Copy the name, address and group columns into a new one.');

const columnNumber = (letters) => [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** The reader fills in the whole rectangle up to the farthest cell, however empty it is. */
function cellsSpannedBy(xml) {
    let [width, height] = [0, 0];
    for (const [, letters, row] of strFromU8(xml).matchAll(FILLED_CELL)) {
        width = Math.max(width, columnNumber(letters));
        height = Math.max(height, Number(row));
    }
    return width * height;
}

/** A small archive can unpack to gigabytes. It states each part's size, and fflate keeps no more than was stated. */
function refuseIfHuge(bytes) {
    let unpacked = 0;
    const sheets = unzipSync(bytes, {
        filter({ name, size, originalSize }) {
            unpacked += Math.max(size, originalSize);
            if (unpacked > MAX_UNPACKED_BYTES) throw tooLarge();
            return name.includes('worksheets/');
        },
    });
    if (Object.values(sheets).reduce((sum, xml) => sum + cellsSpannedBy(xml), 0) > MAX_CELLS) throw tooLarge();
}

/** The `{ name, grid }` sheets of an .xlsx file. */
export async function readWorkbook(bytes) {
    try {
        refuseIfHuge(bytes);
        return (await readXlsxFile(bytes)).map(({ sheet, data }) => ({ name: sheet, grid: data }));
    } catch (error) {
        if (error instanceof Refusal) throw error;
        throw new Refusal('This is not an .xlsx file, or it is damaged. Save it again as .xlsx or CSV.');
    }
}
