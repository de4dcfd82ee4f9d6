import { FieldValue } from 'firebase-admin/firestore';
import { read, readEach, userRef } from '../core/store.js';
import { LIMITS } from '../domain/limits.js';
import { Refusal } from '../domain/refusal.js';
import { plural } from '../domain/words.js';
import { inviteIdFor, inviteRef } from '../invites/refs.js';
import { contactRef, guardLastAdmin, headcountRef, memberRef, saveMembers, withGroups } from './membership.js';

/** What a member document repeats of its person's profile. */
export const profileCopy = ({ displayName, photoKey, mutedKinds }) => ({ name: displayName, photoKey, mutedKinds });

export function newMember({ userId, profile, number, role = 'volunteer', groupIds = [], now }) {
    const fields = { number, role, status: 'active', orgUnitId: null, removedBy: null, joinedAt: now };
    return withGroups({ id: userId, ...profileCopy(profile), ...fields }, groupIds, now);
}

/** Makes someone an active member. A returning person keeps their member number. Reads, then writes. */
export async function admit(transaction, { communityId, user, role, groupIds, now }) {
    const [profile, former, headcount] = await readEach(
        [userRef(user.id), memberRef(communityId, user.id), headcountRef(communityId)],
        transaction,
    );
    const { numbered, active } = headcount ?? { numbered: 0, active: 0 };
    if (!profile) throw new Refusal('Tell us your name first.');
    if (active >= LIMITS.members) throw new Refusal(`This community is full: it has ${plural(active, 'member')}.`);

    const number = former?.number ?? numbered;
    saveMembers(transaction, communityId, [newMember({ userId: user.id, profile, number, role, groupIds, now })]);
    transaction.set(contactRef(communityId, user.id), { email: user.email });
    transaction.set(headcountRef(communityId), { numbered: Math.max(numbered, number + 1), active: active + 1 });
}

/** Ends a membership. `removedBy` is null for someone who leaves by choice. Reads, then writes. */
export async function dismiss(transaction, { communityId, member, removedBy }) {
    await guardLastAdmin(transaction, communityId, member);
    const contact = await read(contactRef(communityId, member.id), transaction);
    // Only an invite made after this moment brings them back.
    transaction.delete(inviteRef(communityId, inviteIdFor(contact.email)));
    saveMembers(transaction, communityId, [
        { ...withGroups(member, []), status: 'removed', role: 'volunteer', orgUnitId: null, removedBy },
    ]);
    transaction.delete(contactRef(communityId, member.id));
    transaction.update(headcountRef(communityId), { active: FieldValue.increment(-1) });
}
