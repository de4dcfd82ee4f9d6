import { useState } from 'react';
import { feedFor } from './feeds';
import { arrange } from './source';
import { useLiveEach } from './useLive';

const FIRST_PAGE = [];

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

/**
 * A long collection, `limit` rows at a time, all of them live. The source is ordered by an instant first. Returns what
 * `useLive` does, with `hasMore` and `loadMore`.
 */
export function usePages(source) {
    const key = JSON.stringify(source);
    const [paging, setPaging] = useState({ key, bounds: FIRST_PAGE });
    const bounds = paging.key === key ? paging.bounds : FIRST_PAGE;
    const pages = useLiveEach(source ? pageSources(source, bounds) : [null]);
    const [first] = pages;
    const last = pages.at(-1);
    const hasMore = last.data === undefined ? !last.problem : (last.isFull ?? last.data.length >= source.limit);

    function loadMore() {
        if (!hasMore || !last.confirmed || !last.data?.length) return;
        const next = [...bounds, last.data.at(-1)[source.orderBy[0][0]]];
        feedFor(pageSources(source, next).at(-2)).prime(last.data.filter((row) => !row.sending));
        setPaging({ key, bounds: next });
    }

    const rows = pages.flatMap((page) => page.data ?? []);
    return { ...first, data: pages.length === 1 ? first.data : first.data && arrange(source, rows), hasMore, loadMore };
}
