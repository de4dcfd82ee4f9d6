import writeXlsxFile from 'write-excel-file/node';
import { expect, test } from '../support/browser.js';
import { mailedLink } from '../support/mail.js';
import { chooseFiles } from '../support/photos.js';
import { createWorld, uniqueEmail } from '../support/world.js';

const chooseFile = (visitor, name, content) =>
    chooseFiles(visitor, 'Choose a file', { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });

const invitedNames = async (world) => (await world.readAll('invites')).map(({ name }) => name).sort();

test('a Windows-1252 file invites the right people, with names intact', async ({ world, onPhone }) => {
    const [juergen, pat] = [uniqueEmail('juergen'), uniqueEmail('pat')];
    const lines = [
        'Volunteers 2027',
        'First name;Last name;E-Mail;Team',
        `Jürgen;Müller;${juergen};saturday crew, Küche`,
        `Pat;Quinn;  ${pat.toUpperCase()} ;Drivrs`,
        `Patrick;Quinn;${pat};`,
        'Kim;Blank;;',
        `Wen;Zhao;${world.wen.email};`,
    ];
    const omar = await onPhone(world.omar, world.href('roster/invite'));
    await omar.link(/^Bring your spreadsheet/).click();
    await omar.sees('Use the list you have');
    await omar.checkAccess();
    await chooseFile(omar, 'helfer.csv', Buffer.from(lines.join('\r\n'), 'latin1'));
    await omar.sees('Jürgen Müller');
    await omar.role('checkbox', 'Drivrs').click();
    await omar.choose('Skipped · 3');
    for (const reason of [/Same address as row 4/, /No e-mail address/, /Already a member/]) await omar.sees(reason);
    await omar.checkAccess();

    await omar.press('Invite 2 people');
    await omar.sees('Invited 2 people.');
    await omar.sees(/^Code .*Saturday Crew, Küche$/s);
    expect(await invitedNames(world)).toEqual(['Jürgen Müller', 'Pat Quinn']);
    expect(await world.readAll('groups')).toHaveLength(2);
    expect(await mailedLink(pat)).toContain('finish-sign-in');
});

test('pasted cells have a column corrected, and mail that failed is sent again', async ({ world, atDesk }) => {
    const omar = await atDesk(world.omar, world.href('roster/import'));
    await omar
        .field('Or paste cells')
        .fill(`Old Town\tPat Quinn\t${uniqueEmail()}\nNew Town\tSam Lee\t${uniqueEmail()}`);
    await omar.press('Check these cells');
    await omar.press('Name: Column A');
    await omar.choose(/^Column B/);

    let refuseMail;
    const isTime = new Promise((resolve) => (refuseMail = resolve));
    await omar.page.route(/sendOobCode/, async (route) => {
        await isTime;
        omar.expectRefusal();
        await route.fulfill({ status: 400, json: { error: { message: 'QUOTA_EXCEEDED' } } });
    });
    await omar.press('Invite 2 people');
    await omar.sees(/^Sent 0 of 2 e-mails/);
    refuseMail();
    await omar.sees('The e-mail did not go out for 2 invites.');

    await omar.page.unroute(/sendOobCode/);
    await omar.press('Send these again');
    await omar.seesNo(/did not go out for/);
    expect(await invitedNames(world)).toEqual(['Pat Quinn', 'Sam Lee']);
});

test('an exported roster imports into another community, and a second time invites nobody', async ({
    world,
    atDesk,
}) => {
    await world.addMember('=1+1');
    const omar = await atDesk(world.omar, world.href('roster'));
    const { name, text } = await omar.download(() => omar.press('Export as CSV'));

    const garden = await createWorld({ name: 'Hill Garden' });
    const ada = await atDesk(garden.ada, garden.href('roster/import'));
    await chooseFile(ada, name, text);
    await ada.press('Invite 6 people');
    await ada.sees('Invited 6 people.');
    expect(await invitedNames(garden)).toContain('=1+1');
    expect(await garden.readAll('invites')).toContainEqual(
        expect.objectContaining({ name: 'Viktor Åberg', email: world.viktor.email, groupIds: [garden.crew] }),
    );

    await ada.page.goto(garden.href('roster/import'));
    await chooseFile(ada, name, text);
    await expect(ada.button('Nobody to invite')).toBeDisabled();
    await ada.role('switch', /^Send open invites again/).click();
    await expect(ada.button('Invite 6 people')).toBeEnabled();
});

test('a workbook of 5,000 rows is previewed sheet by sheet, and larger files are refused', async ({
    world,
    atDesk,
}) => {
    const rows = Array.from({ length: 5001 }, (_, index) => [`Person ${index}`, `p${index}@example.org`]);
    const omar = await atDesk(world.omar, world.href('roster/import'));
    await chooseFile(omar, 'huge.csv', Buffer.alloc(6_000_000));
    await omar.sees(/larger than 5 MB/);
    omar.expectRefusal();
    await chooseFile(omar, 'long.csv', rows.join('\n'));
    await omar.sees(/has 5,001 rows/);

    const sheets = [
        { sheet: 'Everyone', data: [['Name', 'E-mail'], ...rows.slice(1)] },
        { sheet: 'Board', data: rows.slice(0, 3) },
    ];
    await chooseFile(omar, 'people.xlsx', await writeXlsxFile(sheets).toBuffer());
    await expect(omar.button('Invite 5,000 people')).toBeVisible();
    await omar.sees('Person 1');
    await omar.press('Sheet: Everyone');
    await omar.choose(/^Board/);
    await expect(omar.button('Invite 3 people')).toBeVisible();
});
