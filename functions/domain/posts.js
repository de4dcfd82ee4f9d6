import * as v from 'valibot';
import { audienceSchema, isNobody, readersOf } from './audience.js';
import { text } from './fields.js';
import { LIMITS } from './limits.js';
import { pollSchema } from './polls.js';
import { excerpt, plural } from './words.js';

const OPENING = { characters: 480, lines: 10 };

const content = {
    body: text(LIMITS.longText),
    photos: v.pipe(v.array(v.unknown()), v.maxLength(LIMITS.photos, `Add at most ${LIMITS.photos} photos.`)),
};

const audience = v.pipe(
    audienceSchema,
    v.check((chosen) => !isNobody(chosen), 'Choose who this is for.'),
);

const saysSomething = v.forward(
    v.check(({ body, photos, hasPoll }) => body !== '' || photos.length > 0 || hasPoll, 'Write something first.'),
    ['body'],
);

export const newPostSchema = (now) =>
    v.pipe(
        v.variant('hasPoll', [
            v.object({ ...content, audience, hasPoll: v.literal(false) }),
            v.object({ ...content, audience, hasPoll: v.literal(true), ...pollSchema(now).entries }),
        ]),
        saysSomething,
        v.transform(({ body, photos, audience, hasPoll, ...poll }) => ({
            body,
            photos,
            audience,
            poll: hasPoll ? poll : null,
        })),
    );

export const editedPostSchema = v.pipe(v.object({ ...content, hasPoll: v.boolean() }), saysSomething);

export const addressingOf = (chosen, authorId) => ({
    authorId,
    targetGroupIds: chosen.groupIds,
    readers: readersOf(chosen, authorId),
});

export const isAmongReaders = (member, item) => item.readers.some((key) => member.keys.includes(key));

/** All that an author typed into a post. */
export const wordsOf = ({ body, poll }) => [body, poll?.question, ...(poll?.options ?? [])].filter(Boolean).join('\n');

const withoutMarkdown = (body) =>
    body
        .replace(/\[([^[\]]*)\]\([^()\s]*\)/g, '$1')
        .replace(/^(#{1,6}|[>*-]) /gm, '')
        .replace(/(^|\W)(\*\*|~~|[*_`])(\S|\S.*?\S)\2(?!\w)/g, '$1$3');

/** A post in one plain line. */
export const summaryOf = ({ body, photos, poll }, length) =>
    excerpt(poll?.question ?? withoutMarkdown(body), length) || plural(photos.length, 'photo');

/** As much of a body as a wall shows. It ends with a line, a sentence or a word, so that no link is cut short. */
export function openingOf(body) {
    const head = [...body].slice(0, OPENING.characters).join('').split('\n', OPENING.lines).join('\n');
    if (head === body) return body;
    const ends = [`${head}${body[head.length]}`.lastIndexOf('\n'), head.lastIndexOf('. ') + 1];
    const end = ends.find((index) => index > head.length / 2) ?? head.search(/\s\S*$/);
    return `${(end > 0 ? head.slice(0, end) : head).trimEnd()} …`;
}
