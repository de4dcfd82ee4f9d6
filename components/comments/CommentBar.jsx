import { addComment } from '../../data/comments';
import { ComposeBar } from '../chat/ComposeBar';

/** The footer of a screen with `Comments`. Given the ref of their `Page`, it brings a sent comment into view. */
export function CommentBar({ parentType, parentId, pageRef }) {
    async function send({ body }) {
        await addComment({ parentType, parentId }, body);
        requestAnimationFrame(() => pageRef?.current?.scrollToEnd({ animated: false }));
    }
    return <ComposeBar key={parentId} label="Add a comment" draft={`comment/${parentId}`} onSend={send} />;
}
