/** Settles as `work` does, or rejects once `patience` milliseconds have passed. */
export function within(patience, work) {
    let timer;
    const tooSlow = new Promise((_, reject) => (timer = setTimeout(() => reject(new Error('Too slow')), patience)));
    return Promise.race([work, tooSlow]).finally(() => clearTimeout(timer));
}

/** Runs `work` while no other tab runs work of this name. A phone has no other tabs, and no locks. */
export const inOneTab = (name, work) => (globalThis.navigator?.locks ? navigator.locks.request(name, work) : work());
