import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { countBy, maxBy } from 'es-toolkit';
import Papa from 'papaparse';
import { Refusal } from '../domain/refusal.js';

const SAMPLE_SIZE = 64 * 1024;
const NOT_TEXT = /^%PDF|\0\0/;
const BESIDE_AN_ADDRESS = /[\t,;|](?=[ "]{0,9}[\w.+'-]{1,64}@)|[\t,;|](?<=@[\w.-]{1,190}[> "]{0,9}.)/g;
const QUOTED_NAME_THEN_ADDRESS = /(?<=^|[\t,;|])"([^"\n]{1,200})" ?(<[^<>\s]{1,254}>)/gm;

/** Title rows and commas within cells mislead Papa's own guess. What stands beside the addresses does not. */
function delimiterOf(text) {
    const counts = countBy(text.slice(0, SAMPLE_SIZE).match(BESIDE_AN_ADDRESS) ?? [], (mark) => mark);
    return maxBy(Object.keys(counts), (mark) => counts[mark]);
}

/** The grid of cells in CSV, TSV or pasted text. */
export function readDelimited(bytes) {
    const text = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
    if (NOT_TEXT.test(text)) throw new Refusal('This is not a spreadsheet. Choose a CSV, TSV or .xlsx file.');
    const lines = text.replaceAll('\0', '').replace(/\r\n?/g, '\n');
    const { data, errors } = Papa.parse(lines.replace(QUOTED_NAME_THEN_ADDRESS, '"$1 $2"'), {
        delimiter: delimiterOf(lines),
    });
    const badQuote = errors.find(({ type }) => type === 'Quotes');
    if (badQuote) throw new Refusal(`Row ${badQuote.row + 1} has a stray quotation mark. Remove it and try again.`);
    return data;
}
