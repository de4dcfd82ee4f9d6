import { listen } from './listen';
import { concerns, layOver } from './overlay';
import { openSavedCopies } from './savedCopies';
import { idOf, isDocument, parentOf } from './source';

// A listener outlives its screen briefly, so that going back reads nothing again.
const LINGER = 30_000;
const LINGER_UNKEPT = 2_000;

/** `data` is undefined until there is some. `problem` is 'offline', 'denied' or 'failed'. */
export const WAITING = { data: undefined, problem: null, confirmed: false };

const feeds = new Map();
let copies = null;

/** A document as one of the open lists has it from the server. */
const findListed = (path) =>
    [...feeds.values()]
        .flatMap(({ source, state }) => (source.path === parentOf(path) && state.confirmed && state.data) || [])
        .find(({ id }) => id === idOf(path));

/** A denied listener is over, so only a list can tell that its document has been shared with me since. */
function reopenListed() {
    for (const feed of feeds.values()) {
        if (feed.state.problem === 'denied' && isDocument(feed.source) && findListed(feed.source.path)) feed.retry();
    }
}

/** The shared, live state of one source: what the device has of it first, then whatever the server says. */
class Feed {
    #watchers = new Set();
    #stopListening = null;
    #idleTimer = null;

    constructor(key, source) {
        this.key = key;
        this.source = source;
        this.copyKey = source.keepAs ?? key;
        this.state = { ...WAITING, data: isDocument(source) ? findListed(source.path) : undefined };
        this.#closeWhenIdle();
    }

    watch(watcher) {
        clearTimeout(this.#idleTimer);
        this.#watchers.add(watcher);
        if (!this.#stopListening) this.#open();
        return () => {
            this.#watchers.delete(watcher);
            if (this.#watchers.size === 0) this.#closeWhenIdle();
        };
    }

    /** Data to show until the server answers. */
    prime(data) {
        if (!this.state.confirmed) this.#publish({ ...WAITING, data });
    }

    retry() {
        if (!this.state.problem) return;
        this.#stopListening?.();
        this.#open();
    }

    close() {
        clearTimeout(this.#idleTimer);
        this.#stopListening?.();
        this.#stopListening = null;
        if (feeds.get(this.key) === this) feeds.delete(this.key);
    }

    #closeWhenIdle() {
        this.#idleTimer = setTimeout(() => this.close(), this.source.keep === false ? LINGER_UNKEPT : LINGER);
    }

    async #open() {
        if (this.state.problem) this.#publish(WAITING);
        this.#stopListening = listen(
            this.source,
            (result) => this.#receive(result),
            (error) => this.#fail(error),
        );
        const saved = this.state.data === undefined && (await copies?.load(this.copyKey));
        if (saved) this.prime(saved.data);
    }

    async #makeDoOffline() {
        const saved = isDocument(this.source) && (await copies?.findDocument(this.source.path));
        if (saved) this.prime(saved);
        else if (this.state.data === undefined && !this.state.problem)
            this.#publish({ ...WAITING, problem: 'offline' });
    }

    #receive({ data, isFull, fromCache, hasPendingWrites }) {
        if (fromCache && !this.state.confirmed) {
            // Firestore's cache starts empty and holds only scraps until the server has answered once.
            if (data === null || data.length === 0) this.#makeDoOffline();
            else if (this.state.data === undefined) this.prime(data);
            return;
        }
        this.#publish({ data, isFull, problem: null, confirmed: true });
        if (!fromCache && !isDocument(this.source)) reopenListed();
        if (!hasPendingWrites && this.source.keep !== false) copies?.save(this.copyKey, data, this.source);
    }

    #fail({ code }) {
        this.#stopListening = null;
        if (code !== 'permission-denied') return this.#publish({ ...this.state, problem: 'failed' });
        copies?.forget((key) => key.endsWith(this.copyKey));
        this.#publish({ data: undefined, problem: 'denied', confirmed: true });
    }

    #publish(state) {
        this.state = state;
        for (const watcher of this.#watchers) watcher();
    }
}

export function feedFor(source) {
    const key = JSON.stringify(source);
    if (!feeds.has(key)) feeds.set(key, new Feed(key, source));
    return feeds.get(key);
}

/** A write can land, and leave the outbox, before a feed has heard from the server. Such a feed takes it in. */
export function keepLanded(entry) {
    for (const feed of feeds.values()) {
        const { data, confirmed } = feed.state;
        if (!confirmed && data !== undefined && concerns(feed.source, entry))
            feed.prime(layOver(feed.source, data, [entry]));
    }
}

/** Drops everything that was read for one person, and opens the next one's saved copies. */
export async function switchFeedsTo(userId) {
    for (const feed of feeds.values()) feed.close();
    const previous = copies;
    copies = userId && openSavedCopies(userId);
    await previous?.forget();
}

export const forgetCopies = (matches) => copies?.forget(matches);
