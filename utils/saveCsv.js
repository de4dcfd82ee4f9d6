import { saveFile } from './saveFile';

// Without the byte-order mark Excel reads UTF-8 as the system's code page.
const BYTE_ORDER_MARK = '\ufeff';
// Papa's own pattern misses a formula that spans lines.
const FORMULA_START = /^[=+\-@\t\r]/;

/** Saves rows of cells as a spreadsheet in which text that looks like a formula stays text. */
export async function saveCsv(title, rows) {
    const { default: Papa } = await import('papaparse');
    const text = BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_START });
    await saveFile({ title, extension: 'csv', mimeType: 'text/csv', text });
}
