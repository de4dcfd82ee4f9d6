import { readEach } from '../core/store.js';
import { partnerIn, previewOf } from '../domain/chat.js';
import { memberRef } from '../members/membership.js';
import { notify } from '../notifications/notify.js';
import { retract } from '../notifications/retract.js';
import { isMessage, summarize } from './summary.js';

/** A channel message changes its thread's summary and nothing else. A direct one also tells the other person. */
export async function followMessage({ communityId, threadId, before, after }) {
    const written = after ?? before;
    if (!isMessage(written)) return;
    const message = await summarize(communityId, threadId, written);
    const partnerId = partnerIn(threadId, written.authorId);
    if (!partnerId) return;

    const cause = ['message', threadId, written.id];
    if (!message) return retract(communityId, cause);

    const [author, partner, marker] = await readEach([
        memberRef(communityId, message.authorId),
        memberRef(communityId, partnerId),
        memberRef(communityId, partnerId).collection('markers').doc(threadId),
    ]);
    if (!author || partner?.status !== 'active' || marker?.muted) return;
    await notify([partnerId], {
        communityId,
        cause,
        kind: 'messages',
        actorId: author.id,
        title: `Message from ${author.name}`,
        body: previewOf(message),
        path: `chat/${threadId}`,
    });
}
