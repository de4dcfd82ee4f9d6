import * as v from 'valibot';
import { useNow } from '../../../context/useNow';
import { createEvent } from '../../../data/events';
import { useMembership } from '../../../data/membership';
import { EVERYONE, isNobody, NOBODY, peopleIn } from '../../../functions/domain/audience';
import { movedTo, PLAN_DEFAULTS, planOf, planSchema } from '../../../functions/domain/eventPlan';
import { permissionObjection } from '../../../functions/domain/permissions';
import { addDays, calendarDate, daysBetween, wallClockOf } from '../../../functions/domain/wallClock';
import { countPeople, formatCount } from '../../../functions/domain/words';
import { DetailScreen, RefusedScreen } from '../../shell/DetailScreen';
import { useExit } from '../../shell/useExit';
import { SubmitButton } from '../../ui/SubmitButton';
import { useForm } from '../../ui/useForm';
import { EventGate } from '../EventGate';
import { EventForm } from './EventForm';
import { valuesOf } from './planValues';

// With nobody chosen the button reads "Invite everyone", so pressing it is that choice.
const toInput = (values) => ({ ...values, audience: isNobody(values.audience) ? EVERYONE : values.audience });

function NewEventForm({ plan, draft }) {
    const exit = useExit();
    const { directory } = useMembership();
    const form = useForm({
        initial: valuesOf(plan),
        schema: planSchema,
        toInput,
        draft,
        async onSubmit(input, requestId) {
            const { eventId } = await createEvent(input, requestId);
            exit.onTo(`events/${eventId}`);
        },
    });
    const { audience } = toInput(form.values);
    const { length } = peopleIn(audience, directory);
    return (
        <DetailScreen
            label="New event"
            parent="events"
            footer={
                <SubmitButton
                    form={form}
                    title={
                        audience.everyone ? `Invite everyone (${formatCount(length)})` : `Invite ${countPeople(length)}`
                    }
                />
            }
        >
            <EventForm form={form} invitePlaceholder="Everyone, or choose who" canRepeat />
        </DetailScreen>
    );
}

/** The same event on the next such weekday that is still to come. */
function copyOf(event, today) {
    const plan = { ...planOf(event), repeat: null };
    const weeks = Math.max(1, Math.floor(daysBetween(plan.start.date, today) / 7) + 1);
    return movedTo(plan, addDays(plan.start.date, 7 * weeks));
}

/** Plans an event: from nothing, on a `date`, for a group, or as a copy of another. */
export function NewEventScreen({ date, groupId, copyId }) {
    const { community, me } = useMembership();
    const { timeZone } = community;
    const today = wallClockOf(useNow(), timeZone).date;
    const objection = permissionObjection(community, me, 'createEvents');
    if (objection) return <RefusedScreen label="New event" parent="events" objection={objection} />;

    const draft = `event/new/${copyId ?? groupId ?? date ?? ''}`;
    if (copyId)
        return (
            <EventGate eventId={copyId}>
                {(event) => <NewEventForm key={draft} plan={copyOf(event, today)} draft={draft} />}
            </EventGate>
        );

    const day = v.is(calendarDate, date) ? date : addDays(today, 1);
    const audience = { ...NOBODY, groupIds: groupId ? [groupId] : [] };
    const plan = {
        ...PLAN_DEFAULTS,
        title: '',
        start: { date: day, time: '18:00' },
        end: { date: day, time: '20:00' },
        timeZone,
        audience,
    };
    return <NewEventForm key={draft} plan={plan} draft={draft} />;
}
