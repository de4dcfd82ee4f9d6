import { useConfirm } from '../../context/DialogContext';
import { deleteComment, takeDownComment } from '../../data/comments';
import { useMembership } from '../../data/membership';
import { ITEM_TYPES } from '../../functions/domain/items';
import { Bubble } from '../chat/Bubble';

const DELETING = {
    question: { title: 'Delete this comment?', consequence: 'It goes for everyone.', action: 'Delete comment' },
    perform: deleteComment,
};
const TAKING_DOWN = {
    question: {
        title: 'Take down this comment?',
        consequence: 'It goes for everyone, and its author is told.',
        action: 'Take down',
    },
    perform: takeDownComment,
};

export function Comment({ comment, when }) {
    const { me, isOrganizer } = useMembership();
    const confirm = useConfirm();
    const isMine = comment.authorId === me.id;
    const { question, perform } = isMine ? DELETING : TAKING_DOWN;

    async function remove() {
        if (await confirm(question)) await perform(comment);
    }

    return (
        <Bubble
            remark={comment}
            when={when}
            title="Comment"
            path={`${ITEM_TYPES[comment.parentType].collection}/${comment.parentId}/comments/${comment.id}`}
            items={[
                (isMine || isOrganizer) && {
                    icon: 'trash-outline',
                    title: question.action,
                    danger: true,
                    onPress: remove,
                },
            ]}
        />
    );
}
