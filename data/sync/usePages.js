import { useState } from 'react';
import { feedFor } from './feeds';
import { arrange } from './source';
import { useLiveEach } from './useLive';

const FIRST_PAGE = { bounds: [], shown: [], reading: null };

/** Pages that have been read are ranges between instants, so a new row never pushes an old one into a gap. */
function pageSources({ limit, keepAs, ...source }, bounds) {
    if (bounds.length === 0) return [{ ...source, limit, keepAs }];
    const [[field, direction]] = source.orderBy;
    const [beyond, upTo] = direction === 'desc' ? ['<', '>='] : ['>', '<='];
    const page = (...range) => {
        const filters = [beyond, upTo].flatMap((operator, side) =>
            range[side] === undefined ? [] : [[field, operator, new Date(range[side])]],
        );
        return { ...source, keep: false, where: [...(source.where ?? []), ...filters] };
    };
    const [first, ...middle] = bounds.map((bound, index) => page(bounds[index - 1], bound));
    // The first range goes on saving the first page's copy.
    const kept = { ...first, keep: source.keep, keepAs: keepAs ?? JSON.stringify({ ...source, limit }) };
    return [kept, ...middle, { ...page(bounds.at(-1)), limit }];
}

/** Firestore checks each document that arrives against every open listener, so far-off pages let go of theirs. */
const isAwake = (index, { bounds, reading }) =>
    reading === null || index === 0 || index >= bounds.length - 1 || Math.abs(index - reading) <= 1;

/**
 * A long collection, `limit` rows at a time. The source is ordered by an instant first. Returns what `useLive` does,
 * with `hasMore` and `loadMore`. All rows are live, unless the list reports the row that is being read to `follow`:
 * then those far from it rest as they were, until the reader comes back.
 */
export function usePages(source) {
    const key = JSON.stringify(source);
    const [kept, setPaging] = useState(FIRST_PAGE);
    const paging = kept.key === key ? kept : FIRST_PAGE;
    const pageList = source ? pageSources(source, paging.bounds) : [null];
    const pages = useLiveEach(pageList.map((page, index) => isAwake(index, paging) && page));
    const shown = pages.map((page, index) => page.data ?? paging.shown[index] ?? []);
    const [first] = pages;
    const last = pages.at(-1);
    const hasMore = last.data === undefined ? !last.problem : (last.isFull ?? last.data.length >= source.limit);

    function turnTo(changes) {
        const next = { ...paging, ...changes };
        // A page that starts to listen begins with the rows that it shows now.
        for (const [index, page] of pageSources(source, next.bounds).slice(0, -1).entries()) {
            const starts = index === paging.bounds.length || (isAwake(index, next) && !isAwake(index, paging));
            if (starts) feedFor(page).prime(shown[index].filter((row) => !row.sending));
        }
        setPaging((now) => ({ ...(now.key === key ? now : FIRST_PAGE), ...changes, key, shown }));
    }

    function loadMore() {
        if (!hasMore || !last.confirmed || !last.data?.length) return;
        turnTo({ bounds: [...paging.bounds, last.data.at(-1)[source.orderBy[0][0]]] });
    }

    function follow({ id }) {
        const reading = shown.findIndex((rows) => rows.some((row) => row.id === id));
        if (reading !== -1 && reading !== paging.reading) turnTo({ reading });
    }

    const data = pages.length === 1 ? first.data : first.data && arrange(source, shown.flat());
    return { ...first, data, hasMore, loadMore, follow };
}
