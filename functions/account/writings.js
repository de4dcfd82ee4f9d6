import { groupBy, maxBy } from 'es-toolkit';
import { requestsOf } from '../approvals/refs.js';
import { saveRequest } from '../approvals/saveRequest.js';
import { summarize } from '../chat/summary.js';
import { runEach } from '../core/runEach.js';
import { collectionOf, db, read, readAll, recordOf } from '../core/store.js';
import { packSeats, seatsOf } from '../domain/seats.js';
import { saveSeats } from '../events/places.js';
import { eventRef } from '../events/refs.js';
import { memberRef } from '../members/membership.js';
import { removePost } from '../posts/removePost.js';
import { erase } from './erase.js';
import { noteFiles } from './leftFiles.js';

/** Collections below other documents, each with the field that names its owner. Their triggers correct the counts. */
const OWNER_FIELDS = {
    comments: 'authorId',
    actions: 'authorId',
    votes: 'userId',
    notes: 'userId',
    receipts: 'userId',
    photos: 'uploaderId',
};

const theirs = ({ communityId, userId }, name, field) => collectionOf(communityId, name).where(field, '==', userId);

async function erasePosts(leaver) {
    const posts = await readAll(theirs(leaver, 'posts', 'authorId').select('photos'));
    await noteFiles(leaver, posts);
    await runEach(posts, (post) => removePost(leaver.communityId, post.id));
}

async function eraseAnswers(leaver) {
    const { communityId, number, now } = leaver;
    await runEach((await theirs(leaver, 'rsvps', 'userId').get()).docs, (rsvp) =>
        db.runTransaction(async (transaction) => {
            const ref = eventRef(communityId, rsvp.get('eventId'));
            const event = await read(ref, transaction);
            transaction.delete(rsvp.ref);
            if (!event) return;
            const seats = packSeats(seatsOf(event).filter((seat) => seat.number !== number));
            await saveSeats(transaction, { communityId, event: { ...event, seats }, now });
        }),
    );
}

/** A decision stays on other people's requests, without its words. */
async function eraseApprovals(leaver) {
    const { communityId, userId } = leaver;
    await erase(leaver, theirs(leaver, 'approvalRequests', 'requesterId'));

    const isTheirs = (decision) => decision.approverId === userId && decision.comment !== '';
    const requests = await readAll(requestsOf(communityId).where('readers', 'array-contains', userId));
    const commented = requests.filter((request) => request.decisions.some(isTheirs));
    await runEach(commented, ({ id }) =>
        db.runTransaction(async (transaction) => {
            const request = await read(requestsOf(communityId).doc(id), transaction);
            if (!request) return;
            const decisions = request.decisions.map((one) => (isTheirs(one) ? { ...one, comment: '' } : one));
            await saveRequest(transaction, communityId, { ...request, decisions });
        }),
    );
}

export async function eraseWritingsIn(leaver) {
    await runEach([erasePosts, eraseAnswers, eraseApprovals], (step) => step(leaver));
    // A report holds a copy of what it is about.
    for (const field of ['reporterId', 'authorId']) await erase(leaver, theirs(leaver, 'reports', field));
    await erase(leaver, memberRef(leaver.communityId, leaver.userId).collection('markers'));
}

/** Once for each thread, which leaves the trigger of each deleted message nothing to rebuild. */
const summarizeThreads = (messages) =>
    runEach(Object.values(groupBy(messages, ({ ref }) => ref.parent.path)), (inThread) => {
        const [, communityId, , threadId] = inThread[0].ref.path.split('/');
        const newest = maxBy(inThread.map(recordOf), (message) => message.createdAt);
        return summarize(communityId, threadId, newest);
    });

export async function eraseNestedWritings(leaver) {
    const everywhere = (name, field) => db.collectionGroup(name).where(field, '==', leaver.userId);
    await erase(leaver, everywhere('messages', 'authorId'), summarizeThreads);
    await runEach(Object.entries(OWNER_FIELDS), ([name, field]) => erase(leaver, everywhere(name, field)));
}
