import { addDays, daysBetween } from '../../../functions/domain/wallClock';
import { Button } from '../../ui/Button';
import { Chips } from '../../ui/Chips';
import { DateTimeField } from '../../ui/DateTimeField';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { deadlineWarning } from './planValues';

const DAYS_BEFORE = [
    { value: null, label: 'The start' },
    { value: 1, label: '1 day before' },
    { value: 2, label: '2 days before' },
    { value: 7, label: '1 week before' },
];

export function ReplyBySheet({ form, now, onClose }) {
    const { lastStart: start, replyBy } = form.values;
    const choose = (days) => form.set({ replyBy: days && { ...start, date: addDays(start.date, -days) } });
    return (
        <Sheet title="Reply by" onClose={onClose} footer={<Button title="Done" onPress={onClose} />}>
            <Chips
                label="Replies close"
                options={DAYS_BEFORE}
                value={replyBy && daysBetween(replyBy.date, start.date)}
                onChange={choose}
                wrap
            />
            {replyBy && (
                <DateTimeField label="Deadline" hint={deadlineWarning(form.values, now)} {...form.field('replyBy')} />
            )}
            <Text variant="small" tone="soft">
                After that, people can only say that they can’t come. You can still enter answers for them.
            </Text>
        </Sheet>
    );
}
