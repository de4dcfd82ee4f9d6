import { useRef, useState } from 'react';
import { View } from 'react-native';
import { plural } from '../../functions/domain/words';
import { Icon } from '../ui/Icon';
import { List } from '../ui/List';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { SEEN_ON_A_WALL, WallPost } from './WallPost';

const NEAR_TOP = 24;

const renderPost = (post) => <WallPost post={post} />;

const newestOf = (posts) => posts.reduce((newest, post) => Math.max(newest, post.createdAt), 0);

function NewPostsButton({ count, onPress }) {
    return (
        <Touchable
            onPress={onPress}
            className="absolute top-3 min-h-11 flex-row items-center gap-1.5 self-center rounded-full bg-fill-blue px-4"
        >
            <Icon name="arrow-up" tone="white" size={16} />
            <Text variant="button" tone="white">
                {plural(count, 'new post')}
            </Text>
        </Touchable>
    );
}

/** At the top, new posts simply appear. Further down the reader keeps their place, and a button leads up to them. */
export function PostList({ live, ...rest }) {
    const list = useRef(null);
    const posts = live.data ?? [];
    // The time of the newest post when the reader left the top; null while they are there.
    const [leftAt, setLeftAt] = useState(null);
    const isReading = leftAt !== null;
    const arrivals = isReading ? posts.filter((post) => post.createdAt > leftAt).length : 0;

    function followScroll({ nativeEvent }) {
        const isAway = nativeEvent.contentOffset.y > NEAR_TOP;
        if (isAway !== isReading) setLeftAt(isAway ? newestOf(posts) : null);
    }

    return (
        <View className="flex-1">
            <List
                ref={list}
                live={live}
                cards
                estimatedItemSize={220}
                renderItem={renderPost}
                viewabilityConfig={SEEN_ON_A_WALL}
                maintainVisibleContentPosition={{ data: isReading, size: true }}
                onScroll={followScroll}
                onFirstVisibleItemChanged={({ item }) => live.follow(item)}
                onEndReachedThreshold={2}
                {...rest}
            />
            {arrivals > 0 && (
                <NewPostsButton
                    count={arrivals}
                    onPress={() => list.current.scrollToOffset({ offset: 0, animated: false })}
                />
            )}
        </View>
    );
}
