/**
 * Turns `work(key, items)` into a function of one key and one item. A key has one round of work at a time in this
 * process, and the items that arrive meanwhile share the next, so a burst costs a few rounds.
 */
export function inRounds(work) {
    const latest = new Map();

    function openRound(key) {
        const round = { items: new Set(), isOpen: true };
        round.done = Promise.allSettled([latest.get(key)?.done])
            .then(() => {
                round.isOpen = false;
                return work(key, [...round.items]);
            })
            .finally(() => latest.get(key) === round && latest.delete(key));
        latest.set(key, round);
        return round;
    }

    return (key, item) => {
        const round = latest.get(key)?.isOpen ? latest.get(key) : openRound(key);
        round.items.add(item);
        return round.done;
    };
}
