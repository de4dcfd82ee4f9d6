import { useState } from 'react';
import { answerFor } from '../../../data/rsvps';
import { reseat } from '../../../functions/domain/seating';
import { ANSWERS, seatsOf, STATE_NAMES } from '../../../functions/domain/seats';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Segments } from '../../ui/Segments';
import { Sheet } from '../../ui/Sheet';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';

const OPTIONS = ANSWERS.map((value) => ({ value, label: STATE_NAMES[value] }));

/** Whoever takes an answer over the phone must know before promising a place. */
function describeShortage(event, entered) {
    const { seats } = reseat(seatsOf(event), [entered], { capacity: event.capacity, promotes: false });
    const { state, guests, guestsAsked } = seats.find(({ number }) => number === entered.number);
    if (state === 'waiting') return 'There is no room, so this puts them on the waitlist.';
    return guests < guestsAsked && 'There is no room for more guests, so they keep the places that they have.';
}

export function AnswerForSheet({ event, row: { person, seat }, note, onClose }) {
    const [answer, setAnswer] = useState(ANSWERS.includes(seat?.state) ? seat.state : 'going');
    const [guests, setGuests] = useState(Math.min(seat?.guests ?? 0, event.maxGuests));
    const shortage = describeShortage(event, { number: person.number, answer, guests });
    const save = () => answerFor(event.id, person.id, answer, guests).then(onClose);
    return (
        <Sheet
            title={`Answer for ${person.name}`}
            onClose={onClose}
            footer={<Button title="Save answer" needsNetwork onPress={save} />}
        >
            {Boolean(note) && <Notice icon="chatbox-outline" title="Their note" text={note} />}
            <Segments label="Their answer" options={OPTIONS} value={answer} onChange={setAnswer} />
            {event.maxGuests > 0 && answer === 'going' && (
                <Stepper label="Guests" value={guests} max={event.maxGuests} onChange={setGuests} />
            )}
            {shortage && <Notice tone="warn" icon="hourglass-outline" text={shortage} />}
            <Text variant="small" tone="soft">
                The list will say that you entered it.
            </Text>
        </Sheet>
    );
}
