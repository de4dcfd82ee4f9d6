import { db, readAll } from '../core/store.js';
import { readActiveMembers } from '../members/membership.js';
import { unitsOf } from './refs.js';

export const vacateHeadships = ({ communityId, userId }) =>
    db.runTransaction(async (transaction) => {
        const [returned] = await readActiveMembers(communityId, [userId], transaction);
        if (returned) return;
        const headed = await readAll(unitsOf(communityId).where('headUserId', '==', userId), transaction);
        for (const unit of headed) transaction.update(unitsOf(communityId).doc(unit.id), { headUserId: null });
    });
