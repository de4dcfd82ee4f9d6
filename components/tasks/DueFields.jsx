import { useNow } from '../../context/useNow';
import { REMINDERS } from '../../functions/domain/tasks';
import { TextButton } from '../ui/Button';
import { DateTimeField } from '../ui/DateTimeField';
import { SelectField } from '../ui/SelectField';
import { hasDueDate, inputOf, NO_DUE_DATE } from './taskValues';

const USUAL_TIME = '17:00';

const REMINDER_OPTIONS = [
    { value: null, label: 'No reminder' },
    ...Object.entries(REMINDERS).map(([minutes, label]) => ({ value: Number(minutes), label })),
];

export function DueFields({ form }) {
    const now = useNow();
    const isDated = hasDueDate(form.values);
    const setDue = (due) => form.set({ due: isDated ? due : { ...due, time: due.time || USUAL_TIME } });
    const clear = <TextButton title="Remove due date" className="-my-3.5" onPress={() => setDue(NO_DUE_DATE)} />;
    return (
        <>
            <DateTimeField
                label="Due"
                value={form.values.due}
                onChange={setDue}
                error={form.errors.dueAt}
                hint={isDated && inputOf(form.values).dueAt < now && 'This time has passed.'}
                note={isDated && clear}
            />
            {isDated && (
                <SelectField
                    label="Reminder"
                    icon="notifications-outline"
                    options={REMINDER_OPTIONS}
                    {...form.field('reminderMinutesBefore')}
                />
            )}
        </>
    );
}
