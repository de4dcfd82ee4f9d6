import { readAddresses } from '../invites.js';

const LONGEST_ADDRESS_CELL = 600;
const MARKS_IN_A_NAME = 5;
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\ufeff]/g;
// Exports, ours included, put an apostrophe before text that looks like a formula.
const FORMULA_GUARD = /^'(?=[=+\-@])/;
// Google Contacts writes several values in one cell as "a ::: b", and its own labels as "* myContacts".
const GOOGLE_SEPARATOR = /:::/g;
const GOOGLE_LABEL = /^\* /;

export const cleanCell = (value) =>
    String(value ?? '')
        .normalize('NFC')
        .replace(INVISIBLE, '')
        .replace(GOOGLE_SEPARATOR, ';')
        .trim()
        .replace(FORMULA_GUARD, '');

export const hasWords = (text) => /[\p{L}\p{N}]/u.test(text);

export const oneLine = (text) => text.replace(/\s+/g, ' ').trim();

/** The `{ email, name }` people of a cell that holds only addresses, each bare or as `Name <address>`. */
export function addresseesIn(cell) {
    if (!cell.includes('@') || cell.length > LONGEST_ADDRESS_CELL) return [];
    const { people, unread } = readAddresses(cell.replace(/^([^<@"]+)</, '"$1"<'));
    // "pat quinn@example.org" is a slip, and not Pat at quinn@example.org.
    const hasStrayWords = people.some(({ name }) => name) && !/[<(][^>)]*@/.test(cell);
    return unread.length > 0 || hasStrayWords ? [] : people;
}

const asGroupName = (pieces) => oneLine(pieces.join('')).replace(/^"(.*)"$/, '$1');

/** The group names of a cell. Commas part them only where nothing else does, and nothing parts a known name. */
export function groupNamesIn(cell, isKnown) {
    if (isKnown(cell)) return [cell];
    // Words and the marks between them, in turn.
    const pieces = cell.split(/[;|\n]/.test(cell) ? /([;|\n])/ : /(,)/);
    const names = [];
    for (let start = 0; start < pieces.length;) {
        let end = Math.min(pieces.length, start + 2 * MARKS_IN_A_NAME + 1);
        while (end > start + 1 && !isKnown(asGroupName(pieces.slice(start, end)))) end -= 2;
        names.push(asGroupName(pieces.slice(start, end)));
        start = end + 1;
    }
    return names.filter((name) => isKnown(name) || (hasWords(name) && !GOOGLE_LABEL.test(name)));
}
