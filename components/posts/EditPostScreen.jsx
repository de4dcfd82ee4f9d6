import { useMembership } from '../../data/membership';
import { editPost, usePost } from '../../data/posts';
import { editedPostSchema } from '../../functions/domain/posts';
import { DetailScreen, RefusedScreen, UnloadedScreen } from '../shell/DetailScreen';
import { useExit } from '../shell/useExit';
import { DraftNotice } from '../ui/DraftNotice';
import { Notice } from '../ui/Notice';
import { Page } from '../ui/Page';
import { SubmitButton } from '../ui/SubmitButton';
import { useForm } from '../ui/useForm';
import { ContentFields } from './ContentFields';

function Editor({ post, parent }) {
    const exit = useExit();
    const form = useForm({
        initial: { body: post.body, photos: post.photos, hasPoll: post.poll !== null },
        schema: editedPostSchema,
        draft: `post/${post.id}`,
        isEdit: true,
        async onSubmit(content) {
            await editPost(post, content);
            exit.back(parent);
        },
    });
    return (
        <DetailScreen
            label="Edit post"
            parent={parent}
            footer={<SubmitButton form={form} title="Save" needsNetwork={false} />}
        >
            <Page>
                <DraftNotice form={form} />
                <ContentFields form={form} />
                <Notice
                    text={`${post.poll ? 'The poll and who sees it stay' : 'Who sees it stays'} the same. Nobody is notified again.`}
                />
            </Page>
        </DetailScreen>
    );
}

export function EditPostScreen({ postId }) {
    const { me } = useMembership();
    const live = usePost(postId);
    const parent = `posts/${postId}`;
    if (!live.data) return <UnloadedScreen live={live} thing="post" parent="" />;
    if (live.data.authorId === me.id) return <Editor key={postId} post={live.data} parent={parent} />;
    return <RefusedScreen label="Edit post" parent={parent} objection="Only its author can change a post." />;
}
