import { choose, inTurn, press } from '../steps.mjs';

const CELLS = `Spring sign-ups
First name\tLast name\tE-mail\tTeam
Jürgen\tMüller\tjuergen@example.org\tDrivers, Kayak Patrol
Alba\tMoreno\talba@example.org\tSaturday Crew
Theo\tGrant\ttheo@example.org\tTea Tent
Mei\tTanaka\tmei@example.org\tSaturday Crew
Jonas\tTam\tjonas@example.org\tDrivers
Rosa\tKlein\t\tBank Team
Alba\tMoreno\tALBA@example.org\tWelcome Desk
Ian\tFrost\tian.example.org\t`;

const preview = inTurn(
    (page) => page.getByLabel('Or paste cells').fill(CELLS),
    press('Check these cells'),
    choose('To invite'),
);

export const scenes = [
    { name: 'spreadsheet', at: 'roster/import' },
    { name: 'spreadsheet-preview', at: 'roster/import', act: preview },
    { name: 'spreadsheet-skipped', at: 'roster/import', act: inTurn(preview, choose('Skipped')) },
];
