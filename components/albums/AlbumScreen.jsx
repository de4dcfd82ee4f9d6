import { useState } from 'react';
import { View } from 'react-native';
import { useIsDesk } from '../../context/useIsDesk';
import { adderTo, useAlbum, useAlbumPhotos } from '../../data/albums';
import { useMembership } from '../../data/membership';
import { hasMediaStore } from '../../data/photos';
import { audienceOfAlbum, PHOTOS_AT_ONCE } from '../../functions/domain/albums';
import { bylineOf } from '../../functions/domain/directory';
import { manages } from '../../functions/domain/permissions';
import { plural } from '../../functions/domain/words';
import { formatInstant } from '../../utils/dates';
import { AudienceTags } from '../members/AudienceTags';
import { NO_MEDIA_STORE } from '../photos/NoPhotos';
import { PhotoTile } from '../photos/PhotoTile';
import { usePhotoPicker } from '../photos/usePhotoPicker';
import { DetailScreen, DetailTitle, UnloadedScreen } from '../shell/DetailScreen';
import { Button } from '../ui/Button';
import { Grid } from '../ui/Grid';
import { EmptyState } from '../ui/states';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { AlbumMenu } from './AlbumMenu';
import { AlbumViewer } from './AlbumViewer';

function AlbumHeader({ album, total }) {
    const { directory } = useMembership();
    return (
        <>
            <View className="flex-row flex-wrap gap-1.5">
                <AudienceTags audience={audienceOfAlbum(album)} />
                <Tag label={plural(total, 'photo')} tone="soft" />
            </View>
            <DetailTitle>{album.title}</DetailTitle>
            <Text variant="small" tone="soft">
                Started by {bylineOf(directory.person(album.createdBy))} · {formatInstant(album.createdAt, 'monthDay')}
            </Text>
        </>
    );
}

function OpenAlbum({ album, photos }) {
    const { me, directory } = useMembership();
    const isDesk = useIsDesk();
    const [openId, setOpenId] = useState(null);
    // Each photo is queued as soon as it is ready, so the first upload while the rest are prepared.
    const { pick, preparing, sheet } = usePhotoPicker({ room: PHOTOS_AT_ONCE, keep: adderTo(album.id) });

    const loaded = photos.data?.length ?? 0;
    const total = photos.data && !photos.hasMore ? loaded : Math.max(loaded, album.photoCount);
    const addButton = hasMediaStore() && (
        <Button
            title={preparing > 0 ? `Preparing ${plural(preparing, 'photo')}…` : 'Add photos'}
            icon="images-outline"
            disabled={preparing > 0}
            onPress={pick}
        />
    );
    const invitation = hasMediaStore() ? 'Add the first. Everyone who sees this album can add theirs.' : NO_MEDIA_STORE;
    return (
        <DetailScreen
            wide
            glow
            label="Album"
            title={album.title}
            parent="albums"
            footer={!isDesk && addButton}
            actions={
                <>
                    {isDesk && addButton}
                    {manages(me, album) && <AlbumMenu album={album} />}
                </>
            }
        >
            <Grid
                live={photos}
                cellWidth={118}
                mostColumns={5}
                rowClassName="gap-1 pb-1"
                estimatedItemSize={isDesk ? 212 : 121}
                header={<AlbumHeader album={album} total={total} />}
                empty={<EmptyState icon="camera-outline" tone="plum" title="No photos yet" text={invitation} />}
                renderCell={(photo, index) => (
                    <View className="aspect-square w-full">
                        <PhotoTile
                            photo={photo}
                            label={`Photo ${index + 1}, by ${bylineOf(directory.person(photo.uploaderId))}`}
                            onPress={() => setOpenId(photo.id)}
                        />
                    </View>
                )}
            />
            {openId && photos.data && (
                <AlbumViewer album={album} photos={photos} total={total} photoId={openId} onOpen={setOpenId} />
            )}
            {sheet}
        </DetailScreen>
    );
}

export function AlbumScreen({ albumId }) {
    const album = useAlbum(albumId);
    const photos = useAlbumPhotos(albumId);
    if (!album.data) return <UnloadedScreen live={album} thing="album" parent="albums" />;
    return <OpenAlbum album={album.data} photos={photos} />;
}
