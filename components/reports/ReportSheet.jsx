import { fileReport } from '../../data/reports';
import { LIMITS } from '../../functions/domain/limits';
import { REPORT_REASONS, reportSchema, thingAt } from '../../functions/domain/reports';
import { Field } from '../ui/Field';
import { RadioRows } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { SubmitButton } from '../ui/SubmitButton';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { toast } from '../ui/toast';
import { useForm } from '../ui/useForm';

const REASONS = Object.entries(REPORT_REASONS).map(([value, label]) => ({ value, label }));

export function ReportSheet({ path, onClose }) {
    const thing = thingAt(path);
    const form = useForm({
        initial: { path, reason: null, note: '' },
        schema: reportSchema,
        draft: `report/${path}`,
        async onSubmit(input) {
            await fileReport(input);
            onClose();
            toast.done('Reported to the organizers');
        },
    });
    return (
        <Sheet
            title={`Report this ${thing}`}
            onClose={onClose}
            footer={<SubmitButton form={form} title="Send report" />}
        >
            <Text variant="small" tone="soft">
                Organizers and admins will see this one {thing}, and that you reported it. Nobody else is told.
            </Text>
            <Field label="What is wrong?" error={form.errors.reason}>
                <RadioRows label="What is wrong?" options={REASONS} {...form.field('reason')} />
            </Field>
            <TextField label="Note (optional)" lines={2} limit={LIMITS.description} {...form.field('note')} />
        </Sheet>
    );
}
