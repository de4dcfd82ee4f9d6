import { View } from 'react-native';
import { hrefTo } from '../../data/session';
import { countSeats, placesLeft, seatsOf } from '../../functions/domain/seats';
import { dotted, formatCount, plural } from '../../functions/domain/words';
import { Card } from '../ui/Card';
import { Meter } from '../ui/Meter';
import { Text } from '../ui/Text';
import { DateTile } from './DateTile';
import { GoingFaces } from './GoingFaces';
import { StandingTag } from './StandingTag';
import { describeHours, describeRepeat, isOn } from './wording';

const unbroken = (words) => words.replaceAll(' ', '\u00A0');

function describeRest(left, { maybe, waiting }) {
    if (left === null) return maybe > 0 && `${formatCount(maybe)} maybe`;
    if (left > 0) return unbroken(`${plural(left, 'place')} left`);
    return waiting > 0 ? `${formatCount(waiting)} waiting` : 'Full';
}

export function EventCard({ event, standing, now, selected }) {
    const counts = countSeats(seatsOf(event));
    const isCancelled = event.status === 'cancelled';
    const left = isOn(event, now) ? placesLeft(event, counts) : null;
    return (
        <Card href={hrefTo(`events/${event.id}`)} selected={selected} className="gap-2.5">
            <View className="flex-row gap-3">
                <DateTile event={event} now={now} look={selected ? 'blue' : 'plain'} />
                <View className="flex-1 justify-center">
                    <Text
                        variant="heading"
                        tone={isCancelled ? 'soft' : 'ink'}
                        numberOfLines={2}
                        className={isCancelled ? 'line-through' : ''}
                    >
                        {event.title}
                    </Text>
                    <Text variant="small" tone="soft">
                        {dotted(describeHours(event), describeRepeat(event.repeat))}
                    </Text>
                    {Boolean(event.location) && (
                        <Text variant="small" tone="soft" numberOfLines={1}>
                            {event.location}
                        </Text>
                    )}
                </View>
            </View>
            {left !== null && (
                <Meter parts={[{ tone: left > 0 ? 'good' : 'warn', value: counts.going }]} total={event.capacity} />
            )}
            <View className="flex-row flex-wrap items-center gap-2">
                <GoingFaces event={event} />
                <Text variant="small" tone="soft" className="grow basis-24">
                    <Text variant="smallStrong" tone="soft">
                        {formatCount(counts.going)}
                    </Text>{' '}
                    {isOn(event, now) ? dotted('going', describeRest(left, counts)) : 'signed up'}
                </Text>
                <StandingTag event={event} standing={standing} now={now} />
            </View>
        </Card>
    );
}
