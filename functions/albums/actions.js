import * as v from 'valibot';
import { memberAction } from '../core/action.js';
import { deleteTree } from '../core/deleteTree.js';
import { db, read, readAll, readExisting } from '../core/store.js';
import { albumSchema, audienceOfAlbum, mayDeletePhoto } from '../domain/albums.js';
import { readersOf } from '../domain/audience.js';
import { id } from '../domain/fields.js';
import { isOrganizer, manages } from '../domain/permissions.js';
import { invalid, notAllowed } from '../domain/refusal.js';
import { asDate } from '../domain/time.js';
import { groupRef } from '../groups/existing.js';
import { albumRef, photosOf } from './refs.js';
import { removePhoto } from './removePhoto.js';

const aPhoto = v.object({ albumId: id, photoId: id });

async function managedAlbumRef({ community, member, input }) {
    const ref = albumRef(community.id, input.albumId);
    const album = await readExisting(ref, 'album');
    if (!manages(member, album)) throw notAllowed('Only organizers and the album’s creator can change it.');
    return ref;
}

async function requireOpenGroup({ community, member, input: { groupId } }) {
    if (!(await read(groupRef(community.id, groupId)))) throw invalid('groupId', 'This group no longer exists.');
    if (!isOrganizer(member) && !member.groupIds.includes(groupId))
        throw invalid('groupId', 'Choose a group that you are in.');
}

export const createAlbum = memberAction(
    { input: albumSchema, permission: 'createAlbums', creates: true },
    async (call) => {
        const { community, member, input, newId, now } = call;
        if (input.groupId) await requireOpenGroup(call);
        const ref = albumRef(community.id, newId);
        await db.runTransaction(async (transaction) => {
            if (await read(ref, transaction)) return;
            transaction.create(ref, {
                ...input,
                readers: readersOf(audienceOfAlbum(input), member.id),
                photoCount: 0,
                coverPhotoId: null,
                coverKey: null,
                createdBy: member.id,
                createdAt: asDate(now),
            });
        });
        return { albumId: newId };
    },
);

export const renameAlbum = memberAction(
    { input: v.object({ albumId: id, title: albumSchema.entries.title }) },
    async (call) => {
        const ref = await managedAlbumRef(call);
        await ref.update({ title: call.input.title });
    },
);

export const setAlbumCover = memberAction({ input: aPhoto }, async (call) => {
    const ref = await managedAlbumRef(call);
    const photoRef = photosOf(call.community.id, ref.id).doc(call.input.photoId);
    await db.runTransaction(async (transaction) => {
        const photo = await readExisting(photoRef, 'photo', transaction);
        transaction.update(ref, { coverPhotoId: photo.id, coverKey: photo.storageKey });
    });
});

export const deleteAlbum = memberAction({ input: v.object({ albumId: id }) }, async (call) => {
    const ref = await managedAlbumRef(call);
    const photos = await readAll(photosOf(call.community.id, ref.id).select('uploaderId', 'storageKey'));
    if (!photos.every((photo) => mayDeletePhoto(call.member, photo))) {
        throw notAllowed('Other people have added photos, so only an organizer can delete this album.');
    }
    await deleteTree(ref);
    return { storageKeys: photos.map((photo) => photo.storageKey) };
});

export const takeDownPhoto = memberAction({ input: aPhoto, role: 'organizer' }, async ({ community, input }) => ({
    storageKeys: await removePhoto(community.id, input.albumId, input.photoId),
}));
