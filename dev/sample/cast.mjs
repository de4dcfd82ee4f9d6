import { randomUUID } from 'node:crypto';
import { chunk } from 'es-toolkit';
import { getAuth } from 'firebase-admin/auth';
import * as actions from '../../functions/actions.js';
import { db, idFrom, read, userRef, writeInBatches } from '../../functions/core/store.js';
import { newMember } from '../../functions/members/admission.js';
import { contactRef, headcountRef, saveMembers } from '../../functions/members/membership.js';

const ACTIONS = { ...actions };

const profileOf = ({ name, email }) => ({
    displayName: name,
    email,
    photoKey: null,
    mutedKinds: [],
    blockedIds: [],
    createdAt: new Date(),
});

/** Gives each `{ name, email }` an account and a profile, and returns them with their ids. */
export async function createPeople(described) {
    const people = described.map((person) => ({ ...person, id: `u${idFrom(person.email)}`.padEnd(28, '0') }));
    for (const part of chunk(people, 1000)) {
        await getAuth().importUsers(part.map(({ id, email }) => ({ uid: id, email, emailVerified: true })));
    }
    await writeInBatches(people, (batch, person) => batch.set(userRef(person.id), profileOf(person)));
    return people;
}

/** Runs one of the server's actions in this process, as `person` and at the time `now`. */
export const perform = (person, action, input, now = Date.now()) =>
    ACTIONS[action]({
        auth: { uid: person.id, token: { email: person.email, email_verified: true } },
        data: { requestId: randomUUID(), ...input },
        now,
    });

/** Makes many people members at once, each with their `role` and `groupIds`. */
export async function enrol(communityId, people, now = Date.now()) {
    for (const part of chunk(people, 250)) {
        const { numbered, active } = await read(headcountRef(communityId));
        const members = part.map((person, index) =>
            newMember({ ...person, userId: person.id, profile: profileOf(person), number: numbered + index, now }),
        );
        const batch = db.batch();
        saveMembers(batch, communityId, members);
        for (const { id, email } of part) batch.set(contactRef(communityId, id), { email });
        batch.set(headcountRef(communityId), { numbered: numbered + part.length, active: active + part.length });
        await batch.commit();
    }
}
