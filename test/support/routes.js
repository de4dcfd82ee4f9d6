import { readdirSync } from 'node:fs';

/** What each route shows of the sample community, to its admin. */
const SHOWS = {
    '/sign-in': /My communities|Riverside Cleanup/,
    '/finish-sign-in': /You are signed in as/,
    '/+not-found': /nothing at this address/,
    '/': /Riverside Cleanup/,
    '/communities': /Riverside Cleanup/,
    '/new-community': /Who can join/,
    '/join': /Invite code/,
    '/join/[code]': /Invite code/,
    '/delete-account': /Delete my account/,
    '': /towpath is closed/,
    more: /Org structure/,
    notifications: /Maya Okafor/,
    profile: /Event invitations/,
    events: /Centenary picnic|Sorting night/,
    'events/new': /Invite everyone \(24\)/,
    'events/[event]': /sturdy boots/,
    'events/[event]/edit': /16 in all/,
    'events/[event]/guests': /Two free seats/,
    'posts/new': /Add poll/,
    'posts/[post]': /Heron Island/,
    'posts/[post]/edit': /Save/,
    'posts/[post]/votes': /Heron Island/,
    'reach/[type]/[item]': /Not seen · \d/,
    tasks: /riverbank permit/,
    'tasks/new': /Sub-tasks/,
    'tasks/[task]': /first-aid kit/,
    'tasks/[task]/edit': /Sub-tasks/,
    chat: /left side/,
    'chat/[thread]': /green flask/,
    groups: /Bank Team/,
    'groups/[group]': /412 kg/,
    roster: /Amir Khalil/,
    'roster/invite': /Community code/,
    'roster/import': /spreadsheet/i,
    'roster/[member]': /amir@example.org/,
    albums: /Mill Bridge cleanup/,
    'albums/[album]': /11 photos/,
    approvals: /willow saplings|work gloves/,
    'approvals/new': /Approval chain/,
    'approvals/[request]': /willow saplings/,
    structure: /River Work/,
    'structure/[unit]': /River Work/,
    reports: /easy-money/,
    settings: /Edit community/,
};

/** Each parameter's document: its collection, and words that it holds. */
const PARAMETERS = {
    event: ['events', 'Big river cleanup'],
    item: ['events', 'Big river cleanup'],
    post: ['posts', 'Where should we go'],
    task: ['tasks', 'Load the trailer'],
    group: ['groups', 'Saturday Crew'],
    member: ['members', 'Amir Khalil'],
    album: ['albums', 'Mill Bridge cleanup'],
    request: ['approvalRequests', 'willow saplings'],
    unit: ['orgUnits', 'River Work'],
    community: ['communities', 'Riverside Cleanup'],
};

const FIXED = { code: 'ACDE3467', type: 'event', thread: 'all' };

/** `{ route, href, shows }` for every screen in app/, filled in from a stored release's documents. */
export function routesOf({ documents }) {
    function idFor(parameter) {
        const [collection, words] = PARAMETERS[parameter];
        const isWanted = ({ path, fields }) =>
            path.split('/').at(-2) === collection && JSON.stringify(fields).includes(words);
        return documents.find(isWanted).path.split('/').at(-1);
    }
    const files = readdirSync('app', { recursive: true }).filter(
        (file) => file.endsWith('.jsx') && !file.endsWith('_layout.jsx'),
    );
    return files.sort().map((file) => {
        const route = `/${file}`.replace(/\/\(\w+\)|(\/index)?\.jsx$/g, '') || '/';
        const shows = SHOWS[route.replace(/^\/c\/\[community]\/?/, '')];
        if (!shows) throw new Error(`test/support/routes.js does not say what ${route} shows.`);
        return {
            route,
            shows,
            href: route.replace(/\[(\w+)]/g, (_, parameter) => FIXED[parameter] ?? idFor(parameter)),
        };
    });
}
