import { accountAction } from '../core/action.js';
import { communityRef, db, read } from '../core/store.js';
import { communitySchema } from '../domain/communities.js';
import { DEFAULT_PERMISSIONS } from '../domain/permissions.js';
import { asDate } from '../domain/time.js';
import { joinCodeRef, newJoinCode } from '../invites/codes.js';
import { admit } from '../members/admission.js';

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
