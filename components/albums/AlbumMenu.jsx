import { useState } from 'react';
import { useConfirm } from '../../context/DialogContext';
import { deleteAlbum } from '../../data/albums';
import { excerpt, plural } from '../../functions/domain/words';
import { useExit } from '../shell/useExit';
import { MenuButton } from '../ui/Menu';
import { AlbumEditor } from './AlbumEditor';

export function AlbumMenu({ album }) {
    const exit = useExit();
    const confirm = useConfirm();
    const [renaming, setRenaming] = useState(false);

    async function remove() {
        const photos = album.photoCount > 0 ? ` and its ${plural(album.photoCount, 'photo')}` : '';
        const consequence = `The album${photos} will be deleted for everyone. This can’t be undone.`;
        if (!(await confirm({ title: `Delete ${excerpt(album.title, 40)}?`, consequence, action: 'Delete album' })))
            return;
        await deleteAlbum(album.id);
        exit.back('albums');
    }

    const items = [
        { icon: 'create-outline', title: 'Rename album', onPress: () => setRenaming(true) },
        { icon: 'trash-outline', title: 'Delete album', danger: true, onPress: remove },
    ];
    return (
        <>
            <MenuButton label="Album options" title={album.title} items={items} />
            {renaming && <AlbumEditor album={album} onClose={() => setRenaming(false)} />}
        </>
    );
}
