import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import writeXlsxFile from 'write-excel-file/node';
import { groupNamesIn } from '../../functions/domain/spreadsheets/cells.js';
import { guessColumns } from '../../functions/domain/spreadsheets/columns.js';
import { groupFinder, unknownGroupNames } from '../../functions/domain/spreadsheets/groupNames.js';
import { readPeople } from '../../functions/domain/spreadsheets/people.js';
import { findTable } from '../../functions/domain/spreadsheets/table.js';
import { readTables } from '../../functions/spreadsheets/readTables.js';

const isKnownGroup = groupFinder([{ name: 'Drivers' }, { name: 'Food, Drink' }]);

async function preview(file) {
    const [table] = await readTables(Buffer.from(await file));
    return readPeople(table, guessColumns(table, isKnownGroup), { isKnownGroup, excuseOf: () => null });
}

const asCells = ({ name, email, groupNames }) => [name, email, groupNames.join(', ')];
const peopleIn = async (file) => (await preview(file)).people.map(asCells);
const csv = (rows, delimiter) => Papa.unparse(rows, { delimiter });
const xlsx = (sheets) => writeXlsxFile(sheets).toBuffer();

const PEOPLE = [
    ['Jürgen Müller', 'juergen@example.org', 'Drivers, Kitchen'],
    ['Pat Quinn', 'pat@example.org', 'Drivers'],
    ['Sam Lee', 'sam@example.org', ''],
];
const CLEAN = [['Name', 'E-mail', 'Groups'], ...PEOPLE];
const NAMES_APART = PEOPLE.map(([name, ...rest]) => [...name.split(' '), ...rest]);
const NOTE = 'is in the kitchen on the weekend and for the rest of the season';

const AS_PEOPLE_SAVE_IT = {
    commas: csv(CLEAN),
    semicolons: csv(CLEAN, ';'),
    'a byte-order mark': `\ufeff${csv(CLEAN)}`,
    'Windows-1252': Buffer.from(csv(CLEAN, ';'), 'latin1'),
    'UTF-16 and tabs': Buffer.from(`\ufeff${csv(CLEAN, '\t')}`, 'utf16le'),
    'few accents among much English': csv(CLEAN.map((row) => [...row, NOTE, NOTE])),
    'mixed line endings': csv(CLEAN).replace('\r\n', '\r').replace('\r\n', '\n'),
    'a stray null and ruled lines': `-----\n${csv(CLEAN).replace('Pat', 'P\0at')}\n-----`,
    'title rows': `sep=;\nVolunteers, spring\nQuestions?;dana@example.org\n\n${csv(CLEAN, ';')}`,
    'empty rows and columns': csv(CLEAN.flatMap((row) => [['', ...row], ['', '', ' ', ''], []])),
    'capitals and padding': csv([
        ['FULL NAME', ' EMAIL ADDRESS ', 'team(s)'],
        ...PEOPLE.map(([name, email, groups]) => [` ${name} `, `\u00a0${email.toUpperCase()}\u200b `, groups]),
    ]),
    'first and last name apart': csv([['First name', 'Last name', 'Email', 'Group'], ...NAMES_APART]),
    'German headings': csv([['Vorname', 'Name', 'E-Mail-Adresse', 'Gruppen'], ...NAMES_APART], ';'),
    'headings that we do not know': csv([['Kto', 'Adres', 'Gdzie'], ...PEOPLE]),
    'no headings': csv(NAMES_APART, '\t'),
    'Name <address>': PEOPLE.map(([name, email, groups]) => `"${name}" <${email}>\t${groups}`).join('\n'),
    'a second column of addresses': csv(CLEAN.map((row, at) => [at ? `kin${at}@example.org` : 'Kin’s e-mail', ...row])),
    'Excel, behind a sheet of notes': xlsx([
        { sheet: 'Notes', data: [['Updated in May']] },
        { sheet: 'People', data: [['Volunteers'], [], ...CLEAN] },
    ]),
};

for (const [habit, file] of Object.entries(AS_PEOPLE_SAVE_IT)) {
    test(`a list saved with ${habit} gives the same people`, async () => {
        const { people, skipped } = await preview(file);
        assert.deepEqual([people.map(asCells), skipped], [PEOPLE, []]);
    });
}

test('every letter of Windows-1252 stays itself, however short the list', async () => {
    const names = [
        ['\xde\xf3r\xf0ur \xddmir', 'Þórður Ýmir'],
        ['\x8aime O\x92Neill', 'Šime O’Neill'],
        ['S\xf8ren Pe\xf1a', 'Søren Peña'],
        ['H\xe9l\xe8ne C\x9cur', 'Hélène Cœur'],
    ];
    for (const [saved, name] of names) {
        const file = Buffer.from(`Name;E-mail\n${saved};a@example.org`, 'latin1');
        assert.deepEqual(await peopleIn(file), [[name, 'a@example.org', '']]);
    }
});

test('the exports of address books and mailing tools are understood', async () => {
    const files = [
        'First Name,Last Name,Phonetic First Name,Labels,E-mail 1 - Label,E-mail 1 - Value\nPat,Quinn,Pet,Drivers ::: * myContacts,* Home,pat@example.org ::: old@example.org',
        'Display Name,First Name,Last Name,Do Not Email,Email,Tag(s),Group(s)\nMx. Pat Quinn,Pat,Quinn,0,pat@example.org,Donor,Drivers',
        'Email Address,First Name,Last Name,TAGS\npat@example.org, Pat , Quinn ,"""Drivers"""',
    ];
    for (const file of files) assert.deepEqual(await peopleIn(file), [PEOPLE[1]]);
});

test('a comma stays within a name, and within the name of a known group', async () => {
    const [{ name, groupNames }] = (await preview('Lee, Sam <sam@example.org>\tfood, drink')).people;
    assert.deepEqual({ name, groupNames }, { name: 'Lee, Sam', groupNames: ['food, drink'] });
});

test('each skipped row has its number and its reason, and a repeat adds its groups', async () => {
    const rows = [
        ['Pat', 'PAT@example.org', 'drivers; Gate'],
        ['Kim', '', ''],
        ['Jo', 'jo bloggs@example.org', ''],
        ['N'.repeat(81), 'n@example.org', ''],
    ];
    const { people, skipped } = await preview(csv([...CLEAN, [], ...rows]));
    assert.deepEqual(people[1].groupNames, ['Drivers', 'Gate']);
    assert.deepEqual(
        skipped.map(({ row, reason }) => `${row}: ${reason}`),
        [
            '6: Same address as row 3',
            '7: No e-mail address',
            '8: “jo bloggs@example.org” is not an e-mail address',
            '9: The name is longer than 80 characters',
        ],
    );
});

test('unknown groups can be created, unless they are too long, too many or not allowed', () => {
    const sort = (groupNames, mayCreate = true) => unknownGroupNames([{ groupNames }], isKnownGroup, mayCreate);
    const [long, many] = ['G'.repeat(61), Array.from({ length: 51 }, (_, index) => `Street ${index}`)];
    assert.deepEqual(sort(['DRIVERS', 'Gate', 'gate', long]), { creatable: ['Gate'], leftOut: [long] });
    assert.deepEqual(sort(['Gate'], false), { creatable: [], leftOut: ['Gate'] });
    assert.deepEqual(sort(many), { creatable: [], leftOut: many });
});

test('5,000 rows are read, and one more is refused', async () => {
    const listOf = (length) => ['E-mail', ...Array.from({ length }, (_, at) => `p${at}@example.org`)].join('\n');
    assert.equal((await peopleIn(listOf(5000))).length, 5000);
    await assert.rejects(preview(listOf(5001)), /has 5,001 rows, and one import takes 5,000/);
});

test('a small workbook that would unpack to a huge one is refused', async () => {
    const parts = unzipSync(await xlsx(CLEAN));
    const path = 'xl/worksheets/sheet1.xml';
    const edited = (edit) => zipSync({ ...parts, [path]: strToU8(edit(strFromU8(parts[path]))) });
    const farCell = '<row r="90000"><c r="XFD90000"><v>1</v></c></row></sheetData>';
    await assert.rejects(preview(edited((xml) => xml + ' '.repeat(32_000_000))), /too large to open/);
    await assert.rejects(preview(edited((xml) => xml.replace('</sheetData>', farCell))), /too large to open/);
});

test('a file that cannot be read is refused with its cause', async () => {
    const causes = [
        ['', /no e-mail addresses/],
        ['Name,Phone\nPat,0171', /no e-mail addresses/],
        ['Name,E-mail\nPat,pat@example.org\n"Sam,sam@example.org', /Row 3 has a stray quotation mark/],
        ['a@example.org, b@example.org, c@example.org', /side by side in row 1/],
        ['a@example.org, b@example.org\nc@example.org, d@example.org', /side by side in row 1/],
        ['%PDF-1.7 pat@example.org', /not a spreadsheet/],
        [Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'), /not a spreadsheet/],
        [Buffer.from('d0cf11e0a1b11ae1', 'hex'), /old \.xls file/],
        [(await xlsx(CLEAN)).subarray(0, 500), /damaged/],
    ];
    for (const [file, cause] of causes) await assert.rejects(preview(file), cause);
});

test('in a list without headings, a volunteer with no address is not taken for them', () => {
    const { headingRow, rows } = findTable([
        ['Ann Lee', 'ann@example.org', 'Volunteer'],
        ['Bob Ray', 'none', 'Volunteer'],
        ['Cy Dunn', 'cy@example.org', 'Driver'],
    ]);
    assert.deepEqual([headingRow, rows.length], [null, 3]);
});

test('the name of a known group stays whole among others, whatever marks it holds', () => {
    const isKnown = groupFinder([{ name: 'Food' }, { name: 'Food, Drink' }, { name: 'North | Sat' }]);
    assert.deepEqual(groupNamesIn('Gate, Food, Drink, Food', isKnown), ['Gate', 'Food, Drink', 'Food']);
    assert.deepEqual(groupNamesIn('North | Sat; Gate', isKnown), ['North | Sat', 'Gate']);
});

test('headings that are repeated for each team lose nobody above them', async () => {
    const [headings, first, ...rest] = CLEAN;
    assert.deepEqual(await peopleIn(csv([['Leads'], headings, first, [], ['Helpers'], headings, ...rest])), PEOPLE);
});

test('a contact’s name and address are taken only where the volunteer has no column of their own', async () => {
    const rows = '\nPat,pat@example.org,Ann,ann@example.org\nSam,,Bo,bo@example.org';
    for (const own of ['Name,Email', 'Volunteer,Volunteer e-mail'])
        assert.deepEqual(await peopleIn(`${own},Contact name,Contact email${rows}`), [['Pat', 'pat@example.org', '']]);
    assert.deepEqual(await peopleIn('Town,Kin,Contact name,Contact email\nLeeds,ann@example.org,Pat,pat@example.org'), [
        ['Pat', 'pat@example.org', ''],
    ]);
});

test('a form’s yes or no is not taken for a first name', async () => {
    const answers = PEOPLE.map(([name, ...rest]) => ['Yes', name, ...rest]);
    assert.deepEqual(await peopleIn(csv([['Over 18?', 'What is your name?', 'Email', 'Team'], ...answers])), PEOPLE);
});

test('nor is a first row whose address is mistyped', () => {
    const { headingRow, rows } = findTable([
        ['Ann Lee', 'ann.example.org', 'Volunteer'],
        ['Cy Dunn', 'cy@example.org', 'Driver'],
    ]);
    assert.deepEqual([headingRow, rows.length], [null, 2]);
});
