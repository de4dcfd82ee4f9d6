import { useRef } from 'react';
import { View } from 'react-native';
import { isUnpublished, usePost } from '../../data/posts';
import { useSeen } from '../../data/reach';
import { CommentBar } from '../comments/CommentBar';
import { Comments } from '../comments/Comments';
import { DetailScreen, UnloadedScreen } from '../shell/DetailScreen';
import { useExit } from '../shell/useExit';
import { Notice } from '../ui/Notice';
import { Page } from '../ui/Page';
import { PostContent } from './PostContent';
import { PostMenu } from './PostMenu';

export function PostScreen({ postId }) {
    const exit = useExit();
    const live = usePost(postId);
    const page = useRef(null);
    const post = live.data;
    useSeen('post', post);
    if (!post) return <UnloadedScreen live={live} thing="post" parent="" />;

    const isPublished = !isUnpublished(post);
    return (
        <DetailScreen
            key={postId}
            label={post.poll ? 'Poll' : 'Post'}
            parent=""
            actions={<PostMenu post={post} onDeleted={() => exit.back('')} />}
            footer={isPublished && <CommentBar parentType="post" parentId={postId} pageRef={page} />}
        >
            <Page ref={page}>
                <View role="article" className="border-b border-line pb-5">
                    <PostContent post={post} />
                </View>
                {isPublished ? (
                    <Comments parentType="post" parentId={postId} />
                ) : (
                    <Notice icon="time-outline" tone="warn" text="Comments open once this post has been sent." />
                )}
            </Page>
        </DetailScreen>
    );
}
