import { Refusal } from '../domain/refusal.js';
import { findTable } from '../domain/spreadsheets/table.js';
import { readDelimited } from './delimited.js';
import { readWorkbook } from './workbook.js';

const ZIP = '504b0304';
const OLD_OR_LOCKED_OFFICE_FILE = 'd0cf11e0';

/** A file's first bytes say what it is; its name often does not. */
async function sheetsIn(bytes) {
    const signature = bytes.toString('hex', 0, 4);
    if (signature === ZIP) return readWorkbook(bytes);
    if (signature === OLD_OR_LOCKED_OFFICE_FILE) {
        throw new Refusal('This is an old .xls file, or it has a password. Save it as .xlsx or CSV, without one.');
    }
    return [{ name: '', grid: readDelimited(bytes) }];
}

/** The table of each sheet that holds addresses, with the sheet's `name`. */
export async function readTables(bytes) {
    const tables = (await sheetsIn(bytes)).flatMap(({ name, grid }) => {
        const table = findTable(grid);
        return table ? [{ ...table, name }] : [];
    });
    if (tables.length === 0)
        throw new Refusal('We found no e-mail addresses here. Each person needs one, in a column.');
    return tables;
}
