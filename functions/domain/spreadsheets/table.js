import { maxBy, uniqBy } from 'es-toolkit/array';
import { LIMITS } from '../limits.js';
import { Refusal } from '../refusal.js';
import { formatCount } from '../words.js';
import { addresseesIn, cleanCell, hasWords, oneLine } from './cells.js';
import { meaningOf } from './headings.js';

const SAMPLE_ROWS = 200;
const MAX_COLUMNS = 300;
const LIKE_AN_ADDRESS = /@|\w\.[a-z]{2,3}$/;

export const TOO_MANY_BYTES = `This is larger than ${LIMITS.importBytes / 1024 / 1024} MB. Keep only the name, address and group columns, and try again.`;

const letterOf = (index) =>
    (index < 26 ? '' : letterOf(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

const emailAt = (row, index) => addresseesIn(row.cells[index] ?? '')[0]?.email;

function filledIndexes(rows) {
    const filled = new Set();
    for (const { cells } of rows) cells.forEach((cell, index) => cell && filled.add(index));
    if (filled.size > MAX_COLUMNS) throw new Refusal(`This has more than ${MAX_COLUMNS} columns. Delete some first.`);
    return [...filled].sort((a, b) => a - b);
}

/** Of the columns at `indexes`, the one with the most different addresses; undefined if none has any. */
export function richestInAddresses(rows, indexes) {
    const sample = rows.filter(({ cells }) => cells.some((cell) => cell.includes('@'))).slice(0, SAMPLE_ROWS);
    const countAt = (index) => new Set(sample.map((row) => emailAt(row, index)).filter(Boolean)).size;
    return maxBy(indexes.filter(countAt), countAt);
}

/** Titles may stand above the headings, and one of them may hold an address of its own. */
function findHeadingRow(rows, emailIndex) {
    const first = rows.findIndex((row) => emailAt(row, emailIndex));
    const second = rows.findIndex((row, index) => index > first && emailAt(row, emailIndex));
    const couldBe = (row) => row.cells[emailIndex] && !LIKE_AN_ADDRESS.test(row.cells[emailIndex]);
    const knownWords = (row) => row.cells.filter(meaningOf).length;
    // Below an address, a row whose only known word is such as "Volunteer" is a person who has none.
    const isPerson = (row, index) => index > first && knownWords(row) < 2 && !meaningOf(row.cells[emailIndex]);
    const above = rows.slice(0, Math.max(first, second)).filter((row, index) => couldBe(row) && !isPerson(row, index));
    // A list in sections repeats its headings, and begins at the first of them.
    const candidates = uniqBy(above, (row) => row.cells.join('\t'));
    return (
        maxBy(candidates.filter(knownWords).reverse(), knownWords) ?? candidates.find((row) => row === rows[first - 1])
    );
}

/** A row that seems to hold several people's addresses, of which only one would be read. */
function findCrowdedRow(rows, emailIndex, headings) {
    const addressesIn = ({ cells }) => cells.filter((cell) => cell.includes('@')).length;
    const isBareList = !headings && rows.every(({ cells }) => cells.every((cell) => !cell || cell.includes('@')));
    if (isBareList) return rows.find((row) => addressesIn(row) > 1);
    const addressed = rows.filter((row) => row.cells[emailIndex]?.includes('@'));
    return addressed.length === 1 && addressed.find((row) => addressesIn(row) > 2);
}

/**
 * The list of people within a sheet's grid of values, without titles, empty rows and empty columns:
 * `{ headingRow, columns: [{ letter, heading }], rows: [{ number, cells }] }`. Null for a sheet with no address.
 */
export function findTable(grid) {
    const filledRows = grid
        .map((values, index) => ({ number: index + 1, cells: values.map(cleanCell) }))
        .filter(({ cells }) => cells.some(hasWords));
    const indexes = filledIndexes(filledRows);
    const emailIndex = richestInAddresses(filledRows, indexes);
    if (emailIndex === undefined) return null;

    const headings = findHeadingRow(filledRows, emailIndex);
    const rows = filledRows.slice(filledRows.indexOf(headings) + 1);
    if (rows.length > LIMITS.importRows) {
        throw new Refusal(
            `This has ${formatCount(rows.length)} rows, and one import takes ${formatCount(LIMITS.importRows)}. Split it and import the parts.`,
        );
    }
    const crowded = findCrowdedRow(rows, emailIndex, headings);
    if (crowded)
        throw new Refusal(`The addresses stand side by side in row ${crowded.number}. Give each person a row.`);

    const kept = filledIndexes(rows);
    return {
        headingRow: headings?.number ?? null,
        columns: kept.map((index) => ({ letter: letterOf(index), heading: oneLine(headings?.cells[index] ?? '') })),
        rows: rows.map(({ number, cells }) => ({ number, cells: kept.map((index) => cells[index] ?? '') })),
    };
}
