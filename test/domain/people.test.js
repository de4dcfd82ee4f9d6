import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EVERYONE, NOBODY, peopleIn, readersOf } from '../../functions/domain/audience.js';
import { bylineOf, openDirectory, searchPeople, toEntry } from '../../functions/domain/directory.js';
import { check } from '../../functions/domain/fields.js';
import { joinSchema, readAddresses } from '../../functions/domain/invites.js';
import { excerpt } from '../../functions/domain/words.js';

const entry = (number, name, groupIds, status = 'active') =>
    toEntry({ number, name, groupIds, status, role: 'volunteer' });
const directory = openDirectory([
    { people: { zoe: entry(0, 'Zoë Müller', ['a', 'b']), soren: entry(1, 'Søren Łuk', ['b']) } },
    { people: { ana: entry(500, 'Ána Ruiz', []), rita: entry(501, 'Rita Gone', [], 'removed') } },
]);
const idsOf = (people) => people.map(({ id }) => id);

test('the directory sorts and searches without case or accents, in any word order', () => {
    assert.deepEqual(idsOf(directory.active), ['ana', 'soren', 'zoe']);
    assert.deepEqual(idsOf(searchPeople(directory.active, ' MULLER zoe')), ['zoe']);
    assert.deepEqual(idsOf(searchPeople(directory.active, 'soren luk')), ['soren']);
});

test('people who left, or were never there, are former members', () => {
    assert.equal(bylineOf(directory.person('rita')), 'Rita Gone (Former member)');
    assert.equal(bylineOf(directory.person('nobody')), 'Former member');
});

test('an audience is its active members, each once', () => {
    assert.deepEqual(idsOf(peopleIn(EVERYONE, directory)), ['ana', 'soren', 'zoe']);
    assert.deepEqual(idsOf(peopleIn({ ...NOBODY, groupIds: ['a', 'b'], userIds: ['zoe', 'rita'] }, directory)), [
        'soren',
        'zoe',
    ]);
});

test('a deleted group leaves an audience of nobody, not of everyone', () => {
    assert.deepEqual(peopleIn({ ...NOBODY, groupIds: ['deleted'] }, directory), []);
    assert.deepEqual(readersOf(NOBODY, 'author'), ['author']);
});

test('a code is read without case, spaces or dashes', () => {
    assert.deepEqual(check(joinSchema, { code: ' acde – 3467\n' }).output, { code: 'ACDE3467' });
    assert.match(check(joinSchema, { code: 'ACDE' }).errors.code, /8 letters/);
});

test('addresses are read as people paste them', () => {
    const { people, unread } = readAddresses(
        'Pat@Example.org; "Lee, Sam" <sam@example.org>\r\n\na@example.org o\'b@example.org, Kim, x@y',
    );
    assert.deepEqual(people, [
        { email: 'pat@example.org', name: '' },
        { email: 'sam@example.org', name: 'Lee, Sam' },
        { email: 'a@example.org', name: '' },
        { email: "o'b@example.org", name: '' },
    ]);
    assert.deepEqual(unread, ['Kim', 'x@y']);
});

test('an excerpt is one line, and never half an emoji', () => {
    assert.equal(excerpt('a\n 🦆🦆🦆', 4), 'a 🦆…');
});
