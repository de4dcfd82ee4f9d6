import { writeAnswers } from '../../dev/sample/events.mjs';
import { seatsOf } from '../../functions/domain/seats.js';
import { settle } from '../../functions/events/settle.js';
import { readDirectory } from '../../functions/members/membership.js';
import { planWith } from './plans.js';

/** An event that Omar plans in a world: Sorting night for everyone, unless `changes` say otherwise. */
export async function planEvent(world, changes, now = Date.now()) {
    const plan = planWith(changes);
    const { eventId } = await world.as(world.omar, 'createEvent', plan, now);
    const read = (id = eventId) => world.read(`events/${id}`);
    return {
        id: eventId,
        plan,
        read,
        href: world.href(`events/${eventId}`),
        dates: async () => (await world.readAll('events')).sort((a, b) => a.startsAt - b.startsAt),
        manage: (action, input) => world.as(world.omar, action, { eventId, ...input }, now),
        edit: (edits) => world.as(world.omar, 'editEvent', { eventId, ...plan, ...edits }, now),

        async answer(person, answer, { guests, on = eventId } = {}) {
            await writeAnswers(world.id, on, [{ userId: person.id, answer, guests }]);
            await settle({ communityId: world.id, eventId: on, now });
        },

        /** Each seat as "Vera going", in the order of the line. */
        async seats(id) {
            const directory = await readDirectory(world.id);
            return seatsOf(await read(id)).map(
                ({ number, state }) => `${directory.numbered(number).name.split(' ')[0]} ${state}`,
            );
        },
    };
}
