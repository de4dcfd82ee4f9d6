import { useThreads } from '../../data/chat';
import { hrefTo } from '../../data/session';
import { IconButton } from '../ui/IconButton';

export function GroupChatButton({ group }) {
    const thread = useThreads().data?.find(({ id, muted }) => id === group.id && !muted);
    return (
        <IconButton
            icon="chatbubbles-outline"
            label="Group chat"
            badge={thread?.unread}
            href={hrefTo(`chat/${group.id}`)}
        />
    );
}
