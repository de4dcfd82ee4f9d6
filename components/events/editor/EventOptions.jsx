import { useState } from 'react';
import { View } from 'react-native';
import { daysBetween, zoneCity } from '../../../functions/domain/wallClock';
import { plural } from '../../../functions/domain/words';
import { describePart } from '../../ui/clockParts';
import { FieldError } from '../../ui/Field';
import { Icon } from '../../ui/Icon';
import { Row, SwitchRow } from '../../ui/Row';
import { ChoiceSheet } from '../../ui/SelectField';
import { Text } from '../../ui/Text';
import { TimeZoneSheet } from '../../ui/TimeZoneField';
import { describeRepeat } from '../wording';
import { PlacesSheet } from './PlacesSheet';
import { deadlineWarning } from './planValues';
import { RepeatSheet } from './RepeatSheet';
import { ReplyBySheet } from './ReplyBySheet';

const ONE_DAY = 24 * 60;

const REMINDERS = [
    { value: null, label: 'None' },
    { value: 60, label: '1 hour before' },
    { value: 3 * 60, label: '3 hours before' },
    { value: ONE_DAY, label: '1 day before' },
    { value: 2 * ONE_DAY, label: '2 days before' },
    { value: 7 * ONE_DAY, label: '1 week before' },
];

/** An all-day event is announced on an earlier day, whatever was chosen while it had hours. */
const noticeFor = ({ allDay }, minutes) => (allDay && minutes ? Math.max(minutes, ONE_DAY) : minutes);

const reminderOf = (values) => REMINDERS.find(({ value }) => value === noticeFor(values, values.reminderMinutesBefore));

/** In a series the deadline moves along with each date, so it is said as a distance. */
function describeReplyBy({ replyBy, repeat, lastStart }) {
    if (!replyBy) return 'The start';
    const days = daysBetween(replyBy.date, lastStart.date);
    const distance = days === 0 ? 'Same day' : `${plural(days, 'day')} before`;
    return `${repeat && days >= 0 ? distance : describePart('date', replyBy.date)}, ${describePart('time', replyBy.time)}`;
}

const OPTIONS = {
    repeat: {
        title: 'Repeat',
        icon: 'repeat-outline',
        summary: ({ repeat }) =>
            repeat
                ? `${describeRepeat(repeat)}, ${repeat.count === null ? `until ${describePart('date', repeat.until)}` : `${repeat.count} times`}`
                : 'Never',
        Editor: RepeatSheet,
    },
    capacity: {
        title: 'Places and guests',
        icon: 'people-outline',
        summary: ({ capacity, maxGuests }) =>
            `${capacity === null ? 'No limit' : `${capacity}, with waitlist`}${maxGuests > 0 ? `, ${plural(maxGuests, 'guest')} each` : ''}`,
        Editor: PlacesSheet,
    },
    replyBy: {
        title: 'Reply by',
        icon: 'hourglass-outline',
        summary: describeReplyBy,
        warning: deadlineWarning,
        Editor: ReplyBySheet,
    },
    reminderMinutesBefore: {
        title: 'Reminder',
        icon: 'alarm-outline',
        summary: (values) => reminderOf(values)?.label,
        Editor: ({ form, onClose }) => (
            <ChoiceSheet
                title="Remind Going and Maybe"
                options={REMINDERS.filter(({ value }) => value === noticeFor(form.values, value))}
                onClose={onClose}
                {...form.field('reminderMinutesBefore')}
                value={reminderOf(form.values)?.value}
            />
        ),
    },
    timeZone: {
        title: 'Time zone',
        icon: 'globe-outline',
        summary: ({ timeZone }) => zoneCity(timeZone),
        Editor: ({ form, onClose }) => <TimeZoneSheet onClose={onClose} {...form.field('timeZone')} />,
    },
};

export function EventOptions({ form, now, canRepeat }) {
    const [open, setOpen] = useState(null);
    const Editor = OPTIONS[open]?.Editor;
    return (
        <View>
            <SwitchRow
                title="All day"
                leading={<Icon name="sunny-outline" tone="accent" />}
                {...form.field('allDay')}
            />
            {Object.entries(OPTIONS)
                .filter(([field]) => canRepeat || field !== 'repeat')
                .map(([field, { title, icon, summary, warning }]) => (
                    <View key={field}>
                        <Row
                            title={title}
                            detail={warning?.(form.values, now)}
                            leading={<Icon name={icon} tone="accent" />}
                            trailing={
                                <Text variant="small" tone="soft" className="max-w-[45%] shrink text-right">
                                    {summary(form.values)}
                                </Text>
                            }
                            chevron
                            onPress={() => setOpen(field)}
                        />
                        {form.errors[field] && (
                            <View className="pb-3">
                                <FieldError error={form.errors[field]} />
                            </View>
                        )}
                    </View>
                ))}
            {Editor && <Editor form={form} now={now} onClose={() => setOpen(null)} />}
        </View>
    );
}
