import { cancelEvent } from '../../../data/events';
import { cancellationSchema } from '../../../functions/domain/events';
import { LIMITS } from '../../../functions/domain/limits';
import { Segments } from '../../ui/Segments';
import { Sheet } from '../../ui/Sheet';
import { SubmitButton } from '../../ui/SubmitButton';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useForm } from '../../ui/useForm';
import { SCOPES } from './scopes';

export function CancelSheet({ event, onClose }) {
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
            <Text tone="soft">Everyone who is going, might come or is waiting will be told. This can’t be undone.</Text>
            {event.seriesId && <Segments label="Dates to cancel" options={SCOPES} {...form.field('scope')} />}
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
