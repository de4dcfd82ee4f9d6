import { View } from 'react-native';
import { hrefTo } from '../../data/session';
import { formatAgo } from '../../utils/dates';
import { IconTile } from '../ui/Icon';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { KIND_TILES } from './kindTiles';

export function NotificationRow({ notification, isNew, now }) {
    const { kind, title, body, path, createdAt } = notification;
    return (
        <Touchable href={hrefTo(path)} className="flex-row items-start gap-3 border-t border-line py-3">
            <IconTile {...KIND_TILES[kind]} />
            <View className="flex-1 gap-0.5">
                <Text variant="strong">{title}</Text>
                {Boolean(body) && <Text variant="small">{body}</Text>}
                <Text variant="small" tone="soft">
                    {formatAgo(createdAt, now)}
                </Text>
            </View>
            {isNew && <Tag label="New" />}
        </Touchable>
    );
}
