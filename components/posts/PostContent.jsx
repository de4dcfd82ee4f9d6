import { View } from 'react-native';
import { hrefTo } from '../../data/session';
import { openingOf } from '../../functions/domain/posts';
import { PhotoMosaic } from '../photos/PhotoMosaic';
import { Ballot } from '../polls/Ballot';
import { TextButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Markdown } from '../ui/Markdown';
import { Text } from '../ui/Text';
import { Byline } from './Byline';

/** A post as its page shows it, or `abridged` for a wall. */
export function PostContent({ post, abridged = false }) {
    const text = abridged ? openingOf(post.body) : post.body;
    return (
        <View className="gap-3">
            {Boolean(post.pinnedAt) && (
                <View className="-mb-1 flex-row items-center gap-1.5">
                    <Icon name="bookmark" tone="accent" size={13} />
                    <Text variant="label" tone="accent">
                        Pinned
                    </Text>
                </View>
            )}
            <Byline post={post} />
            {text !== '' && <Markdown text={text} />}
            {text !== post.body && (
                <TextButton title="Read more" href={hrefTo(`posts/${post.id}`)} className="-my-3 self-start" />
            )}
            {post.photos.length > 0 && <PhotoMosaic photos={post.photos} />}
            {post.poll && <Ballot post={post} />}
        </View>
    );
}
