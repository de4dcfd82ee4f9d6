import { uniqBy } from 'es-toolkit/array';
import { LIMITS } from '../limits.js';
import { excerpt, fold } from '../words.js';
import { addresseesIn, groupNamesIn, oneLine } from './cells.js';

function faultOf({ email, name, groupNames }, addressCell) {
    if (!addressCell) return 'No e-mail address';
    if (!email) return `“${excerpt(addressCell, 60)}” is not an e-mail address`;
    if (name.length > LIMITS.personName) return `The name is longer than ${LIMITS.personName} characters`;
    return groupNames.length > LIMITS.groupsPerMember ? `More than ${LIMITS.groupsPerMember} groups` : null;
}

function readRow({ number, cells }, columns, isKnownGroup) {
    const cell = (part) => cells[columns[part]] ?? '';
    const [addressee, ...others] = addresseesIn(cell('email'));
    const person = {
        row: number,
        email: addressee?.email ?? '',
        hasMoreAddresses: others.length > 0,
        name: oneLine(`${cell('name')} ${cell('lastName')}`) || oneLine(addressee?.name ?? ''),
        groupNames: uniqBy(groupNamesIn(cell('groups'), isKnownGroup), fold),
    };
    return { person, fault: faultOf(person, cell('email')) };
}

/**
 * Sorts a table's rows into `people` to invite and the `skipped`, who each have a `reason`. `excuseOf(email)` gives the
 * reason to leave out a good address. A repeated address adds its groups to the first mention.
 */
export function readPeople(table, columns, { isKnownGroup, excuseOf }) {
    const people = new Map();
    const skipped = [];
    for (const row of table.rows) {
        const { person, fault } = readRow(row, columns, isKnownGroup);
        const reason = fault ?? excuseOf(person.email);
        const earlier = people.get(person.email);
        if (reason) {
            skipped.push({ ...person, reason });
        } else if (earlier) {
            earlier.name ||= person.name;
            earlier.groupNames = uniqBy([...earlier.groupNames, ...person.groupNames], fold);
            skipped.push({ ...person, reason: `Same address as row ${earlier.row}` });
        } else {
            people.set(person.email, person);
        }
    }
    return { people: [...people.values()], skipped };
}
