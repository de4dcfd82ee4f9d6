import { cancelEvent, useSeries } from '../../../data/events';
import { cancellationSchema, fromDateOn } from '../../../functions/domain/events';
import { LIMITS } from '../../../functions/domain/limits';
import { plural } from '../../../functions/domain/words';
import { Notice } from '../../ui/Notice';
import { Segments } from '../../ui/Segments';
import { Sheet } from '../../ui/Sheet';
import { SubmitButton } from '../../ui/SubmitButton';
import { TextField } from '../../ui/TextField';
import { useForm } from '../../ui/useForm';
import { describeDays } from '../wording';
import { SCOPES } from './scopes';

function describeDates(event, scope, series) {
    if (scope === 'date') return describeDays(event);
    if (!series) return `Every date from ${describeDays(event)}`;
    return `${plural(fromDateOn(event, series).filter(({ status }) => status === 'scheduled').length, 'date')}, from ${describeDays(event)}`;
}

export function CancelSheet({ event, onClose }) {
    const series = useSeries(event);
    const form = useForm({
        initial: { scope: 'date', reason: '' },
        schema: cancellationSchema,
        draft: `cancel/${event.id}`,
        onSubmit: (cancellation) => cancelEvent(event.id, cancellation).then(onClose),
    });
    return (
        <Sheet
            title={`Cancel ${event.title}?`}
            onClose={onClose}
            footer={<SubmitButton form={form} title="Cancel and tell them" tone="bad" />}
        >
            {event.seriesId && <Segments label="Dates to cancel" options={SCOPES} {...form.field('scope')} />}
            <Notice
                tone="warn"
                icon="calendar-outline"
                title={describeDates(event, form.values.scope, series.data)}
                text="Everyone who is going, might come or is waiting will be told. This can’t be undone."
            />
            <TextField
                label="Reason"
                placeholder="If you want to give one"
                lines={2}
                limit={LIMITS.description}
                {...form.field('reason')}
            />
        </Sheet>
    );
}
