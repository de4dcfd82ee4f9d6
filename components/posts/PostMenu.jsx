import { useConfirm } from '../../context/DialogContext';
import { useNow } from '../../context/useNow';
import { useMembership } from '../../data/membership';
import { closePoll } from '../../data/polls';
import { deletePost, isUnpublished, pinPost, useWithdrawal } from '../../data/posts';
import { hrefTo } from '../../data/session';
import { closingObjection, isClosed } from '../../functions/domain/polls';
import { useReport } from '../reports/useReport';
import { MenuButton } from '../ui/Menu';
import { copyText, toast } from '../ui/toast';

const CLOSING = {
    title: 'Close this poll now?',
    consequence: 'Nobody can vote any more, and everyone it was sent to sees the results.',
    action: 'Close poll',
};
const DELETING = {
    title: 'Delete this post?',
    consequence: 'Its photos, comments and votes go with it, for everyone.',
    action: 'Delete post',
};
const TAKING_DOWN = {
    title: 'Take down this post?',
    consequence: `${DELETING.consequence} Its author is told.`,
    action: 'Take down',
};
const WITHDRAWING = { ...DELETING, consequence: 'Nobody has seen it yet. Its text and photos will be lost.' };

export function PostMenu({ post, look, onDeleted }) {
    const { me, isOrganizer } = useMembership();
    const confirm = useConfirm();
    const report = useReport({ path: `posts/${post.id}`, authorId: post.authorId });
    const now = useNow(post.poll?.closesAt);
    const isMine = post.authorId === me.id;
    const withdraw = useWithdrawal(post.id);
    const removal = withdraw ? WITHDRAWING : isMine ? DELETING : TAKING_DOWN;

    async function togglePin() {
        await pinPost(post.id, !post.pinnedAt);
        toast.done(post.pinnedAt ? 'Unpinned' : 'Pinned to the top');
    }

    async function close() {
        if (await confirm(CLOSING)) await closePoll(post.id);
    }

    async function remove() {
        if (!(await confirm(removal))) return;
        await (withdraw ? withdraw() : deletePost(post.id));
        toast.done(isMine ? 'Post deleted' : 'Post taken down');
        onDeleted?.();
    }

    const canClose = !closingObjection(me, post) && !isClosed(post.poll, now);
    const copy = post.body !== '' && {
        icon: 'copy-outline',
        title: 'Copy text',
        onPress: () => copyText(post.body, 'Text'),
    };
    const removing = { icon: 'trash-outline', title: removal.action, danger: true, onPress: remove };
    const items = [
        isMine && { icon: 'create-outline', title: 'Edit post', href: hrefTo(`posts/${post.id}/edit`) },
        isOrganizer && {
            icon: 'bookmark-outline',
            title: post.pinnedAt ? 'Unpin' : 'Pin to the top',
            onPress: togglePin,
        },
        canClose && { icon: 'lock-closed-outline', title: CLOSING.action, onPress: close },
        copy,
        report.menuItem,
        (isMine || isOrganizer) && removing,
    ];
    return (
        <>
            <MenuButton
                label="Post options"
                look={look}
                items={isUnpublished(post) ? [copy, withdraw && removing] : items}
            />
            {report.sheet}
        </>
    );
}
