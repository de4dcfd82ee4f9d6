import { useViewability } from '@legendapp/list/react-native';
import { useState } from 'react';
import { View } from 'react-native';
import { useIsLookedAt } from '../../context/useIsLookedAt';
import { useSeen } from '../../data/reach';
import { hrefTo } from '../../data/session';
import { plural } from '../../functions/domain/words';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { PostContent } from './PostContent';
import { PostMenu } from './PostMenu';

/** A post is seen once it has shown whole, or filled a quarter of the wall, for a second. */
export const SEEN_ON_A_WALL = { id: 'seen', minimumViewTime: 1000, viewAreaCoveragePercentThreshold: 25 };

export function WallPost({ post }) {
    const [inView, setInView] = useState(false);
    const isLookedAt = useIsLookedAt();
    useViewability(({ key, isViewable }) => setInView(isViewable && key === post.id), SEEN_ON_A_WALL.id);
    useSeen('post', post, inView && isLookedAt);
    return (
        <Card role="article">
            <PostContent post={post} abridged />
            <View className="-mb-2.5 -mr-2 mt-1 flex-row items-center">
                <Touchable
                    href={hrefTo(`posts/${post.id}`)}
                    className="min-h-11 flex-1 flex-row items-center gap-2 rounded-xl"
                >
                    <Icon name="chatbubble-outline" tone="soft" />
                    <Text variant="smallStrong" tone="soft">
                        {post.commentCount ? plural(post.commentCount, 'comment') : 'Comment'}
                    </Text>
                </Touchable>
                <PostMenu post={post} look="bare" />
            </View>
        </Card>
    );
}
