import assert from 'node:assert/strict';
import { test } from 'node:test';
import { collectionGroup, getDocs, query, serverTimestamp, where } from 'firebase/firestore';
import { db } from '../../functions/core/store.js';
import { NOTIFICATION_KINDS } from '../../functions/domain/notifications.js';
import {
    clientOf,
    createRulesWorld,
    deleting,
    isAllowed,
    listing,
    MEMBERS,
    ORGANIZERS,
    reading,
    setting,
    updating,
} from '../support/rules.js';
import { uniqueEmail } from '../support/world.js';

const { whoCan, can, assertServerOnly, path, vera, ...world } = await createRulesWorld();
const profile = `users/${vera.id}`;
const everywhere =
    (name, ...filter) =>
    (client) =>
        getDocs(query(collectionGroup(client, name), where(...filter)));

for (const below of ['', 'directory/0', `groups/${world.crew}`]) {
    test(`members read ${below.split('/')[0] || 'the community'}, and only the server writes it`, async () => {
        assert.deepEqual(await whoCan(reading(path(below))), MEMBERS);
        await assertServerOnly(path(below), { plan: 'pro' });
    });
}

test('a membership is read by its member alone, also after removal, and nobody writes a role', async () => {
    assert.deepEqual(await whoCan(reading(path(`members/${vera.id}`))), ['owner']);
    assert.deepEqual(await whoCan(everywhere('members', 'userId', '==', vera.id)), ['owner']);
    assert.deepEqual(await whoCan(listing(path('members'))), []);
    assert.equal(await can('removed', reading(path(`members/${world.removed.id}`))), true);
    await assertServerOnly(path(`members/${vera.id}`), { role: 'admin' });
    const makingMyselfAdmin = (client, { id }) =>
        setting(path(`members/${id}`), { role: 'admin', status: 'active' })(client);
    assert.deepEqual(await whoCan(makingMyselfAdmin), []);
});

test('an address is read by its owner and organizers', async () => {
    assert.deepEqual(await whoCan(reading(path(`contacts/${vera.id}`))), ['owner', ...ORGANIZERS]);
    assert.deepEqual(await whoCan(listing(path('contacts'))), ORGANIZERS);
    await assertServerOnly(path(`contacts/${vera.id}`));
});

test('the community code is read by organizers who may invite', async () => {
    assert.deepEqual(await whoCan(reading(path('joinCodes/current'))), ORGANIZERS);
    await world.permit('invitePeople', 'admin');
    assert.deepEqual(await whoCan(reading(path('joinCodes/current'))), ['admin']);
    await assertServerOnly(path('joinCodes/current'));
});

test('an invite is read by organizers and by its verified address', async () => {
    const email = uniqueEmail();
    const { invites } = await world.as(world.ada, 'invitePeople', { people: [{ email }] });
    const mine = everywhere('invites', 'email', '==', email);
    assert.deepEqual(await whoCan(listing(path('invites'))), ORGANIZERS);
    assert.deepEqual(await whoCan(listing(path('invites'), ['createdBy', '==', vera.id], ['acceptedAt', '==', null])), [
        'owner',
        ...ORGANIZERS,
    ]);
    assert.deepEqual(await whoCan(listing(path('invites'), ['createdBy', '==', vera.id])), ORGANIZERS);
    assert.deepEqual(await whoCan(mine), []);
    assert.equal(await isAllowed(mine(clientOf({ id: 'pat', email: email.toUpperCase() }))), true);
    assert.equal(await isAllowed(mine(clientOf({ id: 'pat', email }, false))), false);
    await assertServerOnly(path(`invites/${invites[0].id}`));
});

test('the server’s own bookkeeping is closed to everyone', async () => {
    for (const closed of [path('counters/members'), `wrongCodes/${vera.id}`, 'announcements/one']) {
        await db.doc(closed).set({}, { merge: true });
        assert.deepEqual(await whoCan(reading(closed)), []);
        await assertServerOnly(closed);
    }
});

test('a profile is its owner’s, within its fields', async () => {
    assert.deepEqual(await whoCan(reading(profile)), ['owner']);
    assert.deepEqual(
        await whoCan(updating(profile, { displayName: 'Vera N', mutedKinds: Object.keys(NOTIFICATION_KINDS) })),
        ['owner'],
    );
    assert.deepEqual(await whoCan(deleting(profile)), []);
    const wrongs = [
        { role: 'admin' },
        { plan: 'pro' },
        { email: 'x@example.org' },
        { displayName: ' ' },
        { displayName: 'x'.repeat(81) },
        { mutedKinds: ['other'] },
        { photoKey: 1 },
    ];
    for (const wrong of wrongs)
        assert.equal(await can('owner', updating(profile, wrong)), false, JSON.stringify(wrong));
});

test('a new profile carries its account’s address and the server’s time', async () => {
    const person = { id: `new${Date.now()}`, email: uniqueEmail() };
    const fields = {
        displayName: 'Pat',
        email: person.email,
        photoKey: null,
        mutedKinds: [],
        blockedIds: [],
        createdAt: serverTimestamp(),
    };
    const creates = (changes) => isAllowed(setting(`users/${person.id}`, { ...fields, ...changes })(clientOf(person)));
    assert.equal(await creates({ email: vera.email }), false);
    assert.equal(await creates({ createdAt: new Date(0) }), false);
    assert.equal(await creates({ plan: 'pro' }), false);
    assert.equal(await creates(), true);
});

test('an outbox marker is written once, by its owner', async () => {
    const marking = setting(`${profile}/ops/one`, { expiresAt: new Date() });
    assert.equal(await can('owner', setting(`${profile}/ops/one`, { expiresAt: new Date(), plan: 'pro' })), false);
    assert.deepEqual(await whoCan(marking), ['owner']);
    assert.deepEqual(await whoCan(marking), []);
    assert.deepEqual(await whoCan(deleting(`${profile}/ops/one`)), []);
    assert.deepEqual(await whoCan(reading(`${profile}/ops/one`)), ['owner']);
});

const OWNED = {
    'a device token': [`${profile}/deviceTokens/a`, { userId: vera.id, platform: 'ios', token: 't', endpointId: 'a' }],
    'a read marker': [path(`members/${vera.id}/markers/inbox`), { readAt: new Date(), muted: true }],
};

for (const [thing, [owned, fields]] of Object.entries(OWNED)) {
    test(`${thing} is its owner’s, within its fields`, async () => {
        assert.deepEqual(await whoCan(setting(owned, fields)), ['owner']);
        assert.deepEqual(await whoCan(reading(owned)), ['owner']);
        assert.deepEqual(await whoCan(setting(owned, { ...fields, role: 'admin' })), []);
    });
}

test('a notification is read by its person, and only the server writes it', async () => {
    await db.doc(`${profile}/notifications/one`).set({ title: 'Hello' });
    assert.deepEqual(await whoCan(listing(`${profile}/notifications`)), ['owner']);
    await assertServerOnly(`${profile}/notifications/one`);
});
