import { toggled } from '../utils/toggled';
import { updateProfile, useProfile } from './profile';

/** The people whose direct messages I refuse, in every community. */
export function useBlocks() {
    const { blockedIds } = useProfile().data;
    const setBlocked = (userId, blocked) =>
        updateProfile('Your list of blocked people', { blockedIds: toggled(blockedIds, [userId], blocked) });
    return { blockedIds, setBlocked };
}
