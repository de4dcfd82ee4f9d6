import { useIsDesk } from '../../context/useIsDesk';
import { useBlocks } from '../../data/blocks';
import { useThread } from '../../data/chat';
import { useMembership } from '../../data/membership';
import { sendMessage } from '../../data/messages';
import { directMessageObjection } from '../../functions/domain/chat';
import { TextButton } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ComposeBar } from './ComposeBar';

function MessageBar({ threadId }) {
    return (
        <ComposeBar
            label="Message"
            draft={`message/${threadId}`}
            withPhotos
            autoFocus={useIsDesk()}
            onSend={(message) => sendMessage(threadId, message)}
        />
    );
}

function DirectFooter({ threadId, partner }) {
    const { community, me } = useMembership();
    const { blockedIds, setBlocked } = useBlocks();
    // While that is unknown they may type; the rules have the last word.
    const hasBegun = useThread(threadId).data !== null;
    const objection = directMessageObjection(community, me, partner, hasBegun);

    if (objection) return <Notice tone="soft" icon="lock-closed-outline" text={objection} />;
    if (!blockedIds.includes(partner.id)) return <MessageBar threadId={threadId} />;
    return (
        <Notice tone="soft" icon="ban-outline" text={`You blocked ${partner.name}.`}>
            <TextButton title="Unblock" onPress={() => setBlocked(partner.id, false)} />
        </Notice>
    );
}

/** The bar to write in, or the reason why there is none. */
export const ThreadFooter = ({ threadId, partner }) =>
    partner ? <DirectFooter threadId={threadId} partner={partner} /> : <MessageBar threadId={threadId} />;
