import { useEffect } from 'react';
import { DialogProvider } from '../../context/DialogContext';
import { useMembership } from '../../data/membership';
import { bylineOf } from '../../functions/domain/directory';
import { formatInstant } from '../../utils/dates';
import { PhotoViewer } from '../photos/PhotoViewer';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { PhotoMenu } from './PhotoMenu';

const LOAD_AHEAD = 5;

/** The viewer over an album's paged `photos`. It follows a photo's id, since new ones shift every place. */
export function AlbumViewer({ album, photos, total, photoId, onOpen }) {
    const { directory } = useMembership();
    const index = photos.data.findIndex(({ id }) => id === photoId);
    const photo = photos.data[index];
    useEffect(() => {
        if (index >= photos.data.length - LOAD_AHEAD) photos.loadMore();
    }, [index, photos]);
    if (!photo) return null;

    // iOS shows a dialog above the viewer only if it is rendered inside it.
    const actions = (
        <DialogProvider>
            <PhotoMenu album={album} photo={photo} />
            <ConfirmDialog />
        </DialogProvider>
    );
    return (
        <PhotoViewer
            photos={photos.data}
            index={index}
            total={total}
            caption={`${bylineOf(directory.person(photo.uploaderId))} · ${formatInstant(photo.createdAt, 'day')}`}
            actions={actions}
            onMove={(next) => onOpen(photos.data[next].id)}
            onClose={() => onOpen(null)}
        />
    );
}
