/** An address from a link's `next` parameter, if it stays inside the app. */
export const safeNext = (next) => (typeof next === 'string' && /^\/(?![/\\])[^\s\\]*$/.test(next) ? next : '/');

function queryOf(link) {
    return new URLSearchParams(link.split('#')[0].split('?').slice(1).join('?'));
}

/**
 * The in-app address that finishes a mailed sign-in link, or null for any other text. Firebase and mail scanners wrap
 * the link in links of their own.
 */
export function finishHrefFor(link) {
    const query = queryOf(link.trim());
    if (!query.has('oobCode')) return [...query.values()].map(finishHrefFor).find(Boolean) ?? null;
    const next = safeNext(query.get('next') ?? queryOf(query.get('continueUrl') ?? '').get('next'));
    return `/finish-sign-in?${new URLSearchParams({ oobCode: query.get('oobCode'), next })}`;
}

/** Links in what people write open only web pages, mail and calls. */
export const isSafeLink = (url) => /^(https?:\/\/|mailto:|tel:)/i.test(url.trim());
