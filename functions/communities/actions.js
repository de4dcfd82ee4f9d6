import * as v from 'valibot';
import { accountAction, memberAction } from '../core/action.js';
import { collectionOf, communityRef, db, read, readAll } from '../core/store.js';
import { communitySchema } from '../domain/communities.js';
import { DEFAULT_PERMISSIONS, PERMISSIONS, ROLES } from '../domain/permissions.js';
import { asDate } from '../domain/time.js';
import { joinCodeRef, newJoinCode } from '../invites/codes.js';
import { admit } from '../members/admission.js';

const INVITES_PER_TRANSACTION = 500;

export const createCommunity = accountAction(
    { input: communitySchema, creates: true },
    async ({ user, input, now, newId: communityId }) => {
        await db.runTransaction(async (transaction) => {
            if (await read(communityRef(communityId), transaction)) return;
            await admit(transaction, { communityId, user, role: 'admin', now });
            transaction.create(joinCodeRef(communityId), newJoinCode(communityId));
            transaction.create(communityRef(communityId), {
                ...input,
                permissions: DEFAULT_PERMISSIONS,
                createdBy: user.id,
                createdAt: asDate(now),
            });
        });
        return { communityId };
    },
);

/** An open invite repeats the community's name, since its reader cannot see the community yet. */
async function renameInvites(communityId) {
    const invites = collectionOf(communityId, 'invites');
    const renamed = await db.runTransaction(async (transaction) => {
        const { name } = await read(communityRef(communityId), transaction);
        const outdated = invites.where('acceptedAt', '==', null).where('communityName', '!=', name);
        const found = await readAll(outdated.limit(INVITES_PER_TRANSACTION), transaction);
        for (const invite of found) transaction.update(invites.doc(invite.id), { communityName: name });
        return found.length;
    });
    if (renamed === INVITES_PER_TRANSACTION) await renameInvites(communityId);
}

export const editCommunity = memberAction({ input: communitySchema, role: 'admin' }, async ({ community, input }) => {
    await communityRef(community.id).update(input);
    await renameInvites(community.id);
});

export const replaceJoinCode = memberAction({ role: 'admin' }, async ({ community }) => {
    await joinCodeRef(community.id).set(newJoinCode(community.id));
});

export const setPermission = memberAction(
    {
        input: v.object({ permission: v.picklist(Object.keys(PERMISSIONS)), minRole: v.picklist(ROLES) }),
        role: 'admin',
    },
    async ({ community, input }) => {
        await communityRef(community.id).update({ [`permissions.${input.permission}`]: input.minRole });
    },
);
