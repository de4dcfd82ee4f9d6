import * as v from 'valibot';
import { check, email, ids, text } from './fields.js';
import { LIMITS } from './limits.js';
import { DAY } from './time.js';
import { countPeople } from './words.js';

export const INVITE_LIFETIME = 14 * DAY;
export const CODE_LENGTH = 8;

/** Without the characters that are misread as each other: 0 O, 1 I L, 2 Z, 5 S, 8 B, U V. */
export const CODE_ALPHABET = 'ACDEFGHJKMNPQRTWXY34679';

export const formatCode = (code) => `${code.slice(0, 4)}-${code.slice(4)}`;

export const joinSchema = v.object({
    code: v.pipe(
        v.string(),
        v.transform((typed) => typed.toUpperCase().replace(/[\s\u2010-\u2015-]/g, '')),
        v.length(CODE_LENGTH, `A code has ${CODE_LENGTH} letters and digits.`),
    ),
});

export const isExpired = (invite, now) => invite.expiresAt <= now;

export function inviteObjection(invite, address, now) {
    if (invite.email !== address) return 'This invite is for another e-mail address. Sign in with that address.';
    if (invite.acceptedAt) return 'This invite has been used; ask an organizer for a new one.';
    return isExpired(invite, now) ? 'Invite expired; ask an organizer' : null;
}

export function communityCodeObjection(community, formerMembership) {
    if (community.privacy !== 'codeJoin') return 'This community is invite only; ask an organizer to invite you.';
    return formerMembership?.removedBy ? 'You need a new invite to return; ask an organizer.' : null;
}

const inviteeSchema = v.object({
    email,
    name: v.optional(text(LIMITS.personName), ''),
    groupIds: v.optional(ids(LIMITS.groupsPerMember, 'groups'), []),
});

export const inviteesSchema = v.pipe(
    v.array(v.unknown()),
    v.nonEmpty('Enter at least one e-mail address.'),
    v.maxLength(LIMITS.importRows, `Invite at most ${countPeople(LIMITS.importRows)} at a time.`),
    v.array(inviteeSchema),
);

const ADDRESS = /[^\s<>(),;:"]+@[^\s<>(),;:"]+/g;

/**
 * The people in typed or pasted text: addresses apart by commas, semicolons, spaces or lines, each perhaps as
 * `Name <address>`. `unread` lists the parts that hold no good address.
 */
export function readAddresses(typed) {
    const people = [];
    const unread = [];
    for (const part of typed.match(/(?:"[^"\n]*"|[^,;\n])+/g) ?? []) {
        const addresses = (part.match(ADDRESS) ?? []).map((address) => check(email, address).output);
        const rest = part
            .replace(ADDRESS, '')
            .replace(/mailto:|[<>()"]/gi, '')
            .trim();
        if (addresses.includes(undefined) || (rest && addresses.length !== 1)) unread.push(part.trim());
        else people.push(...addresses.map((address) => ({ email: address, name: rest })));
    }
    return { people, unread };
}
