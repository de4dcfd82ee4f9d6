import { messagesOf } from '../../functions/chat/refs.js';
import { db } from '../../functions/core/store.js';
import { EVERYONE_KEY } from '../../functions/domain/audience.js';
import { directThreadId } from '../../functions/domain/chat.js';
import { asDate, DAY, HOUR, MINUTE } from '../../functions/domain/time.js';
import { memberRef } from '../../functions/members/membership.js';
import { storePicture } from './pictures.mjs';

const READ_UP_TO = 25 * MINUTE;

/** Each line is `[how long ago, author, text, picture]`. A thread is everyone's, a group's or two people's. */
const THREADS = {
    everyone: [
        [
            3 * DAY,
            'dana',
            'The council has confirmed our permit for the whole season. Thank you for signing, everyone!',
        ],
        [3 * DAY - 9 * MINUTE, 'ruth', 'Wonderful news 🎉'],
        [3 * DAY - 40 * MINUTE, 'hugo', 'Does it cover the island as well?'],
        [
            3 * DAY - 52 * MINUTE,
            'dana',
            'It does, outside the nesting months. The map is at https://example.org/permit',
        ],
        [5 * HOUR, 'paul', 'Earn 500 a week from home! Ask me how, or see https://example.com/easy-money'],
        [2 * HOUR, 'grace', 'Someone left a green flask at the depot. It is on the shelf by the door.'],
    ],
    crew: [
        [DAY + 2 * HOUR, 'maya', 'The river is back down, so we are on.', 5],
        [DAY + HOUR, 'bea', 'I’ll bring flapjacks.'],
        [62 * MINUTE, 'maya', 'Morning! The north gate is open.'],
        [61 * MINUTE, 'maya', 'Park on the grass, not the towpath.'],
        [50 * MINUTE, 'amir', 'I have two free seats from the station.'],
        [47 * MINUTE, 'dana', 'I’ll take one, thanks Amir'],
        [12 * MINUTE, 'lena', 'Does anyone have spare waders in size 6?'],
        [9 * MINUTE, 'kofi', 'In the trailer, left side.'],
    ],
    drivers: [
        [2 * DAY, 'felix', 'The trailer’s left indicator is out. I have a spare bulb.'],
        [2 * DAY - HOUR, 'jonas', 'Thanks Felix, I’ll fit it before we load.'],
    ],
    bank: [
        [DAY + 5 * HOUR, 'carmen', 'The willow cuttings are here, all 120 of them.'],
        [DAY + 4 * HOUR, 'owen', 'Keep them in water until we plant.'],
    ],
    'dana maya': [
        [4 * HOUR, 'dana', 'Could you give the safety talk this week?'],
        [20 * MINUTE, 'maya', 'Of course. Shall I mention the new first-aid kit?'],
    ],
    'dana walter': [
        [4 * DAY, 'walter', 'My knee is playing up. Is there a sitting-down job for me?'],
        [4 * DAY - HOUR, 'dana', 'The welcome desk would love to have you.'],
    ],
    'maya jonas': [
        [3 * HOUR, 'jonas', 'Who has the depot key this week?'],
        [15 * MINUTE, 'maya', 'I do. I can drop it round this evening.'],
    ],
};

export async function seedChat({ communityId, people, groups, as, now }) {
    const channels = { everyone: EVERYONE_KEY, ...groups };
    const batch = db.batch();
    for (const [name, lines] of Object.entries(THREADS)) {
        const readers = name in channels ? ['dana', 'maya', 'jonas'] : name.split(' ');
        const readerIds = readers.map((reader) => people[reader].id);
        const threadId = channels[name] ?? directThreadId(...readerIds);
        for (const [sequence, [ago, author, body, picture]] of lines.entries()) {
            const photos = picture ? [await storePicture(picture)] : [];
            const message = { authorId: people[author].id, body, photos, sequence, createdAt: asDate(now - ago) };
            batch.set(messagesOf(communityId, threadId).doc(`line${sequence}`), message);
        }
        for (const readerId of readerIds) {
            const marker = memberRef(communityId, readerId).collection('markers').doc(threadId);
            batch.set(marker, { readAt: asDate(now - READ_UP_TO) });
        }
    }
    await batch.commit();

    const advert = THREADS.everyone.findIndex(([, author]) => author === 'paul');
    const path = `threads/${EVERYONE_KEY}/messages/line${advert}`;
    const note = 'This doesn’t sound like Paul. Has someone got into his e-mail?';
    await as(people.ruth, 'fileReport', { path, reason: 'spam', note }, now - 4 * HOUR);
    await as(people.tom, 'fileReport', { path, reason: 'spam', note: '' }, now - 3 * HOUR);
}
