import { useConfirm } from '../../context/DialogContext';
import { signOut } from '../../data/account';
import { countUnsentOnDevice } from '../../data/sync/outbox';
import { plural } from '../../functions/domain/words';

/** Signs out, asking first if something unsent would be lost. Resolves to whether it did. */
export function useSignOut() {
    const confirm = useConfirm();
    return async () => {
        const unsent = await countUnsentOnDevice();
        const warning = {
            title: 'Sign out with unsent changes?',
            consequence: `${plural(unsent, 'change has', 'changes have')} not been sent, and will be lost if you sign out now.`,
            action: 'Sign out',
            keep: 'Stay',
        };
        if (unsent > 0 && !(await confirm(warning))) return false;
        await signOut();
        return true;
    };
}
