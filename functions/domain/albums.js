import * as v from 'valibot';
import { id, requiredText } from './fields.js';
import { LIMITS } from './limits.js';
import { isOrganizer } from './permissions.js';

export const PHOTOS_AT_ONCE = 100;

export const albumSchema = v.object({
    title: requiredText(LIMITS.title, 'Give the album a title.'),
    groupId: v.nullable(id),
});

/** An album is for one group, or with none for the whole community. */
export const audienceOfAlbum = ({ groupId }) => ({
    everyone: !groupId,
    groupIds: groupId ? [groupId] : [],
    userIds: [],
});

export const mayDeletePhoto = (member, photo) => isOrganizer(member) || photo.uploaderId === member.id;
