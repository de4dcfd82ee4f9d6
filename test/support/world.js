import { randomUUID } from 'node:crypto';
import { createPeople, enrol, perform } from '../../dev/sample/cast.mjs';
import { communityRef, db, read, readAll, userRef } from '../../functions/core/store.js';
import { spreadAnnouncement } from '../../functions/notifications/announce.js';

export const uniqueEmail = (name = 'someone') => `${name}.${randomUUID().slice(0, 8)}@example.org`;

/** Someone with an account and a name, in no community. */
export async function createPerson(name) {
    const [person] = await createPeople([{ name, email: uniqueEmail() }]);
    return person;
}

/**
 * A community of its own for one test: Ada the admin, Omar the organizer, and the volunteers Vera, Viktor and Wen.
 * Vera and Viktor make up the group `crew`, named Saturday Crew.
 */
export async function createWorld(settings) {
    const ada = await createPerson('Ada Lindgren');
    const community = {
        name: 'Harbour Food Bank',
        description: '',
        privacy: 'inviteOnly',
        timeZone: 'UTC',
        ...settings,
    };
    const { communityId } = await perform(ada, 'createCommunity', community);
    const path = (below) => [communityRef(communityId).path, below].filter(Boolean).join('/');

    const world = {
        id: communityId,
        ada,
        path,
        href: (below) => ['/c', communityId, below].filter(Boolean).join('/'),
        as: (person, action, input, now) => perform(person, action, { communityId, ...input }, now),
        read: (below) => read(db.doc(path(below))),
        readAll: (below) => readAll(db.collection(path(below))),
        /** Writes past the rules, to arrange what an owner would have written. */
        write: (below, fields) => db.doc(path(below)).set(fields, { merge: true }),
        permit: (permission, minRole) => communityRef(communityId).update({ [`permissions.${permission}`]: minRole }),

        async addMember(name, membership) {
            const person = await createPerson(name);
            await enrol(communityId, [{ ...person, ...membership }]);
            return person;
        },

        async addGroup(name, members = []) {
            const { groupId } = await world.as(ada, 'createGroup', { name, category: '', description: '' });
            if (members.length > 0)
                await world.as(ada, 'changeGroupMembers', { groupId, add: members.map(({ id }) => id) });
            return groupId;
        },

        /** A person's notifications, oldest first, once all that was announced has been spread. */
        async inboxOf(person) {
            const announcements = await db
                .collection('announcements')
                .where('notice.communityId', '==', communityId)
                .get();
            for (const announcement of announcements.docs.sort((a, b) => (a.createTime < b.createTime ? -1 : 1))) {
                await spreadAnnouncement({ after: { ...announcement.data(), id: announcement.id } });
            }
            return readAll(userRef(person.id).collection('notifications').orderBy('createdAt'));
        },
    };

    const crew = await world.addGroup('Saturday Crew');
    const others = [
        { name: 'Omar Haddad', role: 'organizer' },
        { name: 'Vera Novak', groupIds: [crew] },
        { name: 'Viktor Åberg', groupIds: [crew] },
        { name: 'Wen Zhao' },
    ];
    const [omar, vera, viktor, wen] = await createPeople(others.map((person) => ({ ...person, email: uniqueEmail() })));
    await enrol(communityId, [omar, vera, viktor, wen]);
    return Object.assign(world, { crew, omar, vera, viktor, wen });
}
