import { hrefTo } from '../../data/session';
import { IconButton } from '../ui/IconButton';

export function GroupChatButton({ group }) {
    return <IconButton icon="chatbubbles-outline" label="Group chat" href={hrefTo(`chat/${group.id}`)} />;
}
