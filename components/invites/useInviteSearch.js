import { usePendingInvites } from '../../data/invites';
import { fold, search } from '../../functions/domain/words';
import { inGroup } from '../groups/inGroup';

/** The pending invites that the roster's search and group filter leave, by name or address. */
export function useInviteSearch({ enabled, query, groupId }) {
    const live = usePendingInvites({ enabled });
    const sorted = live.data
        ?.map((invite) => ({ ...invite, words: fold(`${invite.name} ${invite.email}`.trim()) }))
        .sort((a, b) => (a.words < b.words ? -1 : 1));
    return { ...live, data: sorted && search(sorted, query, (invite) => invite.words).filter(inGroup(groupId)) };
}
