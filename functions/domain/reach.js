import { peopleIn } from './audience.js';
import { ITEM_TYPES } from './items.js';
import { seatsOf } from './seats.js';

export const RECEIPTS_PER_CALL = 50;

const WORD_SIZE = 32;
const MASKS = Array.from({ length: WORD_SIZE }, (_, bit) => 2 ** bit);

/** Authors choose the ids of their posts, so an id alone could name another kind of item. */
export const reachIdOf = ({ itemType, itemId }) => `${itemType}_${itemId}`;

/** An item's `seen` holds one bit for each member number, which keeps 5,000 people within 157 integers. */
export const bitOf = ({ number }) => ({ word: Math.floor(number / WORD_SIZE), mask: MASKS[number % WORD_SIZE] });

/**
 * Today's audience of an item, and its parts `seen` and `unseen`. `record` is its reach document, or null. Whoever has
 * answered an event has been reached, even without opening its page; `replies` holds their states by member number.
 */
export function reachOf({ itemType, item, record, directory }) {
    const audience = peopleIn(ITEM_TYPES[itemType].audienceOf(item), directory);
    const replies = new Map(itemType === 'event' ? seatsOf(item).map(({ number, state }) => [number, state]) : []);
    const reach = { audience, replies, seen: [], unseen: [] };
    for (const person of audience) {
        const { word, mask } = bitOf(person);
        const hasSeen = record?.seen?.[word] & mask || replies.has(person.number);
        (hasSeen ? reach.seen : reach.unseen).push(person);
    }
    return reach;
}

export const peopleToNudge = ({ unseen }, sender) => unseen.filter((person) => person.id !== sender.id);
