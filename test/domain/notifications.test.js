import assert from 'node:assert/strict';
import { test } from 'node:test';
import { badgeOf, inboxRowsOf, isSettledBy } from '../../functions/domain/notifications.js';

const told = (id, kind, path, createdAt) => ({ id, kind, path, createdAt });

const INBOX = [
    told('third', 'messages', 'chat/a_b', 60),
    told('moved', 'eventChanges', 'events/dig', 50),
    told('second', 'messages', 'chat/a_b', 40),
    told('invited', 'invitations', 'events/dig', 30),
    told('first', 'messages', 'chat/a_b', 20),
];

test('opening an event settles its invitation, but not a change that its page does not show', () => {
    assert.deepEqual(
        INBOX.filter((notification) => isSettledBy(notification, 'events/dig')).map(({ id }) => id),
        ['invited'],
    );
});

test('the badge leaves out what was opened, and has a plus while older ones may be unread', () => {
    const badge = (readAt, hasMore) => badgeOf({ data: INBOX, hasMore, marker: { readAt, openedIds: ['invited'] } });
    assert.deepEqual([badge(0, false), badge(0, true), badge(20, true), badge(60, true)], [4, '4+', 3, 0]);
});

test('a conversation takes one row of the inbox, which counts its other new messages', () => {
    const rows = inboxRowsOf(INBOX, { readAt: 20, openedIds: ['invited'] });
    assert.deepEqual(
        rows.map(({ id, isNew, earlier }) => [id, isNew, earlier]),
        [
            ['third', true, 1],
            ['moved', true, 0],
            ['invited', false, 0],
        ],
    );
});
