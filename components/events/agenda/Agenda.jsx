import { useGlobalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { useMyStanding } from '../../../data/rsvps';
import { dayOf, wallClockOf } from '../../../functions/domain/wallClock';
import { deviceZone, formatDay } from '../../../utils/dates';
import { List } from '../../ui/List';
import { Text } from '../../ui/Text';
import { EventCard } from '../EventCard';

const NEAR_WEEKS = { [-1]: 'Last week', 0: 'This week', 1: 'Next week' };

const weekOf = (instant, zone) => dayOf(wallClockOf(instant, zone).date).startOf('week');

function nameWeek({ startsAt, endsAt, timeZone }, now) {
    const week = weekOf(startsAt < now && now < endsAt ? now : startsAt, timeZone);
    const { weeks } = week.diff(weekOf(now, deviceZone()), 'weeks');
    return NEAR_WEEKS[weeks] ?? `Week of ${formatDay(week, 'monthDay')}`;
}

/** A `List` of the events of a `live` source, under the names of their weeks unless `byWeek` is off. */
export function Agenda({ live, now, byWeek = true, ...list }) {
    const standingWith = useMyStanding(now);
    const { event: openId } = useGlobalSearchParams();

    function renderEvent(event, index) {
        const previous = live.data[index - 1];
        const opensWeek = byWeek && (!previous || nameWeek(previous, now) !== nameWeek(event, now));
        return (
            <View className="gap-2.5">
                {opensWeek && (
                    <Text variant="label" tone="soft" level={2}>
                        {nameWeek(event, now)}
                    </Text>
                )}
                <EventCard event={event} standing={standingWith(event)} now={now} selected={event.id === openId} />
            </View>
        );
    }

    return <List cards live={live} renderItem={renderEvent} {...list} />;
}
