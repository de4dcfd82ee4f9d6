import { followMessage } from '../../functions/chat/followMessage.js';
import { messagesOf } from '../../functions/chat/refs.js';
import { read, writeInBatches } from '../../functions/core/store.js';
import { directThreadId } from '../../functions/domain/chat.js';
import { MINUTE } from '../../functions/domain/time.js';

let sequence = 0;

export const between = (one, other) => directThreadId(one.id, other.id);

export const messageBy = ({ id }, body, createdAt = new Date()) => ({
    authorId: id,
    body,
    photos: [],
    sequence: sequence++,
    createdAt,
});

/** "Line 1" to "Line <count>", a minute apart and ending a minute ago, by each of `people` in turn. */
export const history = (count, people) =>
    Array.from({ length: count }, (_, index) =>
        messageBy(people[index % people.length], `Line ${index + 1}`, new Date(Date.now() - (count - index) * MINUTE)),
    );

/** A thread of a world, written to as its members' apps would. */
export function threadIn(world, threadId) {
    const messages = messagesOf(world.id, threadId);
    return {
        id: threadId,
        href: world.href(`chat/${threadId}`),
        summary: () => world.read(`threads/${threadId}`),
        pathOf: (message) => `threads/${threadId}/messages/${message.id}`,
        remove: (message) => messages.doc(message.id).delete(),
        /** Stands in for the trigger, where none fires. */
        deliver: (change) => followMessage({ communityId: world.id, threadId, before: null, after: null, ...change }),

        async say(person, body, fields) {
            return read(await messages.add({ ...messageBy(person, body), ...fields }));
        },

        fill: (lines) => writeInBatches(lines, (batch, line) => batch.set(messages.doc(), line)),

        async bodies() {
            const { docs } = await messages.orderBy('createdAt').get();
            return docs.map((message) => message.get('body'));
        },
    };
}

const menuButtonOf = (visitor, text) => visitor.button(`Message options: ${text}`);

export async function send(visitor, text) {
    await visitor.field('Message').fill(text);
    await visitor.press('Send');
    await menuButtonOf(visitor, text).waitFor();
}

export const openMenuOf = (visitor, text) => menuButtonOf(visitor, text).click();
