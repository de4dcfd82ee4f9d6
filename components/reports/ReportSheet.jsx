import { useMembership } from '../../data/membership';
import { fileReport } from '../../data/reports';
import { hrefTo } from '../../data/session';
import { directThreadId } from '../../functions/domain/chat';
import { LIMITS } from '../../functions/domain/limits';
import { isOrganizer } from '../../functions/domain/permissions';
import { REPORT_REASONS, reportObjection, reportSchema, thingAt } from '../../functions/domain/reports';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { RadioRows } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { SubmitButton } from '../ui/SubmitButton';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { toast } from '../ui/toast';
import { useForm } from '../ui/useForm';

const REASONS = Object.entries(REPORT_REASONS).map(([value, label]) => ({ value, label }));

function ReportForm({ path, onClose }) {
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
                Organizers and admins will see this one {thing}, and that you reported it. Its author is not told who
                did.
            </Text>
            <Field label="What is wrong?" error={form.errors.reason}>
                <RadioRows label="What is wrong?" options={REASONS} {...form.field('reason')} />
            </Field>
            <TextField label="Note (optional)" lines={2} limit={LIMITS.description} {...form.field('note')} />
        </Sheet>
    );
}

export function ReportSheet({ path, authorId, onClose }) {
    const { me, directory } = useMembership();
    const organizerIds = directory.active.filter(isOrganizer).map(({ id }) => id);
    const objection = reportObjection(organizerIds, authorId);
    if (!objection) return <ReportForm path={path} onClose={onClose} />;
    return (
        <Sheet title="Nobody to report to" onClose={onClose}>
            <Notice tone="warn" icon="flag-outline" text={objection} />
            <Text>
                You can write to {directory.person(authorId).name} about it, or block their direct messages in that
                chat’s menu.
            </Text>
            <Button
                title="Open the chat"
                look="outline"
                href={hrefTo(`chat/${directThreadId(me.id, authorId)}`)}
                onPress={onClose}
            />
        </Sheet>
    );
}
