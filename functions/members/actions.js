import * as v from 'valibot';
import { memberAction, requireActive } from '../core/action.js';
import { db, readEach } from '../core/store.js';
import { id } from '../domain/fields.js';
import { removalObjection, roleChangeObjection } from '../domain/members.js';
import { ROLE_NAMES, ROLES } from '../domain/permissions.js';
import { Refusal, refuseIf } from '../domain/refusal.js';
import { announce } from '../notifications/announce.js';
import { dismiss } from './admission.js';
import { guardLastAdmin, memberRef, saveMembers } from './membership.js';

/** Reads the actor again inside the transaction: two admins may be acting on each other at this moment. */
const actOnMember = ({ community, member, input }, change) =>
    db.runTransaction(async (transaction) => {
        const refs = [member.id, input.userId].map((userId) => memberRef(community.id, userId));
        const [actor, target] = await readEach(refs, transaction);
        if (target?.status !== 'active') throw new Refusal('This person is no longer a member.');
        return change(transaction, requireActive(actor), target);
    });

export const changeRole = memberAction({ input: v.object({ userId: id, role: v.picklist(ROLES) }) }, (call) =>
    actOnMember(call, async (transaction, actor, target) => {
        const { community, input, now } = call;
        refuseIf(roleChangeObjection(actor, target, input.role));
        if (target.role === input.role) return;
        await guardLastAdmin(transaction, community.id, target);
        saveMembers(transaction, community.id, [{ ...target, role: input.role }]);
        announce(transaction, [target.id], {
            communityId: community.id,
            kind: 'community',
            cause: ['role', target.id, now],
            actorId: actor.id,
            title: `Your role is now ${ROLE_NAMES[input.role]}`,
            body: `${actor.name} changed it in ${community.name}.`,
            path: `roster/${target.id}`,
        });
    }),
);

export const removeMember = memberAction({ input: v.object({ userId: id }) }, (call) =>
    actOnMember(call, (transaction, actor, target) => {
        refuseIf(removalObjection(actor, target));
        const removedBy = actor.id === target.id ? null : actor.id;
        return dismiss(transaction, { communityId: call.community.id, member: target, removedBy });
    }),
);
