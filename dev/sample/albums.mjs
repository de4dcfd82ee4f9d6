import { photosOf } from '../../functions/albums/refs.js';
import { summarizeAlbum } from '../../functions/albums/summarizeAlbum.js';
import { writeInBatches } from '../../functions/core/store.js';
import { asDate, DAY, MINUTE } from '../../functions/domain/time.js';
import { postRef } from '../../functions/posts/refs.js';
import { storePicture } from './pictures.mjs';
import { postBy } from './posts.mjs';

const ALBUMS = [
    { title: 'Mill Bridge cleanup', daysAgo: 5, count: 11, by: ['dana', 'jonas', 'maya', 'amir'] },
    { title: 'Kayak litter patrol', group: 'crew', daysAgo: 12, count: 4, by: ['jonas', 'sora'] },
    { title: 'Planting the north bank', group: 'bank', daysAgo: 26, count: 3, by: ['bea', 'hugo'] },
    { title: 'Our river through the year', daysAgo: 60, count: 4, by: ['maya', 'walter'] },
];

export async function seedAlbums({ communityId, people, groups, as, now }) {
    let drawn = 0;
    for (const { title, group, daysAgo, count, by } of ALBUMS) {
        const createdAt = now - daysAgo * DAY;
        const { albumId } = await as(
            people[by[0]],
            'createAlbum',
            { title, groupId: groups[group] ?? null },
            createdAt,
        );
        const photos = await Promise.all(
            Array.from({ length: count }, async (_, index) => ({
                ...(await storePicture(drawn++)),
                uploaderId: people[by[index % by.length]].id,
                createdAt: asDate(createdAt + index * 20 * MINUTE),
            })),
        );
        await writeInBatches(photos, (batch, photo) => batch.set(photosOf(communityId, albumId).doc(), photo));
        await summarizeAlbum({ communityId, albumId });
    }

    const body = 'The river below Mill Bridge, without a bottle in sight. Add your own photos to the album!';
    const photos = await Promise.all([25, 26, 28].map(storePicture));
    await postRef(communityId, 'riverPhotos').set(postBy(people.maya, { body, photos, at: now - 4 * DAY }));
}
