import { sendEventUpdate } from '../../../data/events';
import { useMembership } from '../../../data/membership';
import { recipientsOn, UPDATE_AUDIENCES, updateSchema } from '../../../functions/domain/events';
import { LIMITS } from '../../../functions/domain/limits';
import { countPeople } from '../../../functions/domain/words';
import { Chips } from '../../ui/Chips';
import { Sheet } from '../../ui/Sheet';
import { SubmitButton } from '../../ui/SubmitButton';
import { TextField } from '../../ui/TextField';
import { toast } from '../../ui/toast';
import { useForm } from '../../ui/useForm';

export function UpdateSheet({ event, lists, onClose }) {
    const { me } = useMembership();
    const options = UPDATE_AUDIENCES.map((option) => ({
        ...option,
        count: recipientsOn(lists, option.states, me.id).length,
    }));
    const form = useForm({
        initial: { to: (options.find(({ count }) => count > 0) ?? options[0]).value, message: '' },
        schema: updateSchema,
        draft: `update/${event.id}`,
        async onSubmit(update, requestId) {
            const sent = await sendEventUpdate(event.id, update, requestId);
            toast.done(`Update sent to ${countPeople(sent.count)}`);
            onClose();
        },
    });

    const { count } = options.find(({ value }) => value === form.values.to);
    const offered = options.filter((option) => option.count > 0 || option.value === form.values.to);
    return (
        <Sheet
            title="Send an update"
            onClose={onClose}
            footer={<SubmitButton form={form} title={`Send to ${countPeople(count)}`} disabled={count === 0} />}
        >
            <Chips label="Send to" options={offered} wrap {...form.field('to')} />
            <TextField
                label="Update"
                placeholder="What should they know?"
                lines={3}
                limit={LIMITS.message}
                {...form.field('message')}
            />
        </Sheet>
    );
}
