import { chunk, groupBy, uniq } from 'es-toolkit';
import * as v from 'valibot';
import { memberAction } from '../core/action.js';
import { collectionOf, read, readAll, readEach, writeInBatches } from '../core/store.js';
import { id, ids } from '../domain/fields.js';
import { INVITE_LIFETIME, inviteesSchema, isExpired } from '../domain/invites.js';
import { LIMITS } from '../domain/limits.js';
import { isOrganizer, manages } from '../domain/permissions.js';
import { notAllowed } from '../domain/refusal.js';
import { asDate } from '../domain/time.js';
import { newCode } from './codes.js';
import { inviteIdFor, inviteRef } from './refs.js';

const VALUES_PER_QUERY = 30;

async function addressesOfMembers(communityId, emails) {
    const contacts = collectionOf(communityId, 'contacts');
    const queries = chunk(emails, VALUES_PER_QUERY).map((part) => contacts.where('email', 'in', part));
    // Past a few queries, reading every address once is quicker.
    const found = await Promise.all((queries.length > 5 ? [contacts] : queries).map((query) => readAll(query)));
    return new Set(found.flat().map((contact) => contact.email));
}

/** Inviting again renews an open invite: its code still works, and its groups are added to. */
function inviteFor(mentions, earlier, { community, member, now }) {
    const open = earlier && !earlier.acceptedAt && !isExpired(earlier, now) ? earlier : null;
    const all = open ? [...mentions, open] : mentions;
    return {
        email: mentions[0].email,
        name: all.find((mention) => mention.name)?.name ?? '',
        groupIds: uniq(all.flatMap((mention) => mention.groupIds)).slice(0, LIMITS.groupsPerMember),
        code: open?.code ?? newCode(),
        communityId: community.id,
        communityName: community.name,
        createdBy: open?.createdBy ?? member.id,
        expiresAt: asDate(now + INVITE_LIFETIME),
        acceptedAt: null,
        mailedAt: null,
    };
}

/** Makes the invites. The caller's app has Firebase mail them, and reports back with `noteInvitesMailed`. */
export const invitePeople = memberAction(
    { input: v.object({ people: inviteesSchema }), permission: 'invitePeople' },
    async (call) => {
        const { community, member, input } = call;
        const intoOtherGroups = input.people.some(({ groupIds }) =>
            groupIds.some((groupId) => !member.groupIds.includes(groupId)),
        );
        if (intoOtherGroups && !isOrganizer(member))
            throw notAllowed('You can invite people only into your own groups.');

        const mentionsOf = groupBy(input.people, (person) => person.email);
        // Telling a volunteer which addresses are members' would show them what only organizers may see.
        const members = isOrganizer(member)
            ? await addressesOfMembers(community.id, Object.keys(mentionsOf))
            : new Set();
        const emails = Object.keys(mentionsOf).filter((email) => !members.has(email));
        const refOf = (email) => inviteRef(community.id, inviteIdFor(email));
        const earlier = await readEach(emails.map(refOf));
        const invites = emails.map((email, index) => inviteFor(mentionsOf[email], earlier[index], call));
        await writeInBatches(invites, (batch, invite) => batch.set(refOf(invite.email), invite));
        return {
            invites: invites.map(({ email, code }) => ({ id: inviteIdFor(email), email, code })),
            alreadyMembers: Object.keys(mentionsOf).filter((email) => members.has(email)),
        };
    },
);

export const noteInvitesMailed = memberAction(
    { input: v.object({ inviteIds: ids(LIMITS.importRows, 'invites') }), permission: 'invitePeople' },
    async ({ community, member, input, now }) => {
        const invites = await readEach(input.inviteIds.map((inviteId) => inviteRef(community.id, inviteId)));
        await writeInBatches(
            invites.filter((invite) => invite && manages(member, invite)),
            (batch, invite) => batch.update(inviteRef(community.id, invite.id), { mailedAt: asDate(now) }),
        );
    },
);

export const revokeInvite = memberAction(
    { input: v.object({ inviteId: id }) },
    async ({ community, member, input }) => {
        const ref = inviteRef(community.id, input.inviteId);
        const invite = await read(ref);
        if (!manages(member, invite ?? {})) throw notAllowed('Only organizers and its sender can revoke an invite.');
        await ref.delete();
    },
);
