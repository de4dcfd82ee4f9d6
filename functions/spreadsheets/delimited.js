import chardet from 'chardet';
import { countBy, maxBy } from 'es-toolkit';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { Refusal } from '../domain/refusal.js';

const SAMPLE_SIZE = 64 * 1024;
const VALID_UTF8 = 80;
const NOT_TEXT = /^%PDF|\0\0/;
const BESIDE_AN_ADDRESS = /[\t,;|](?=[ "]{0,9}[\w.+'-]{1,64}@)|[\t,;|](?<=@[\w.-]{1,190}[> "]{0,9}.)/g;
const QUOTED_NAME_THEN_ADDRESS = /(?<=^|[\t,;|])"([^"\n]{1,200})" ?(<[^<>\s]{1,254}>)/gm;

const notASpreadsheet = () => new Refusal('This is not a spreadsheet. Choose a CSV, TSV or .xlsx file.');

function decode(bytes) {
    const guesses = chardet.analyse(bytes);
    // Where there are only a few accents, chardet ranks Latin-1 above UTF-8 that it has found to be valid.
    const best = guesses.find(({ name, confidence }) => name === 'UTF-8' && confidence >= VALID_UTF8) ?? guesses[0];
    if (!iconv.encodingExists(best?.name)) throw notASpreadsheet();
    return iconv.decode(bytes, best.name);
}

/** Title rows and commas within cells mislead Papa's own guess. What stands beside the addresses does not. */
function delimiterOf(text) {
    const counts = countBy(text.slice(0, SAMPLE_SIZE).match(BESIDE_AN_ADDRESS) ?? [], (mark) => mark);
    return maxBy(Object.keys(counts), (mark) => counts[mark]);
}

/** The grid of cells in CSV, TSV or pasted text. */
export function readDelimited(bytes) {
    const text = decode(bytes);
    if (NOT_TEXT.test(text)) throw notASpreadsheet();
    const lines = text.replaceAll('\0', '').replace(/\r\n?/g, '\n');
    const { data, errors } = Papa.parse(lines.replace(QUOTED_NAME_THEN_ADDRESS, '"$1 $2"'), {
        delimiter: delimiterOf(lines),
    });
    const badQuote = errors.find(({ type }) => type === 'Quotes');
    if (badQuote) throw new Refusal(`Row ${badQuote.row + 1} has a stray quotation mark. Remove it and try again.`);
    return data;
}
