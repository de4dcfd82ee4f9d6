import { useState, useSyncExternalStore } from 'react';
import { shallow } from 'zustand/shallow';
import { useOnline } from '../network';
import { feedFor, WAITING } from './feeds';
import { useOutbox } from './outbox';
import { concerns, layOver } from './overlay';

/** One source with the outbox laid over it. `read` returns the same object until either changes. */
function viewOf(source) {
    if (!source) return { watch: () => () => {}, read: () => WAITING };
    const feed = feedFor(source);
    const retry = () => feed.retry();
    let last = null;
    return {
        watch: (watcher) => feed.watch(watcher),
        read() {
            const { state } = feed;
            const entries = useOutbox.getState().entries.filter((entry) => concerns(source, entry));
            if (last?.state === state && shallow(last.entries, entries)) return last.result;
            const hasAnswer = state.data !== undefined || state.problem === 'offline';
            const data = hasAnswer ? layOver(source, state.data, entries) : undefined;
            last = { state, entries, result: { ...state, data, retry } };
            return last.result;
        },
    };
}

function storeFor(key, sources) {
    const views = sources.map(viewOf);
    let results = [];
    return {
        key,
        subscribe(watcher) {
            const stops = [useOutbox.subscribe(watcher), ...views.map((view) => view.watch(watcher))];
            return () => stops.forEach((stop) => stop());
        },
        read() {
            const next = views.map((view) => view.read());
            if (!shallow(results, next)) results = next;
            return results;
        },
    };
}

/** `useLive` for a list of sources whose length may change. */
export function useLiveEach(sources) {
    const key = JSON.stringify(sources);
    const [kept, keep] = useState(() => storeFor(key, sources));
    const store = kept.key === key ? kept : storeFor(key, sources);
    if (store !== kept) keep(store);
    return useSyncExternalStore(store.subscribe, store.read);
}

/**
 * A source (see source.js), live: `{ data, problem, confirmed, retry }`. `data` is undefined while there is nothing to
 * show and null for a missing document; `confirmed` says that the server has answered. A falsy source reads nothing.
 */
export const useLive = (source) => useLiveEach([source])[0];

/** Whether `live` has data that is fit to edit. A saved copy will do only offline. */
export function useIsLatest({ data, confirmed }) {
    const online = useOnline();
    return Boolean(data) && (confirmed || !online);
}
