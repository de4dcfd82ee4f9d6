import * as v from 'valibot';
import { useSeries, useUpcomingEvents } from '../../../data/events';
import { useMembership } from '../../../data/membership';
import { answerEvent, leaveNote } from '../../../data/rsvps';
import { canAnswer } from '../../../functions/domain/events';
import { text } from '../../../functions/domain/fields';
import { LIMITS } from '../../../functions/domain/limits';
import { STATE_NAMES } from '../../../functions/domain/seats';
import { SwitchRow } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Stepper } from '../../ui/Stepper';
import { SubmitButton } from '../../ui/SubmitButton';
import { TextField } from '../../ui/TextField';
import { useForm } from '../../ui/useForm';

const schema = v.looseObject({ note: v.nullable(text(LIMITS.description)) });

/** The dates of a series that I can answer; offline, those that the agenda has saved. */
function useOpenDates(event, now) {
    const { me } = useMembership();
    const series = useSeries(event);
    const listed = useUpcomingEvents(now).data?.filter(({ seriesId }) => seriesId === event.seriesId);
    return (series.data ?? listed ?? []).filter((date) => canAnswer(date, me, now));
}

/** What goes with an answer: guests, a note, and the rest of the series. */
export function AnswerSheet({ event, standing, note, now, onClose }) {
    const dates = useOpenDates(event, now);
    const form = useForm({
        // The note stays null until it is typed in, since the stored one may still be on its way.
        initial: { guests: standing.guestsAsked, note: null, forAll: false },
        schema,
        draft: `answer/${event.id}`,
        isEdit: true,
        async onSubmit(values) {
            if (values.note !== null) await leaveNote(event, values.note);
            await Promise.all(
                (values.forAll ? dates : [event]).map((date) => answerEvent(date, standing.answer, values.guests)),
            );
            onClose();
        },
    });
    return (
        <Sheet
            title={`Your answer: ${STATE_NAMES[standing.answer]}`}
            onClose={onClose}
            footer={<SubmitButton form={form} title="Save" needsNetwork={false} />}
        >
            {event.maxGuests > 0 && standing.answer === 'going' && (
                <Stepper
                    label="Guests"
                    detail={`You can bring up to ${event.maxGuests}`}
                    max={event.maxGuests}
                    {...form.field('guests')}
                />
            )}
            {dates.length > 1 && (
                <SwitchRow
                    title={`Same answer for all ${dates.length} dates`}
                    detail="You can still change any one of them"
                    divided={false}
                    {...form.field('forAll')}
                />
            )}
            <TextField
                label="Note to the organizers"
                hint="Only they can read it."
                lines={2}
                limit={LIMITS.description}
                {...form.field('note')}
                value={form.values.note ?? note}
            />
        </Sheet>
    );
}
