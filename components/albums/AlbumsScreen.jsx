import { useState } from 'react';
import { useAlbums } from '../../data/albums';
import { useMembership } from '../../data/membership';
import { hasMediaStore } from '../../data/photos';
import { GroupFilter } from '../groups/GroupFilter';
import { NO_MEDIA_STORE } from '../photos/NoPhotos';
import { TopScreen } from '../shell/TopScreen';
import { Button } from '../ui/Button';
import { Grid } from '../ui/Grid';
import { EmptyState } from '../ui/states';
import { textScale } from '../ui/textScale';
import { AlbumCard } from './AlbumCard';
import { AlbumEditor } from './AlbumEditor';

const CARD_WIDTH = 150;
const ALL_MINE = [{ value: null, label: 'All shared with me' }];

/** The `create` action, for those who may, and the `editor` that it opens. */
function useNewAlbum(groupId) {
    const { can } = useMembership();
    const [open, setOpen] = useState(false);
    return {
        create: hasMediaStore() && can('createAlbums') && { label: 'New album', onPress: () => setOpen(true) },
        editor: open && <AlbumEditor groupId={groupId} onClose={() => setOpen(false)} />,
    };
}

function AlbumGrid({ create, ...grid }) {
    const text = hasMediaStore() ? 'An album gathers everyone’s photos of a day or a project.' : NO_MEDIA_STORE;
    const empty = (
        <EmptyState icon="images-outline" tone="plum" title="No albums yet" text={text}>
            {create && <Button title="Start an album" onPress={create.onPress} />}
        </EmptyState>
    );
    return (
        <Grid
            cards
            cellWidth={CARD_WIDTH * textScale()}
            mostColumns={3}
            rowClassName="gap-3"
            estimatedItemSize={250}
            empty={empty}
            renderCell={(album) => <AlbumCard album={album} />}
            {...grid}
        />
    );
}

export function AlbumsScreen() {
    const { reachableGroups } = useMembership();
    const [chosenId, setChosenId] = useState(null);
    const group = reachableGroups.find(({ id }) => id === chosenId);
    const groupId = group?.id ?? null;
    const albums = useAlbums(groupId);
    const { create, editor } = useNewAlbum(groupId);
    return (
        <TopScreen
            wide
            section="albums"
            title="Albums"
            eyebrow={group?.name ?? 'Shared photos'}
            headline="Our albums"
            actions={<GroupFilter groups={reachableGroups} wider={ALL_MINE} value={groupId} onChange={setChosenId} />}
            create={create}
        >
            <AlbumGrid live={albums} create={create} />
            {editor}
        </TopScreen>
    );
}

export function AlbumsTab({ group, header }) {
    const albums = useAlbums(group.id);
    const { create, editor } = useNewAlbum(group.id);
    const headerWithCreate = (
        <>
            {header}
            {create && albums.data?.length > 0 && (
                <Button title={create.label} icon="add" look="outline" onPress={create.onPress} />
            )}
        </>
    );
    return (
        <>
            <AlbumGrid live={albums} create={create} header={headerWithCreate} />
            {editor}
        </>
    );
}
