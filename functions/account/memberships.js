import { deleteTree } from '../core/deleteTree.js';
import { collectionOf, communityRef, db, readAll, readEach } from '../core/store.js';
import { FORMER_MEMBER } from '../domain/directory.js';
import { isAdmin } from '../domain/permissions.js';
import { dismiss, profileCopy } from '../members/admission.js';
import { headcountRef, memberRef, readAdminIds, saveMembers } from '../members/membership.js';
import { erase } from './erase.js';
import { noteFiles } from './leftFiles.js';

const NAMELESS = profileCopy({ displayName: FORMER_MEMBER, photoKey: null, mutedKinds: [] });

/** Where someone is the only admin: communities `toHandOver` to another member, and those `toClose`, which have none. */
export async function readSoleCharges(memberships) {
    const charges = { toHandOver: [], toClose: [] };
    for (const { communityId } of memberships.filter(isAdmin)) {
        const [[community, headcount], admins] = await Promise.all([
            readEach([communityRef(communityId), headcountRef(communityId)]),
            readAdminIds(communityId),
        ]);
        if (!community || admins.length > 1) continue;
        charges[headcount.active > 1 ? 'toHandOver' : 'toClose'].push({ id: communityId, name: community.name });
    }
    return charges;
}

/** Ends a membership and takes the name off it. Resolves to false if the community ends with it. */
export const leaveNameless = ({ communityId, userId }) =>
    db.runTransaction(async (transaction) => {
        const [community, member, headcount] = await readEach(
            [communityRef(communityId), memberRef(communityId, userId), headcountRef(communityId)],
            transaction,
        );
        if (!community || (member.status === 'active' && headcount.active === 1)) {
            // From here on nobody can join it.
            transaction.delete(communityRef(communityId));
            return false;
        }
        const nameless = { ...member, ...NAMELESS };
        if (member.status === 'active') await dismiss(transaction, { communityId, member: nameless, removedBy: null });
        else saveMembers(transaction, communityId, [nameless]);
        return true;
    });

async function collectionsWithFiles(communityId) {
    const inCommunity = (name) => collectionOf(communityId, name);
    const below = async (parents, name) =>
        (await inCommunity(parents).listDocuments()).map((ref) => ref.collection(name));
    return [
        ...['posts', 'approvalRequests'].map(inCommunity),
        ...(await below('threads', 'messages')),
        ...(await below('albums', 'photos')),
    ];
}

export async function eraseCommunity(leaver) {
    const { communityId, userId } = leaver;
    const members = collectionOf(communityId, 'members');
    await noteFiles(leaver, await readAll(members));
    for (const collection of await collectionsWithFiles(communityId)) await erase(leaver, collection);

    // The last member goes last, since a second run finds the community through them.
    const last = members.doc(userId);
    const parts = [...(await communityRef(communityId).listCollections()), ...(await members.listDocuments())];
    const others = parts.filter(({ path }) => path !== members.path && path !== last.path);
    for (const part of [...others, last]) await deleteTree(part);
}
