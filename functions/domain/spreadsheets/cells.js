import { readAddresses } from '../invites.js';

const LONGEST_ADDRESS_CELL = 600;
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

/** The group names of a cell. Commas part them only where nothing else does, and never within a known name. */
export function groupNamesIn(cell, isKnown) {
    const separator = /[;|\n]/.test(cell) ? /[;|\n]/ : ',';
    const names = isKnown(cell) ? [cell] : cell.split(separator).map((name) => oneLine(name).replace(/^"(.*)"$/, '$1'));
    return names.filter((name) => isKnown(name) || (hasWords(name) && !GOOGLE_LABEL.test(name)));
}
