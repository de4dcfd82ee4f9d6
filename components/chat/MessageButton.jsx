import { useMembership } from '../../data/membership';
import { hrefTo } from '../../data/session';
import { canStartChat, directThreadId } from '../../functions/domain/chat';
import { IconButton } from '../ui/IconButton';

/** Leads to my direct thread with a person of the directory, where I may write to them. */
export function MessageButton({ person }) {
    const { community, me } = useMembership();
    if (!canStartChat(community, me, person)) return null;
    return (
        <IconButton
            icon="chatbubble-outline"
            label={`Message ${person.name}`}
            href={hrefTo(`chat/${directThreadId(me.id, person.id)}`)}
        />
    );
}
