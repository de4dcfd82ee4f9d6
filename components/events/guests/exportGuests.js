import { bylineOf } from '../../../functions/domain/directory';
import { placesOf, STATE_NAMES } from '../../../functions/domain/seats';
import { wallClockOf } from '../../../functions/domain/wallClock';
import { saveCsv } from '../../../utils/saveCsv';
import { groupNamesOf } from '../../members/PersonRow';
import { daysOf } from '../wording';

const HEADER = ['Name', 'Answer', 'Guests', 'Places', 'Note', 'Groups', 'Answered', 'Entered by'];

export function exportGuests(event, lists, notes, { directory, groups }) {
    const rows = Object.entries(lists).flatMap(([state, list]) =>
        list.map(({ person, seat }) => [
            bylineOf(person),
            STATE_NAMES[state],
            seat?.guests ?? 0,
            placesOf(seat),
            notes.get(person.id),
            groupNamesOf(person, groups),
            seat && Object.values(wallClockOf(seat.answeredAt, event.timeZone)).join(' '),
            seat && seat.enteredBy !== null ? directory.numbered(seat.enteredBy)?.name : '',
        ]),
    );
    return saveCsv(`${daysOf(event)[0]} ${event.title}`, [HEADER, ...rows]);
}
