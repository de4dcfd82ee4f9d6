import { useEffect } from 'react';
import { addressedBy } from '../functions/domain/audience';
import { ITEM_TYPES } from '../functions/domain/items';
import { reachIdOf, reachOf } from '../functions/domain/reach';
import { ask } from './ask';
import { useMembership } from './membership';
import { queueReceipt } from './receipts';
import { inCommunity } from './session';
import { useLive } from './sync/useLive';

/** Records that I have seen an item that is addressed to me, as soon as it has loaded and `isShowing`. */
export function useSeen(itemType, item, isShowing = true) {
    const { me, community } = useMembership();
    const counts = isShowing && item && !item.sending && addressedBy(ITEM_TYPES[itemType].audienceOf(item))(me);
    const itemId = counts ? item.id : null;
    useEffect(() => {
        if (itemId) queueReceipt(me.id, community.id, { itemType, itemId });
    }, [me.id, community.id, itemType, itemId]);
}

/** An item's reach, live: `data` is what `reachOf` gives, with `nudgedAt`. Only organizers get any. */
export function useReach(itemType, item) {
    const { isOrganizer, directory } = useMembership();
    const live = useLive(isOrganizer && { path: inCommunity('reach', reachIdOf({ itemType, itemId: item.id })) });
    if (live.data === undefined) return live;
    const reach = reachOf({ itemType, item, record: live.data, directory });
    return { ...live, data: { ...reach, nudgedAt: live.data?.nudgedAt } };
}

export const useItem = ({ itemType, itemId }) =>
    useLive({ path: inCommunity(ITEM_TYPES[itemType].collection, itemId) });

/** When someone first opened an item, read only for the rows on screen. */
export const useSeenAt = (subject, userId) =>
    useLive(userId && { path: inCommunity('reach', reachIdOf(subject), 'receipts', userId), keep: false }).data?.seenAt;

export const nudgeUnseen = (subject) => ask('nudgeUnseen', subject);
