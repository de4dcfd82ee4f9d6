import { db, read, readAll } from '../core/store.js';
import { albumRef, photosOf } from './refs.js';

/** Brings an album's count and cover into line with its photos. Unless one is chosen, the cover is the newest. */
export const summarizeAlbum = ({ communityId, albumId }) =>
    db.runTransaction(async (transaction) => {
        const album = await read(albumRef(communityId, albumId), transaction);
        if (!album) return;
        const photos = photosOf(communityId, albumId);
        const [counted, [newest], chosen] = await Promise.all([
            transaction.get(photos.count()),
            readAll(photos.orderBy('createdAt', 'desc').limit(1), transaction),
            album.coverPhotoId && read(photos.doc(album.coverPhotoId), transaction),
        ]);
        transaction.update(albumRef(communityId, albumId), {
            photoCount: counted.data().count,
            coverPhotoId: chosen?.id ?? null,
            coverKey: (chosen ?? newest)?.storageKey ?? null,
        });
    });
