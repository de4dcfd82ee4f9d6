import { View } from 'react-native';
import { useNow } from '../../context/useNow';
import { useMembership } from '../../data/membership';
import { hrefTo } from '../../data/session';
import { bylineOf } from '../../functions/domain/directory';
import { dotted, listOf } from '../../functions/domain/words';
import { formatAgo } from '../../utils/dates';
import { SeenTag } from '../reach/SeenTag';
import { Avatar } from '../ui/Avatar';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const GROUPS_NAMED = 2;

function wallsOf({ targetGroupIds }, groups) {
    if (targetGroupIds.length === 0) return 'Everyone';
    const names = groups.among(targetGroupIds).map((group) => group.name);
    const rest = names.length > GROUPS_NAMED ? [`${names.length - GROUPS_NAMED} more`] : [];
    return listOf([...names.slice(0, GROUPS_NAMED), ...rest]) || 'A deleted group';
}

/** Who posted, when and to whom. */
export function Byline({ post }) {
    const { directory, groups } = useMembership();
    const author = directory.person(post.authorId);
    const facts = [formatAgo(post.createdAt, useNow()), wallsOf(post, groups), post.editedAt && 'Edited'];
    return (
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Touchable
                href={hrefTo(`roster/${author.id}`)}
                className="min-h-11 shrink grow basis-40 flex-row items-center gap-2.5 rounded-xl"
            >
                <Avatar person={author} />
                <View className="flex-1">
                    <Text variant="strong" numberOfLines={2}>
                        {bylineOf(author)}
                    </Text>
                    <Text variant="small" tone="soft" numberOfLines={2}>
                        {dotted(...facts)}
                    </Text>
                </View>
            </Touchable>
            {post.sending ? (
                <Tag label="Sending" icon="time-outline" tone="warn" />
            ) : (
                <SeenTag itemType="post" item={post} brief />
            )}
        </View>
    );
}
