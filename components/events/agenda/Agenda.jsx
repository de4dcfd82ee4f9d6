import { View } from 'react-native';
import { useMyStanding } from '../../../data/rsvps';
import { DAY } from '../../../functions/domain/time';
import { dayOf, wallClockOf } from '../../../functions/domain/wallClock';
import { formatDay } from '../../../utils/dates';
import { useOpenId } from '../../shell/useOpenId';
import { List } from '../../ui/List';
import { Text } from '../../ui/Text';
import { EventCard } from '../EventCard';

const NEAR_WEEKS = { [-1]: 'Last week', 0: 'This week', 1: 'Next week' };

const weekOf = (instant, zone) => dayOf(wallClockOf(instant, zone).date).startOf('week');

function nameWeek({ startsAt, endsAt, timeZone }, now) {
    const week = weekOf(startsAt < now && now < endsAt ? now : startsAt, timeZone);
    return NEAR_WEEKS[(week - weekOf(now, 'system')) / (7 * DAY)] ?? `Week of ${formatDay(week, 'monthDay')}`;
}

/** A `List` of the events of a `live` source, under the names of their weeks unless `byWeek` is off. */
export function Agenda({ live, now, byWeek = true, ...list }) {
    const standingWith = useMyStanding();
    const openId = useOpenId();

    function renderEvent(event, index) {
        const previous = live.data[index - 1];
        const week = byWeek && nameWeek(event, now);
        const opensWeek = byWeek && (!previous || nameWeek(previous, now) !== week);
        return (
            <View className="gap-2.5">
                {opensWeek && (
                    <Text variant="label" tone="soft" level={2}>
                        {week}
                    </Text>
                )}
                <EventCard event={event} standing={standingWith(event)} now={now} selected={event.id === openId} />
            </View>
        );
    }

    return <List cards live={live} renderItem={renderEvent} {...list} />;
}
