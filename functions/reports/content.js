import { removePhoto } from '../albums/removePhoto.js';
import { collectionOf, communityRef, db, read } from '../core/store.js';
import { isInThread } from '../domain/chat.js';
import { isOrganizer } from '../domain/permissions.js';
import { isAmongReaders, wordsOf } from '../domain/posts.js';
import { notFound } from '../domain/refusal.js';
import { thingAt } from '../domain/reports.js';
import { removePost } from '../posts/removePost.js';

const refAt = (communityId, path) => db.doc(`${communityRef(communityId).path}/${path}`);

async function mayRead(communityId, member, path) {
    const [collection, parentId] = path.split('/');
    if (thingAt(path) === 'message') return isInThread(member, parentId);
    const parent = await read(collectionOf(communityId, collection).doc(parentId));
    return isOrganizer(member) || (parent && isAmongReaders(member, parent));
}

const copyOfPhoto = ({ uploaderId, storageKey, width, height }) => ({
    authorId: uploaderId,
    body: '',
    photos: [{ storageKey, width, height }],
});

const copyOfWriting = ({ authorId, body, poll, photos = [] }) => ({
    authorId,
    body: wordsOf({ body, poll }),
    photos,
});

async function copyAt(communityId, path) {
    const record = await read(refAt(communityId, path));
    return record && (thingAt(path) === 'photo' ? copyOfPhoto : copyOfWriting)(record);
}

/** `{ authorId, body, photos }` of what lies at a path. What a member may not read is refused as if it were gone. */
export async function readAs(member, communityId, path) {
    const copy = (await mayRead(communityId, member, path)) && (await copyAt(communityId, path));
    if (!copy) throw notFound(thingAt(path));
    return copy;
}

/** Deletes what lies at a path, and resolves to what it was: null if its author was quicker. */
export async function takeDown(communityId, path) {
    const copy = await copyAt(communityId, path);
    if (!copy) return null;
    const [, parentId, , ownId] = path.split('/');
    const thing = thingAt(path);
    if (thing === 'post') await removePost(communityId, parentId);
    else if (thing === 'photo') await removePhoto(communityId, parentId, ownId);
    else await refAt(communityId, path).delete();
    return copy;
}
