import { View } from 'react-native';
import { useNow } from '../../context/useNow';
import { useComments } from '../../data/comments';
import { formatAgo } from '../../utils/dates';
import { TextButton } from '../ui/Button';
import { Section } from '../ui/Section';
import { Skeleton, Unloaded } from '../ui/states';
import { Text } from '../ui/Text';
import { Comment } from './Comment';

function Conversation({ comments }) {
    const now = useNow();
    if (!comments.data)
        return comments.problem ? <Unloaded live={comments} thing="conversation" /> : <Skeleton cards={1} />;
    if (comments.data.length === 0) return <Text tone="soft">No comments yet. Ask a question, or say thanks.</Text>;
    return (
        <View className="gap-3">
            {comments.hasMore && <TextButton title="Show earlier comments" onPress={comments.loadMore} />}
            {[...comments.data].reverse().map((comment) => (
                <Comment key={comment.id} comment={comment} when={formatAgo(comment.createdAt, now)} />
            ))}
        </View>
    );
}

/** The comments on a post or a task, as a section of its `Page`. */
export function Comments({ parentType, parentId }) {
    const comments = useComments({ parentType, parentId });
    return (
        <Section title="Comments">
            <Conversation comments={comments} />
        </Section>
    );
}
