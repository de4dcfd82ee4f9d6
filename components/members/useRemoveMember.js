import { router } from 'expo-router';
import { useConfirm } from '../../context/DialogContext';
import { forgetCommunity } from '../../data/communities';
import { removeMember } from '../../data/members';
import { useMembership } from '../../data/membership';
import { useExit } from '../shell/useExit';
import { toast } from '../ui/toast';

export function useRemoveMember() {
    const exit = useExit();
    const confirm = useConfirm();
    return async (person) => {
        const consequence =
            'They lose access at once, along with their places at coming events and their tasks. What they wrote stays. Only a new invite brings them back.';
        if (!(await confirm({ title: `Remove ${person.name}?`, consequence, action: 'Remove' }))) return;
        await removeMember(person.id);
        toast.done(`${person.name} was removed`);
        exit.back('roster');
    };
}

export function useLeaveCommunity() {
    const { community, me } = useMembership();
    const confirm = useConfirm();
    return async () => {
        const consequence =
            'You lose access at once, along with your places at coming events and your tasks. What you wrote stays.';
        if (!(await confirm({ title: `Leave ${community.name}?`, consequence, action: 'Leave' }))) return;
        await removeMember(me.id);
        await forgetCommunity(community.id);
        router.replace('/communities');
    };
}
