import { View } from 'react-native';
import { useMembership } from '../../data/membership';
import { hrefTo } from '../../data/session';
import { plural } from '../../functions/domain/words';
import { MISSING_PHOTO } from '../photos/PhotoTile';
import { Picture } from '../ui/Picture';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function AlbumCard({ album }) {
    const group = useMembership().groups.find(album.groupId);
    return (
        <Touchable href={hrefTo(`albums/${album.id}`)} className="grow rounded-card border border-line bg-card p-1.5">
            <View className="aspect-[4/3] w-full overflow-hidden rounded-[22px] bg-well">
                {album.coverKey ? <Picture storageKey={album.coverKey} fallback={MISSING_PHOTO} /> : MISSING_PHOTO}
            </View>
            <View className="gap-0.5 px-2.5 pb-3 pt-2.5">
                <Text variant="strong" numberOfLines={2}>
                    {album.title}
                </Text>
                <Text variant="small" tone="soft">
                    {plural(album.photoCount, 'photo')}
                </Text>
                <Text variant="nameTag" tone={group ? 'plum' : 'accent'} numberOfLines={1}>
                    {album.groupId ? (group?.name ?? 'Deleted group') : 'Everyone'}
                </Text>
            </View>
        </Touchable>
    );
}
