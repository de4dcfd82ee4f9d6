import { memoize } from 'es-toolkit/function';
import { fold, search } from './words.js';

const PAGE_SIZE = 500;

export const FORMER_MEMBER = 'Former member';

export const pageOf = (memberNumber) => String(Math.floor(memberNumber / PAGE_SIZE));

/** One string a person: Firestore sends and decodes that several times faster than a map of fields. */
export const toEntry = ({ number, name, photoKey, role, status, groupIds, orgUnitId, joinedAt }) =>
    JSON.stringify([number, name, photoKey, role, status, groupIds, orgUnitId, joinedAt]);

/** A damaged entry costs one person their name, and not everyone the directory. */
function toPeople([id, entry]) {
    try {
        const [number, name, photoKey, role, status, groupIds, orgUnitId, joinedAt] = JSON.parse(entry);
        return [{ id, number, name, photoKey, role, status, groupIds, orgUnitId, joinedAt, foldedName: fold(name) }];
    } catch {
        return [];
    }
}

const unknown = (id) => ({
    id,
    name: FORMER_MEMBER,
    photoKey: null,
    role: 'volunteer',
    status: 'removed',
    groupIds: [],
});

const byName = (a, b) => (a.foldedName === b.foldedName ? a.number - b.number : a.foldedName < b.foldedName ? -1 : 1);

/** When someone joins or changes, only their page is read again. */
const openPage = memoize(
    (page) => {
        const people = Object.entries(page.people).flatMap(toPeople).sort(byName);
        return { people, byId: new Map(people.map((person) => [person.id, person])) };
    },
    { cache: new WeakMap() },
);

/** Everyone who is or was a member, from the directory's pages. `active` is sorted by name. */
export function openDirectory(pages) {
    const opened = pages.map(openPage);
    const [active, byNumber] = [[], []];
    for (const { people } of opened) {
        for (const person of people) {
            byNumber[person.number] = person;
            if (person.status === 'active') active.push(person);
        }
    }
    return {
        active: active.sort(byName),
        person: (id) => opened.find(({ byId }) => byId.has(id))?.byId.get(id) ?? unknown(id),
        numbered: (number) => byNumber[number],
    };
}

export const searchPeople = (people, query) => search(people, query, (person) => person.foldedName);

/** The name to show on what a person left behind. */
export const bylineOf = ({ name, status }) =>
    status === 'active' || name === FORMER_MEMBER ? name : `${name} (${FORMER_MEMBER})`;
