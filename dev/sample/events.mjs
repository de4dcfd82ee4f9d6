import { writeInBatches } from '../../functions/core/store.js';
import { EVERYONE, NOBODY } from '../../functions/domain/audience.js';
import { PLAN_DEFAULTS } from '../../functions/domain/eventPlan.js';
import { weekdayOf } from '../../functions/domain/recurrence.js';
import { DAY, HOUR } from '../../functions/domain/time.js';
import { addDays, wallClockOf } from '../../functions/domain/wallClock.js';
import { eventRef, rsvpRef } from '../../functions/events/refs.js';
import { settle } from '../../functions/events/settle.js';

/** Stores `{ userId, answer, guests, at }` answers as their owners' apps would. */
export const writeAnswers = (communityId, eventId, answers) =>
    writeInBatches(answers, (batch, { userId, answer, guests = 0, at = Date.now() }) =>
        batch.set(rsvpRef(communityId, eventId, userId), {
            eventId,
            userId,
            answer,
            guests,
            pending: true,
            updatedAt: new Date(at),
        }),
    );

const hours = (date, from, to) => ({ start: { date, time: from }, end: { date, time: to } });

function describeEvents({ groups, timeZone, now }) {
    const soon = addDays(wallClockOf(now, timeZone).date, 2);
    const saturday = addDays(soon, (13 - weekdayOf(soon)) % 7);
    const inviting = (...groupIds) => ({ ...NOBODY, groupIds });
    return [
        {
            title: 'Big river cleanup',
            ...hours(saturday, '09:00', '12:30'),
            location: 'Mill Bridge car park, 12 Towpath Lane, north gate',
            details:
                'We clear the bank from the bridge to the weir. Gloves and pickers are provided. Bring **sturdy boots** and a water bottle.',
            audience: inviting(groups.crew, groups.drivers),
            replyBy: { date: addDays(saturday, -1), time: '18:00' },
            capacity: 16,
            maxGuests: 2,
            answers: { going: 'jonas amir lena dana bea maya kofi grace', maybe: 'sora tom', no: 'felix' },
            guests: { bea: 2 },
            notes: {
                amir: 'Two free seats from the station',
                jonas: 'Bringing the trailer',
                lena: 'I have to leave at noon',
            },
        },
        {
            title: 'Kayak litter patrol',
            ...hours(addDays(saturday, 1), '08:00', '10:00'),
            location: 'Boathouse slipway',
            details: 'We have five kayaks. You must be able to swim 50 metres.',
            capacity: 5,
            answers: { going: 'zoe owen yuki maya hugo priya jonas elias', no: 'ruth walter dana' },
        },
        {
            title: 'Sorting night',
            ...hours(addDays(saturday, 3), '18:00', '20:00'),
            location: 'Depot, Unit 4',
            details: 'We weigh the weekend’s haul and sort it for recycling. There is tea.',
            repeat: { pattern: 'weekly', every: 1, weekdays: [2], count: 8, until: null },
            answers: { going: 'ruth walter carmen noor paul maya', maybe: 'ines nadia' },
        },
        {
            title: 'Willow planting',
            ...hours(addDays(saturday, 14), '09:00', '17:00'),
            allDay: true,
            location: 'North bank, below the old weir',
            audience: inviting(groups.bank),
            answers: { going: 'dana hugo carmen', maybe: 'yuki' },
        },
        {
            title: 'Heron Island sweep',
            ...hours(addDays(saturday, -14), '09:00', '13:00'),
            location: 'Heron Island footbridge',
            plannedAt: now - 30 * DAY,
            answers: { going: 'dana maya jonas amir bea kofi lena sora tom priya zoe felix grace owen', no: 'ruth' },
        },
    ];
}

export async function seedEvents(sample) {
    const { communityId, timeZone, people, as, now } = sample;
    for (const { answers, guests = {}, notes = {}, plannedAt = now - 4 * DAY, ...plan } of describeEvents(sample)) {
        const { eventId } = await as(people.dana, 'createEvent', {
            ...PLAN_DEFAULTS,
            timeZone,
            audience: EVERYONE,
            ...plan,
        });
        const given = Object.entries(answers).flatMap(([answer, names]) =>
            names.split(' ').map((name, turn) => ({
                userId: people[name].id,
                answer,
                guests: guests[name],
                at: plannedAt + turn * 9 * HOUR,
            })),
        );
        await writeAnswers(communityId, eventId, given);
        await settle({ communityId, eventId, now });
        await writeInBatches(Object.entries(notes), (batch, [name, text]) => {
            const userId = people[name].id;
            batch.set(eventRef(communityId, eventId).collection('notes').doc(userId), {
                userId,
                text,
                updatedAt: new Date(now),
            });
        });
    }
}
