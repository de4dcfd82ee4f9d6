import { storePicture } from '../../dev/sample/pictures.mjs';
import { photosOf } from '../../functions/albums/refs.js';
import { readAll, writeInBatches } from '../../functions/core/store.js';

/** Omar's album for everyone, with `count` photos of Viktor's. `photos()` reads them, newest first. */
export async function createAlbum(world, count = 0) {
    const { albumId } = await world.as(world.omar, 'createAlbum', { title: 'Harvest', groupId: null });
    const collection = photosOf(world.id, albumId);
    const photos = await Promise.all(
        Array.from({ length: count }, async (_, index) => ({
            ...(await storePicture(index)),
            uploaderId: world.viktor.id,
            createdAt: new Date(Date.UTC(2026, 5, 1, 9, index)),
        })),
    );
    await writeInBatches(photos, (batch, photo) => batch.set(collection.doc(), photo));
    return {
        albumId,
        href: world.href(`albums/${albumId}`),
        photos: () => readAll(collection.orderBy('createdAt', 'desc')),
    };
}
