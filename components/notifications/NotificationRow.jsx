import { View } from 'react-native';
import { hrefTo } from '../../data/session';
import { dotted } from '../../functions/domain/words';
import { formatAgo } from '../../utils/dates';
import { IconTile } from '../ui/Icon';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { KIND_TILES } from './kindTiles';

export function NotificationRow({ row, now }) {
    const { kind, title, body, path, createdAt, isNew, earlier } = row;
    return (
        <Touchable href={hrefTo(path)} className="flex-row items-start gap-3 border-t border-line py-3">
            <IconTile {...KIND_TILES[kind]} />
            <View className="flex-1 gap-0.5">
                <Text variant="strong" numberOfLines={3}>
                    {title}
                </Text>
                {Boolean(body) && <Text variant="small">{body}</Text>}
                <View className="flex-row flex-wrap items-center justify-between gap-x-2">
                    <Text variant="small" tone="soft" className="shrink">
                        {dotted(formatAgo(createdAt, now), earlier > 0 && `${earlier} more before it`)}
                    </Text>
                    {isNew && <Tag label="New" />}
                </View>
            </View>
        </Touchable>
    );
}
