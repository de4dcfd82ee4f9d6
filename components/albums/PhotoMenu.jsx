import { useConfirm } from '../../context/DialogContext';
import { deletePhoto, setAlbumCover } from '../../data/albums';
import { cancelUpload } from '../../data/media/uploads';
import { useMembership } from '../../data/membership';
import { useUpload } from '../../data/photos';
import { mayDeletePhoto } from '../../functions/domain/albums';
import { manages } from '../../functions/domain/permissions';
import { useReport } from '../reports/useReport';
import { MenuButton } from '../ui/Menu';
import { toast } from '../ui/toast';

const DELETION = {
    title: 'Delete this photo?',
    consequence: 'It will be deleted for everyone. This can’t be undone.',
    action: 'Delete photo',
};

export function PhotoMenu({ album, photo }) {
    const { me } = useMembership();
    const confirm = useConfirm();
    const upload = useUpload(photo.storageKey);
    const report = useReport({ path: `albums/${album.id}/photos/${photo.id}`, authorId: photo.uploaderId });

    async function makeCover() {
        await setAlbumCover(album.id, photo.id);
        toast.done('This is now the cover');
    }

    async function remove() {
        if (await confirm(DELETION)) await deletePhoto(album.id, photo);
    }

    const items = upload
        ? [
              {
                  icon: 'close-circle-outline',
                  title: 'Don’t upload',
                  danger: true,
                  onPress: () => cancelUpload(upload.entryId),
              },
          ]
        : [
              manages(me, album) &&
                  album.coverPhotoId !== photo.id && {
                      icon: 'star-outline',
                      title: 'Use as cover',
                      onPress: makeCover,
                  },
              report.menuItem,
              mayDeletePhoto(me, photo) && {
                  icon: 'trash-outline',
                  title: 'Delete photo',
                  danger: true,
                  onPress: remove,
              },
          ];
    return (
        <>
            <MenuButton label="Photo options" look="glass" items={items} />
            {report.sheet}
        </>
    );
}
