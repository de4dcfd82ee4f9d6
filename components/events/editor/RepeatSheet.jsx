import { View } from 'react-native';
import { check } from '../../../functions/domain/fields';
import {
    datesOf,
    isLastWeekday,
    nthWeekdayOf,
    repeatObjection,
    repeatSchema,
    weekdayOf,
} from '../../../functions/domain/recurrence';
import { addDays, dayOf } from '../../../functions/domain/wallClock';
import { plural } from '../../../functions/domain/words';
import { formatDay } from '../../../utils/dates';
import { toggled } from '../../../utils/toggled';
import { Button } from '../../ui/Button';
import { Chip, Chips } from '../../ui/Chips';
import { ClockBox } from '../../ui/ClockBox';
import { describePart } from '../../ui/clockParts';
import { Field, FieldError } from '../../ui/Field';
import { Section } from '../../ui/Section';
import { Segments } from '../../ui/Segments';
import { Sheet } from '../../ui/Sheet';
import { Stepper } from '../../ui/Stepper';
import { Tag } from '../../ui/Tag';
import { TextBox } from '../../ui/TextField';
import { ordinal } from '../wording';
import { numberField, withRepeat } from './planValues';

const USUAL_COUNT = 8;
const USUAL_DAYS = 90;

const ENDINGS = [
    { value: 'count', label: 'After a number' },
    { value: 'until', label: 'On a date' },
];

function patternsFor(date) {
    const weekday = formatDay(dayOf(date), 'longWeekday');
    return [
        { value: null, label: 'Never' },
        { value: 'weekly', label: 'Weekly' },
        { value: 'monthlyByDate', label: `Monthly on the ${ordinal(dayOf(date).day)}` },
        { value: 'monthlyByWeekday', label: `Monthly, ${ordinal(nthWeekdayOf(date))} ${weekday}` },
        ...(isLastWeekday(date) ? [{ value: 'monthlyByLastWeekday', label: `Monthly, last ${weekday}` }] : []),
    ];
}

function Weekdays({ date, value, onChange }) {
    return (
        <View className="flex-row flex-wrap justify-between">
            {[1, 2, 3, 4, 5, 6, 7].map((weekday) => {
                const isOn = value.includes(weekday);
                const isOnlyOne = isOn && value.length === 1;
                return (
                    <Chip
                        key={weekday}
                        role="checkbox"
                        tight
                        title={formatDay(dayOf(date).set({ weekday }), 'weekday')}
                        selected={isOn}
                        onPress={() => isOnlyOne || onChange(toggled(value, [weekday], !isOn))}
                    />
                );
            })}
        </View>
    );
}

function Ending({ date, repeat, change }) {
    const isCounted = repeat.until === null;
    const switchTo = (ending) =>
        change(
            ending === 'count'
                ? { count: USUAL_COUNT, until: null }
                : { count: null, until: addDays(date, USUAL_DAYS) },
        );
    return (
        <Field label="Ends">
            <Segments label="Ends" options={ENDINGS} value={isCounted ? 'count' : 'until'} onChange={switchTo} />
            {isCounted ? (
                <TextBox
                    label="Number of dates"
                    placeholder="Number of dates"
                    {...numberField(repeat.count, (count) => change({ count }), '')}
                />
            ) : (
                <ClockBox part="date" label="Last date" value={repeat.until} onChange={(until) => change({ until })} />
            )}
        </Field>
    );
}

function Preview({ date, repeat }) {
    const { errors } = check(repeatSchema, repeat);
    const problem = errors ? Object.values(errors)[0] : repeatObjection(date, repeat);
    if (problem) return <FieldError error={problem} />;
    const dates = datesOf(date, repeat);
    return (
        <Section title={plural(dates.length, 'date')}>
            <View className="flex-row flex-wrap gap-1.5">
                {dates.map((each) => (
                    <Tag key={each} name={describePart('date', each)} tone="plum" />
                ))}
            </View>
        </Section>
    );
}

export function RepeatSheet({ form, onClose }) {
    const {
        repeat,
        lastStart: { date },
    } = form.values;
    const isWeekly = repeat?.pattern === 'weekly';
    const change = (changes) =>
        form.set(
            withRepeat({
                every: 1,
                weekdays: [weekdayOf(date)],
                count: USUAL_COUNT,
                until: null,
                ...repeat,
                ...changes,
            }),
        );
    return (
        <Sheet title="Repeat" onClose={onClose} footer={<Button title="Done" onPress={onClose} />}>
            <Chips
                label="Repeat"
                options={patternsFor(date)}
                value={repeat?.pattern ?? null}
                onChange={(pattern) => (pattern ? change({ pattern }) : form.set(withRepeat(null)))}
                wrap
            />
            {repeat && (
                <>
                    <Stepper
                        label={isWeekly ? 'Weeks apart' : 'Months apart'}
                        min={1}
                        max={isWeekly ? 52 : 12}
                        value={repeat.every}
                        onChange={(every) => change({ every })}
                    />
                    {isWeekly && (
                        <Weekdays date={date} value={repeat.weekdays} onChange={(weekdays) => change({ weekdays })} />
                    )}
                    <Ending date={date} repeat={repeat} change={change} />
                    <Preview date={date} repeat={repeat} />
                </>
            )}
        </Sheet>
    );
}
