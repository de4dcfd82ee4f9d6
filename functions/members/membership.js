import { chunk, groupBy, mapValues } from 'es-toolkit';
import { collectionOf, db, readAll, readEach } from '../core/store.js';
import { keysOf, peopleIn } from '../domain/audience.js';
import { openDirectory, pageOf, toEntry } from '../domain/directory.js';
import { lastAdminObjection } from '../domain/members.js';
import { isAdmin } from '../domain/permissions.js';
import { refuseIf } from '../domain/refusal.js';
import { asDate } from '../domain/time.js';

export const MEMBERS_PER_TRANSACTION = 400;

export const memberRef = (communityId, userId) => collectionOf(communityId, 'members').doc(userId);

export const contactRef = (communityId, userId) => collectionOf(communityId, 'contacts').doc(userId);

/** `{ numbered, active }`: how many member numbers have been given out, and how many members there are now. */
export const headcountRef = (communityId) => collectionOf(communityId, 'counters').doc('members');

export const readDirectory = async (communityId) =>
    openDirectory(await readAll(collectionOf(communityId, 'directory')));

export const readAudienceIds = async (communityId, audience) =>
    peopleIn(audience, await readDirectory(communityId)).map((person) => person.id);

export async function readActiveMembers(communityId, userIds, transaction) {
    const refs = userIds.map((userId) => memberRef(communityId, userId));
    return (await readEach(refs, transaction)).filter((member) => member?.status === 'active');
}

/** The one way to write members: their keys and their directory entries change in the same commit. */
export function saveMembers(transaction, communityId, members) {
    for (const member of members) {
        const { id, ...fields } = member;
        transaction.set(memberRef(communityId, id), {
            ...fields,
            userId: id,
            communityId,
            keys: keysOf(member),
            joinedAt: asDate(member.joinedAt),
            groupAddedAt: mapValues(member.groupAddedAt, asDate),
        });
    }
    for (const [page, onPage] of Object.entries(groupBy(members, (member) => pageOf(member.number)))) {
        const people = Object.fromEntries(onPage.map((member) => [member.id, toEntry(member)]));
        transaction.set(collectionOf(communityId, 'directory').doc(page), { people }, { merge: true });
    }
}

/** The member in exactly these groups. Those that they were in already keep their date. */
export const withGroups = (member, groupIds, now) => ({
    ...member,
    groupIds,
    groupAddedAt: Object.fromEntries(groupIds.map((groupId) => [groupId, member.groupAddedAt?.[groupId] ?? now])),
});

/** Saves the members that `change(members, transaction)` returns, for any number of people, some hundreds at a time. */
export async function changeMembers(communityId, userIds, change) {
    for (const part of chunk(userIds, MEMBERS_PER_TRANSACTION)) {
        await db.runTransaction(async (transaction) => {
            const members = await readActiveMembers(communityId, part, transaction);
            saveMembers(transaction, communityId, await change(members, transaction));
        });
    }
}

export async function readAdminIds(communityId, transaction) {
    const admins = await readAll(collectionOf(communityId, 'members').where('role', '==', 'admin'), transaction);
    return admins.map((admin) => admin.id);
}

export async function guardLastAdmin(transaction, communityId, steppingDown) {
    if (isAdmin(steppingDown))
        refuseIf(lastAdminObjection(await readAdminIds(communityId, transaction), steppingDown.id));
}
