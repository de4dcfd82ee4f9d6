import { useConfirm } from '../../context/DialogContext';
import { useBlocks } from '../../data/blocks';
import { muteThread, useMarker } from '../../data/chat';
import { hrefTo } from '../../data/session';
import { MenuButton } from '../ui/Menu';
import { toast } from '../ui/toast';

const MUTE = { icon: 'notifications-off-outline', title: 'Mute', detail: 'No badge and no notifications' };
const UNMUTE = { icon: 'notifications-outline', title: 'Unmute' };

export function ThreadMenu({ threadId, about: { name, partner, page } }) {
    const { muted } = useMarker(threadId);
    const { blockedIds, setBlocked } = useBlocks();
    const confirm = useConfirm();

    async function toggleMute() {
        await muteThread(threadId, !muted);
        toast.done(muted ? 'Chat unmuted' : 'Chat muted');
    }

    async function block() {
        const consequence =
            'Their direct messages to you will be refused. You will still see what they write in groups and on walls.';
        if (await confirm({ title: `Block ${name}?`, consequence, action: 'Block' }))
            await setBlocked(partner.id, true);
    }

    const canBlock = partner?.status === 'active' && !blockedIds.includes(partner.id);
    const items = [
        partner
            ? { icon: 'person-outline', title: 'About this person', href: hrefTo(page) }
            : { icon: 'people-outline', title: 'Who is here', href: hrefTo(page) },
        { ...(muted ? UNMUTE : MUTE), onPress: toggleMute },
        canBlock && { icon: 'ban-outline', title: 'Block', danger: true, onPress: block },
    ];
    return <MenuButton label="Chat options" title={name} items={items} />;
}
