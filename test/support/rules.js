import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after } from 'node:test';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import * as firestore from 'firebase/firestore';
import { createPerson, createWorld } from './world.js';

firestore.setLogLevel('silent');

const environment = await initializeTestEnvironment({ firestore: { rules: readFileSync('firestore.rules', 'utf8') } });
after(() => environment.cleanup());

export const MEMBERS = ['volunteer', 'owner', 'organizer', 'admin'];
export const ORGANIZERS = ['organizer', 'admin'];

export const clientOf = ({ id, email }, verified = true) =>
    environment.authenticatedContext(id, { email, email_verified: verified }).firestore();

export const reading = (path) => (db) => firestore.getDoc(firestore.doc(db, path));
export const listing =
    (path, ...filters) =>
    (db) =>
        firestore.getDocs(
            firestore.query(firestore.collection(db, path), ...filters.map((filter) => firestore.where(...filter))),
        );
export const setting = (path, fields) => (db) => firestore.setDoc(firestore.doc(db, path), fields);
export const updating = (path, fields) => (db) => firestore.updateDoc(firestore.doc(db, path), fields);
export const deleting = (path) => (db) => firestore.deleteDoc(firestore.doc(db, path));

export const isAllowed = (request) =>
    request.then(
        () => true,
        (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
    );

/**
 * A world with a client for each kind of visitor. Vera is the `owner` of whatever has one, and in the crew; Wen is the
 * `volunteer`, in no group. The `unverified` visitor has Vera's id.
 */
export async function createRulesWorld(settings) {
    const [world, elsewhere, stranger] = await Promise.all([
        createWorld(settings),
        createWorld(),
        createPerson('Sam Stranger'),
    ]);
    const removed = await world.addMember('Rita Removed', { role: 'organizer', groupIds: [world.crew] });
    await world.as(world.ada, 'removeMember', { userId: removed.id });

    const { vera, wen, omar, ada } = world;
    const people = {
        stranger,
        otherAdmin: elsewhere.ada,
        removed,
        volunteer: wen,
        owner: vera,
        organizer: omar,
        admin: ada,
    };
    const visitors = [
        ['signedOut', environment.unauthenticatedContext().firestore(), vera],
        ['unverified', clientOf(vera, false), vera],
        ...Object.entries(people).map(([kind, person]) => [kind, clientOf(person), person]),
    ];

    /** The kinds of visitor for whom `request(db, person)` succeeds. */
    async function whoCan(request) {
        const outcomes = await Promise.all(visitors.map(([, db, person]) => isAllowed(request(db, person))));
        return visitors.filter((_, index) => outcomes[index]).map(([kind]) => kind);
    }

    const can = (kind, request) => isAllowed(request(...visitors.find(([name]) => name === kind).slice(1)));

    /** Nobody can change or delete this existing document, or create one beside it. */
    async function assertServerOnly(path, fields = { count: 1 }) {
        for (const request of [updating(path, fields), setting(`${path}2`, fields), deleting(path)]) {
            assert.deepEqual(await whoCan(request), []);
        }
    }

    return { ...world, removed, whoCan, can, assertServerOnly };
}
