import { accountAction } from '../core/action.js';
import { communityRef, db, readEach } from '../core/store.js';
import { communityCodeObjection, inviteObjection, joinSchema } from '../domain/invites.js';
import { invalid, notFound } from '../domain/refusal.js';
import { asDate } from '../domain/time.js';
import { existingGroupIds } from '../groups/existing.js';
import { admit } from '../members/admission.js';
import { memberRef } from '../members/membership.js';
import { lookUpCode } from './codes.js';
import { inviteIdFor, inviteRef } from './refs.js';

export const joinCommunity = accountAction({ input: joinSchema }, async ({ user, input, now }) => {
    const { communityId, inviteId } = await lookUpCode(user.id, input.code, now);
    // Someone who was invited but uses the community's code still gets their groups, and their invite is closed.
    const ref = inviteRef(communityId, inviteId ?? inviteIdFor(user.email));
    await db.runTransaction(async (transaction) => {
        const [community, member, invite] = await readEach(
            [communityRef(communityId), memberRef(communityId, user.id), ref],
            transaction,
        );
        if (member?.status === 'active') return;
        if (!community || (inviteId && !invite)) throw notFound('invite');

        const isUsable = invite && !inviteObjection(invite, user.email, now);
        const objection = inviteId
            ? inviteObjection(invite, user.email, now)
            : communityCodeObjection(community, member);
        if (objection && !isUsable) throw invalid('code', objection);

        const groupIds = await existingGroupIds(communityId, isUsable ? invite.groupIds : [], transaction);
        await admit(transaction, { communityId, user, groupIds, now });
        if (invite) transaction.update(ref, { acceptedAt: asDate(now) });
    });
    return { communityId };
});
