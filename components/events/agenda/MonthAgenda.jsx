import { useState } from 'react';
import { useEventsBetween } from '../../../data/events';
import { useMembership } from '../../../data/membership';
import { hrefTo } from '../../../data/session';
import { DAY } from '../../../functions/domain/time';
import { dayOf, wallClockOf } from '../../../functions/domain/wallClock';
import { deviceZone, formatDay } from '../../../utils/dates';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { daysOf } from '../wording';
import { Agenda } from './Agenda';
import { MonthGrid } from './MonthGrid';

export function MonthAgenda({ whose, caption, now }) {
    const { can } = useMembership();
    const today = wallClockOf(now, deviceZone()).date;
    const [date, setDate] = useState(today);
    const day = dayOf(date);
    // A day to spare at each end takes in every time zone.
    const live = useEventsBetween(day.startOf('month').toMillis() - DAY, day.endOf('month').toMillis() + DAY, whose);

    const spans = live.data?.map((event) => [event, ...daysOf(event)]);
    const eventsOn = (wanted) =>
        spans?.filter(([, first, last]) => first <= wanted && wanted <= last).map(([event]) => event);
    const countOn = (wanted) => eventsOn(wanted)?.filter((event) => event.status === 'scheduled').length ?? 0;
    return (
        <Agenda
            live={{ ...live, data: eventsOn(date) }}
            now={now}
            byWeek={false}
            header={
                <>
                    {caption}
                    <MonthGrid value={date} today={today} countOn={countOn} onChange={setDate} />
                    <Text variant="label" tone="soft" level={2}>
                        {formatDay(day, 'longDay')}
                    </Text>
                </>
            }
            empty={
                <Text tone="soft" className="pb-3">
                    Nothing is planned for this day.
                </Text>
            }
            footer={
                can('createEvents') &&
                date >= today && (
                    <Button title="Plan this day" icon="add" look="outline" href={hrefTo(`events/new?date=${date}`)} />
                )
            }
        />
    );
}
