import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    canStartChat,
    directMessageObjection,
    directThreadId,
    isInThread,
    partnerIn,
    previewOf,
} from '../../functions/domain/chat.js';
import { thingAt } from '../../functions/domain/reports.js';
import { DAY, MINUTE } from '../../functions/domain/time.js';
import { timelineOf } from '../../functions/domain/timeline.js';
import { stampOf, unreadIn } from '../../functions/domain/unread.js';

const person = (id, role = 'volunteer', status = 'active') => ({ id, role, status });
const vera = { ...person('vera'), groupIds: ['crew'], joinedAt: 10, groupAddedAt: { crew: 30 } };
const said = (id, authorId, createdAt, more) => ({ id, authorId, createdAt, sequence: 0, ...more });
const timeline = (messages, options) =>
    timelineOf(messages, { hasMore: false, isNew: () => false, dayOf: (at) => Math.floor(at / DAY), ...options });
const idsWith = (rows, field) => rows.filter((row) => row[field]).map(({ id }) => id);

test('a direct thread has one id, and two people in it', () => {
    assert.equal(directThreadId('wen', 'vera'), directThreadId('vera', 'wen'));
    assert.equal(partnerIn('vera_wen', 'vera'), 'wen');
    const threadIds = [
        'all',
        'crew',
        'vera_wen',
        'drivers',
        'ada_wen',
        'wen_vera',
        'vera',
        'vera_vera',
        'ada_vera_wen',
    ];
    assert.deepEqual(
        threadIds.filter((id) => isInThread(vera, id)),
        ['all', 'crew', 'vera_wen'],
    );
});

test('where volunteers may not start a chat, they can still write to an organizer, and answer', () => {
    const community = { permissions: { startDirectChat: 'organizer' } };
    assert.match(directMessageObjection(community, vera, person('wen')), /Only organizers and admins/);
    assert.equal(directMessageObjection(community, vera, person('wen'), true), null);
    assert.equal(canStartChat(community, vera, person('omar', 'organizer')), true);
    assert.equal(canStartChat(community, person('omar', 'organizer'), person('omar', 'organizer')), false);
    assert.match(directMessageObjection(community, vera, person('rita', 'volunteer', 'removed'), true), /no longer/);
});

test('unread is what others wrote after my marker and after I joined', () => {
    const recent = [said('a', 'wen', 5), said('b', 'wen', 20), said('c', 'vera', 40), said('d', 'wen', 50)].map(
        stampOf,
    );
    assert.equal(unreadIn({ id: 'all', recent }, vera, null), 2);
    assert.equal(unreadIn({ id: 'crew', recent }, vera, { readAt: 1 }), 1);
    assert.equal(unreadIn({ id: 'all', recent }, vera, { readAt: 50 }), 0);
});

test('a preview is one line, or counts the photos', () => {
    assert.equal(previewOf({ body: 'Two\nlines', photos: [{}] }), 'Two lines');
    assert.equal(previewOf({ body: '', photos: [{}, {}] }), '2 photos');
});

test('a run ends with its author, a pause, midnight or the first new message', () => {
    const messages = [
        said('a', 'wen', 0),
        said('b', 'wen', MINUTE),
        said('c', 'ada', 2 * MINUTE),
        said('d', 'ada', DAY - 1),
        said('e', 'ada', DAY),
        said('f', 'ada', DAY + 1),
        said('g', 'ada', DAY + 2),
    ];
    const rows = timeline(messages, { isNew: ({ createdAt }) => createdAt > DAY });
    assert.deepEqual(idsWith(rows, 'opensRun'), ['a', 'c', 'd', 'e', 'f']);
    assert.deepEqual(idsWith(rows, 'closesRun'), ['b', 'c', 'd', 'e', 'g']);
    assert.deepEqual(idsWith(rows, 'opensDay'), ['a', 'e']);
    assert.deepEqual(
        rows.map((row) => row.newCount),
        [0, 0, 0, 0, 0, 2, 0],
    );
});

test('unsent messages stay last and in order, whatever the device’s clock says', () => {
    const messages = [
        said('third', 'vera', 1, { sending: true, sequence: 3 }),
        said('second', 'vera', 2, { sending: true, sequence: 2 }),
        said('first', 'vera', 900, { sequence: 1 }),
    ];
    assert.deepEqual(idsWith(timeline(messages), 'id'), ['first', 'second', 'third']);
});

test('loading older messages changes no row that is already shown', () => {
    const messages = ['a', 'b', 'c', 'd'].map((id, index) => said(id, 'wen', index));
    assert.deepEqual(timeline(messages.slice(1), { hasMore: true }), timeline(messages).slice(2));
});

test('only posts, comments, messages and album photos can be reported', () => {
    const paths = ['posts/a', 'tasks/a/comments/b', 'threads/a_b/messages/c', 'albums/a/photos/b'];
    assert.deepEqual(paths.map(thingAt), ['post', 'comment', 'message', 'photo']);
    for (const path of ['contacts/a', 'posts/a/votes/b', 'threads/a', '/posts/a'])
        assert.equal(thingAt(path), undefined);
});
