import * as v from 'valibot';
import { id, parse } from '../domain/fields.js';
import { permissionObjection, roleObjection } from '../domain/permissions.js';
import { notAllowed, Refusal } from '../domain/refusal.js';
import { collectionOf, communityRef, idFrom, readEach } from './store.js';

const withRequestId = v.object({ requestId: id });
const withCommunityId = v.object({ communityId: id });

function verifiedUser(auth) {
    if (!auth?.token.email_verified) throw new Refusal('Sign in to go on.', { code: 'unauthenticated' });
    return { id: auth.uid, email: auth.token.email.toLowerCase() };
}

function checkedInput({ input: schema = v.object({}), creates = false }, user, data) {
    return { input: parse(schema, data), newId: creates && idFrom(user.id, parse(withRequestId, data).requestId) };
}

export function requireActive(member) {
    if (member?.status !== 'active') throw notAllowed('You are not a member of this community.');
    return member;
}

/**
 * Something that a signed-in person asks of the server. The handler gets `{ user, input, now }`. With `creates` it
 * also gets `newId`, derived from the client's request id, so that a double tap or a retry makes one thing.
 */
export function accountAction(options, handler) {
    return async ({ auth, data, now }) => {
        const user = verifiedUser(auth);
        return handler({ user, now, ...checkedInput(options, user, data) });
    };
}

/**
 * An action of an active member, with at least `role` or with `permission` in the community's matrix. The handler
 * also gets `{ community, member }`.
 */
export function memberAction({ role = 'volunteer', permission, ...options }, handler) {
    return async ({ auth, data, now }) => {
        const user = verifiedUser(auth);
        const { communityId } = parse(withCommunityId, data);
        const [community, member] = await readEach([
            communityRef(communityId),
            collectionOf(communityId, 'members').doc(user.id),
        ]);
        requireActive(member);
        const objection = permission ? permissionObjection(community, member, permission) : roleObjection(member, role);
        if (objection) throw notAllowed(objection);
        return handler({ user, now, community, member, ...checkedInput(options, user, data) });
    };
}
