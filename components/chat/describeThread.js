import { EVERYONE_KEY } from '../../functions/domain/audience';
import { partnerIn } from '../../functions/domain/chat';
import { bylineOf } from '../../functions/domain/directory';
import { plural } from '../../functions/domain/words';

/** A thread's `name` and `detail`, its `partner` or `tile`, and the `page` that shows who is in it. */
export function describeThread(threadId, { me, directory, groups }) {
    const partnerId = partnerIn(threadId, me.id);
    if (partnerId) {
        const partner = directory.person(partnerId);
        return { name: bylineOf(partner), detail: 'Only the two of you', partner, page: `roster/${partnerId}` };
    }
    if (threadId === EVERYONE_KEY) {
        const tile = { name: 'chatbubbles', tone: 'accent' };
        return { name: 'Everyone', detail: plural(directory.active.length, 'member'), tile, page: 'roster' };
    }
    const { name, members } = groups.find(threadId) ?? { name: 'Group', members: [] };
    const tile = { name: 'people', tone: 'warn' };
    return { name, detail: plural(members.length, 'member'), tile, page: `groups/${threadId}?tab=members` };
}
