import * as v from 'valibot';
import { memberAction } from '../core/action.js';
import { collectionOf, db, idFrom, readAll, readExisting } from '../core/store.js';
import { id } from '../domain/fields.js';
import { refuseIf } from '../domain/refusal.js';
import { REPORT_REASONS, reportObjection, reportSchema, thingAt } from '../domain/reports.js';
import { asDate } from '../domain/time.js';
import { announce } from '../notifications/announce.js';
import { readAs, takeDown } from './content.js';

const reportsOf = (communityId) => collectionOf(communityId, 'reports');
const reportsAbout = (communityId, path) => reportsOf(communityId).where('path', '==', path).select();

async function readOrganizerIds(communityId) {
    const organizers = collectionOf(communityId, 'members').where('role', 'in', ['organizer', 'admin']).select();
    return (await readAll(organizers)).map((organizer) => organizer.id);
}

/** A report holds a copy: it outlasts an edit, and shows one direct message without opening its thread. */
export const fileReport = memberAction({ input: reportSchema }, async ({ community, member, input, now }) => {
    const content = await readAs(member, community.id, input.path);
    refuseIf(content.authorId === member.id && 'This is yours, so you can delete it yourself.');
    const organizerIds = await readOrganizerIds(community.id);
    refuseIf(reportObjection(organizerIds, content.authorId));
    const deciderIds = organizerIds.filter((userId) => userId !== content.authorId);

    await db.runTransaction(async (transaction) => {
        const earlier = await transaction.get(reportsAbout(community.id, input.path).limit(1));
        const report = { ...input, ...content, reporterId: member.id, createdAt: asDate(now) };
        transaction.set(reportsOf(community.id).doc(idFrom(input.path, member.id)), report);
        if (!earlier.empty) return;
        announce(transaction, deciderIds, {
            communityId: community.id,
            kind: 'community',
            cause: ['report', input.path, now],
            actorId: member.id,
            title: `A ${thingAt(input.path)} was reported`,
            body: REPORT_REASONS[input.reason],
            path: 'reports',
        });
    });
});

/** An organizer's decision, which closes every report about the same thing. */
const decision = (decide) =>
    memberAction({ input: v.object({ reportId: id }), role: 'organizer' }, async ({ community, member, input }) => {
        const report = await readExisting(reportsOf(community.id).doc(input.reportId), 'report');
        refuseIf(report.authorId === member.id && 'This is yours, so another organizer decides.');
        const batch = db.batch();
        const outcome = await decide?.({ community, member, report, batch });
        for (const { ref } of (await reportsAbout(community.id, report.path).get()).docs) batch.delete(ref);
        await batch.commit();
        return outcome;
    });

export const dismissReport = decision();

export const upholdReport = decision(async ({ community, member, report, batch }) => {
    const removed = await takeDown(community.id, report.path);
    if (!removed) return { storageKeys: [] };
    announce(batch, [removed.authorId], {
        communityId: community.id,
        kind: 'community',
        cause: ['upheld', report.path],
        actorId: member.id,
        title: `Your ${thingAt(report.path)} was taken down`,
        body: 'An organizer removed it after a report.',
        path: '',
    });
    return { storageKeys: removed.photos.map((photo) => photo.storageKey) };
});
