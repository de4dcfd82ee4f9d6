export const ROLES = ['volunteer', 'organizer', 'admin'];

export const ROLE_NAMES = { volunteer: 'Volunteer', organizer: 'Organizer', admin: 'Admin' };

/** The rows of the permission matrix. `deed` completes the sentence "Only organizers can …". */
export const PERMISSIONS = {
    postCommunityWall: { deed: 'post on the community wall', byDefault: 'organizer' },
    postGroupWall: { deed: 'post on a group wall', byDefault: 'volunteer' },
    createEvents: { deed: 'create events', byDefault: 'organizer' },
    createPolls: { deed: 'create polls', byDefault: 'organizer' },
    createTasks: { deed: 'create tasks', byDefault: 'organizer' },
    createGroups: { deed: 'create groups', byDefault: 'organizer' },
    createAlbums: { deed: 'create albums', byDefault: 'volunteer' },
    invitePeople: { deed: 'invite people', byDefault: 'organizer' },
    startDirectChat: { deed: 'start a direct chat', byDefault: 'volunteer' },
};

export const DEFAULT_PERMISSIONS = Object.fromEntries(
    Object.entries(PERMISSIONS).map(([action, { byDefault }]) => [action, byDefault]),
);

export const hasRole = (member, minRole) => ROLES.indexOf(member.role) >= ROLES.indexOf(minRole);

export const isOrganizer = (member) => hasRole(member, 'organizer');

export const isAdmin = (member) => hasRole(member, 'admin');

/** Organizers manage everything; anyone else, what they made. */
export const manages = (member, item) => isOrganizer(member) || item.createdBy === member.id;

export function roleObjection(member, minRole, deed = 'do this') {
    if (hasRole(member, minRole)) return null;
    return `Only ${minRole === 'admin' ? 'admins' : 'organizers and admins'} can ${deed}.`;
}

export const permissionObjection = (community, member, action) =>
    roleObjection(member, community.permissions[action], PERMISSIONS[action].deed);
