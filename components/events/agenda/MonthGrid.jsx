import { chunk } from 'es-toolkit/array';
import { View } from 'react-native';
import { dayOf } from '../../../functions/domain/wallClock';
import { plural } from '../../../functions/domain/words';
import { formatDay } from '../../../utils/dates';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const MAX_DOTS = 3;

function DayCell({ day, count, selected, isToday, onPress }) {
    return (
        <Touchable
            role="radio"
            aria-checked={selected}
            label={`${formatDay(day, 'longDay')}, ${plural(count, 'event')}`}
            onPress={onPress}
            className={`min-h-11 flex-1 items-center justify-center rounded-2xl ${selected ? 'bg-fill-blue' : isToday ? 'bg-accent/10' : ''}`}
        >
            <Text variant="strong" tone={selected ? 'white' : isToday ? 'accent' : 'ink'}>
                {day.day}
            </Text>
            <View className="h-1.5 flex-row gap-0.5">
                {Array.from({ length: Math.min(count, MAX_DOTS) }, (_, dot) => (
                    <View key={dot} className={`h-1.5 w-1.5 rounded-full ${selected ? 'bg-white' : 'bg-plum'}`} />
                ))}
            </View>
        </Touchable>
    );
}

/** The month around the date `value`, with a dot for each event. */
export function MonthGrid({ value, today, countOn, onChange }) {
    const month = dayOf(value).startOf('month');
    const first = month.startOf('week', { useLocaleWeeks: true });
    const cells = Math.ceil((month.diff(first, 'days').days + month.daysInMonth) / 7) * 7;
    const weeks = chunk(
        Array.from({ length: cells }, (_, days) => first.plus({ days })),
        7,
    );
    const turn = (months) => onChange(month.plus({ months }).toISODate());

    function renderDay(day) {
        const date = day.toISODate();
        if (day.month !== month.month) return <View key={date} className="flex-1" />;
        return (
            <DayCell
                key={date}
                day={day}
                count={countOn(date)}
                selected={date === value}
                isToday={date === today}
                onPress={() => onChange(date)}
            />
        );
    }

    return (
        <View className="gap-1 rounded-card border border-line bg-card p-2.5">
            <View className="flex-row items-center">
                <IconButton icon="chevron-back" label="Previous month" look="bare" onPress={() => turn(-1)} />
                <Text variant="heading" aria-live="polite" className="flex-1 text-center">
                    {formatDay(month, 'month')}
                </Text>
                <IconButton icon="chevron-forward" label="Next month" look="bare" onPress={() => turn(1)} />
            </View>
            <View aria-hidden className="flex-row">
                {weeks[0].map((day) => (
                    <Text key={day.weekday} variant="tag" tone="soft" className="flex-1 text-center">
                        {formatDay(day, 'weekdayLetter')}
                    </Text>
                ))}
            </View>
            <View role="radiogroup" aria-label="Day">
                {weeks.map((week) => (
                    <View key={week[0].toISODate()} className="flex-row">
                        {week.map(renderDay)}
                    </View>
                ))}
            </View>
        </View>
    );
}
