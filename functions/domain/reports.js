import * as v from 'valibot';
import { text } from './fields.js';
import { LIMITS } from './limits.js';

export const REPORT_REASONS = {
    abuse: 'Unkind or abusive',
    privacy: 'Shares something private',
    spam: 'Spam or a scam',
    other: 'Something else',
};

const PATHS = {
    post: /^posts\/[^/]+$/,
    comment: /^(posts|tasks)\/[^/]+\/comments\/[^/]+$/,
    message: /^threads\/[^/]+\/messages\/[^/]+$/,
    photo: /^albums\/[^/]+\/photos\/[^/]+$/,
};

/** What lies at a path within a community, if it is something that can be reported. */
export const thingAt = (path) => Object.keys(PATHS).find((thing) => PATHS[thing].test(path));

/** Nobody decides about their own, so a report needs an organizer other than the author. */
export const reportObjection = (organizerIds, authorId) =>
    organizerIds.some((id) => id !== authorId)
        ? null
        : 'It is by this community’s only organizer, so there is nobody to send a report to.';

export const reportSchema = v.object({
    path: v.pipe(
        v.string(),
        v.check((path) => Boolean(thingAt(path)), 'This can’t be reported.'),
    ),
    reason: v.picklist(Object.keys(REPORT_REASONS), 'Choose what is wrong with it.'),
    note: text(LIMITS.description),
});
