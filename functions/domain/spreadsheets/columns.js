import { addresseesIn, groupNamesIn } from './cells.js';
import { meaningsOf } from './headings.js';
import { richestInAddresses } from './table.js';

const SAMPLE_CELLS = 50;
const NAME = /^\p{L}[\p{L}\p{M} .,'’-]*$/u;

/** The headings that make up a name, best first. Beside "Vorname", "Name" is the last name. */
const NAME_HEADINGS = [
    ['firstName', 'lastName'],
    ['fullName'],
    ['firstName', 'name'],
    ['name', 'lastName'],
    ['name'],
    ['firstName'],
    ['lastName'],
    ['person'],
];

/**
 * The likeliest column of a table for each of `{ email, name, lastName, groups }`, or null. Headings decide; where they
 * say nothing, the cells do.
 */
export function guessColumns({ columns, rows }, isKnownGroup) {
    const meanings = meaningsOf(columns.map(({ heading }) => heading));
    const indexes = [...columns.keys()];
    const headed = (meaning) => indexes.filter((index) => meanings[index] === meaning);
    const samples = indexes.map((index) =>
        rows
            .map((row) => row.cells[index])
            .filter(Boolean)
            .slice(0, SAMPLE_CELLS),
    );
    const mostly = (test) => (index) => samples[index].filter(test).length >= samples[index].length / 2;
    const varies = (index) => new Set(samples[index]).size > samples[index].length / 2;

    const email = richestInAddresses(rows, headed('email')) ?? richestInAddresses(rows, indexes) ?? 0;
    const unexplained = headed(undefined).filter((index) => index !== email);
    const holdsGroups = mostly((cell) => groupNamesIn(cell, isKnownGroup).some(isKnownGroup));
    const groups = headed('groups')[0] ?? unexplained.find(holdsGroups) ?? headed('labels')[0] ?? null;

    function namesByTheirLook() {
        if (mostly((cell) => addresseesIn(cell)[0]?.name)(email)) return [];
        const holdsNames = mostly((cell) => NAME.test(cell));
        const holdsWholeNames = mostly((cell) => cell.includes(' '));
        const likeNames = unexplained.filter((index) => index !== groups && holdsNames(index));
        const first = likeNames.find(varies) ?? likeNames[0];
        return likeNames.includes(first + 1) && !holdsWholeNames(first) ? [first, first + 1] : [first];
    }

    const byHeading = NAME_HEADINGS.find((parts) => parts.every((part) => meanings.includes(part)));
    const [name = null, lastName = null] = byHeading?.map((part) => meanings.indexOf(part)) ?? namesByTheirLook();
    return { email, name, lastName, groups };
}
