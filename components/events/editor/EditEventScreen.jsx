import { useState } from 'react';
import { useConfirm } from '../../../context/DialogContext';
import { useNow } from '../../../context/useNow';
import { editEvent, useSeries } from '../../../data/events';
import { useMembership } from '../../../data/membership';
import { useIsLatest } from '../../../data/sync/useLive';
import { planSchema } from '../../../functions/domain/eventPlan';
import { isRelocated, managingObjection, planToRevise, revise } from '../../../functions/domain/eventRevision';
import { fromDateOn } from '../../../functions/domain/events';
import { plural } from '../../../functions/domain/words';
import { DetailScreen, RefusedScreen, UnloadedScreen } from '../../shell/DetailScreen';
import { useExit } from '../../shell/useExit';
import { SwitchRow } from '../../ui/Row';
import { SubmitButton } from '../../ui/SubmitButton';
import { useForm } from '../../ui/useForm';
import { EventGate } from '../EventGate';
import { describeConsequences } from './consequences';
import { EventForm } from './EventForm';
import { valuesOf } from './planValues';

function EditEventForm({ events, scope }) {
    const exit = useExit();
    const [event] = events;
    const { directory } = useMembership();
    const confirm = useConfirm();
    const now = useNow();
    const [isCorrection, setIsCorrection] = useState(false);
    const form = useForm({
        initial: valuesOf(planToRevise(events, scope)),
        schema: planSchema,
        draft: `event/${event.id}/${scope}`,
        isEdit: true,
        async onSubmit(plan) {
            const revisions = revise(events, plan, scope).map((revision) => ({ ...revision, isCorrection }));
            const consequence = describeConsequences(revisions, directory, now);
            if (
                consequence &&
                !(await confirm({ title: 'Save these changes?', consequence, action: 'Save changes', tone: 'accent' }))
            )
                return false;
            await editEvent(event.id, scope, { ...plan, isCorrection });
            return exit.back(`events/${event.id}`);
        },
    });
    return (
        <DetailScreen
            label={events.length > 1 ? `Edit ${plural(events.length, 'date')}` : 'Edit event'}
            parent={`events/${event.id}`}
            footer={<SubmitButton form={form} title="Save" />}
        >
            <EventForm
                form={form}
                invitePlaceholder="Choose who"
                belowLocation={
                    isRelocated({ before: event, after: form.values }) && (
                        <SwitchRow
                            title="Just a correction"
                            detail="The place is the same, so nobody is told"
                            divided={false}
                            value={isCorrection}
                            onChange={setIsCorrection}
                        />
                    )
                }
                canRepeat={!event.seriesId || scope === 'following'}
            />
        </DetailScreen>
    );
}

function EditFollowing({ event }) {
    const series = useSeries(event);
    // The form counts the dates once, so it waits for all of them.
    if (!useIsLatest(series)) return <UnloadedScreen live={series} thing="event" parent="events" />;
    return <EditEventForm events={fromDateOn(event, series.data)} scope="following" />;
}

function Editor({ event, scope }) {
    const objection = managingObjection(useMembership().me, event);
    if (objection) return <RefusedScreen label="Edit event" parent={`events/${event.id}`} objection={objection} />;
    return scope === 'following' ? <EditFollowing event={event} /> : <EditEventForm events={[event]} scope="date" />;
}

export function EditEventScreen({ eventId, scope }) {
    return (
        <EventGate eventId={eventId} needsLatest>
            {(event) => <Editor event={event} scope={scope} />}
        </EventGate>
    );
}
