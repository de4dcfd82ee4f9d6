import { DAY } from '../../functions/domain/time.js';
import { fold } from '../../functions/domain/words.js';
import { SAMPLE_ACCOUNTS } from './accounts.mjs';
import { createPeople, enrol, perform } from './cast.mjs';

const VOLUNTEERS = [
    'Amir Khalil',
    'Bea Whitlock',
    'Kofi Nyarko',
    'Lena Petrova',
    'Sora Ito',
    'Inés Navarro',
    'Tom Brandt',
    'Priya Raman',
    'Zoë Lindqvist',
    'Walter Osei',
    'Noor Haddad',
    'Felix Müller',
    'Grace Adeyemi',
    'Hugo Marchetti',
    'Carmen Ruiz',
    'Owen Pritchard',
    'Yuki Mori',
    'Ruth Feldman',
    'Elias Berg',
    'Nadia Rahimi',
    'Paul Okonkwo',
];

const GROUPS = {
    crew: {
        name: 'Saturday Crew',
        category: 'Team',
        description: 'On the river most Saturday mornings.',
        members: [
            'dana',
            'maya',
            'jonas',
            'amir',
            'bea',
            'kofi',
            'lena',
            'sora',
            'ines',
            'tom',
            'priya',
            'zoe',
            'walter',
            'noor',
        ],
    },
    drivers: {
        name: 'Drivers',
        category: 'Skill',
        description: 'People with a car, a tow bar or both.',
        members: ['maya', 'jonas', 'amir', 'kofi', 'felix', 'grace'],
    },
    bank: {
        name: 'Bank Team',
        category: 'Project',
        description: 'Planting and repairing the north bank.',
        members: ['dana', 'bea', 'lena', 'hugo', 'carmen', 'owen', 'yuki'],
    },
    desk: {
        name: 'Welcome Desk',
        category: 'Team',
        description: 'Greets new volunteers and hands out the kit.',
        members: ['kofi', 'ruth', 'elias', 'nadia'],
    },
};

const firstName = (name) => fold(name.split(' ')[0]);

/** The sample community and its people: `{ communityId, timeZone, people, groups, as }`, by first and short names. */
export async function seedMembers(now) {
    const foundedAt = now - 90 * DAY;
    const volunteers = VOLUNTEERS.map((name) => ({ name, email: `${firstName(name)}@example.org` }));
    const [admin, ...others] = await createPeople([...SAMPLE_ACCOUNTS, ...volunteers]);
    const people = Object.fromEntries([admin, ...others].map((person) => [firstName(person.name), person]));

    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    const description = 'Neighbours who keep four miles of river clean, one Saturday at a time.';
    const community = { name: 'Riverside Cleanup', description, privacy: 'codeJoin', timeZone };
    const { communityId } = await perform(admin, 'createCommunity', community, foundedAt);
    const as = (person, action, input, at) => perform(person, action, { communityId, ...input }, at);
    await enrol(communityId, others, foundedAt);

    const groups = {};
    for (const [key, { members, ...group }] of Object.entries(GROUPS)) {
        const { groupId } = await as(admin, 'createGroup', group);
        await as(admin, 'changeGroupMembers', { groupId, add: members.map((name) => people[name].id) }, foundedAt);
        groups[key] = groupId;
    }

    const invitees = [{ email: 'sam@example.org', name: 'Sam Whitaker', groupIds: [groups.crew] }];
    const { invites } = await as(admin, 'invitePeople', { people: invitees }, now - 2 * DAY);
    await as(admin, 'noteInvitesMailed', { inviteIds: invites.map((invite) => invite.id) }, now - 2 * DAY);
    return { communityId, timeZone, people, groups, as };
}
