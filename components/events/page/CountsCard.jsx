import { View } from 'react-native';
import { hrefTo } from '../../../data/session';
import { countSeats, placesLeft, seatsOf } from '../../../functions/domain/seats';
import { formatCount, plural } from '../../../functions/domain/words';
import { TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Meter } from '../../ui/Meter';
import { Text } from '../../ui/Text';
import { GoingFaces } from '../GoingFaces';
import { useCounts } from '../guests/useCounts';
import { STATE_TONES } from '../wording';

function describePlaces(event, lists) {
    const counts = countSeats(seatsOf(event));
    const left = placesLeft(event, counts);
    const guests = counts.going - lists.going.length;
    const places =
        left === 0
            ? `Full at ${plural(event.capacity, 'place')}`
            : left && `${formatCount(left)} of ${plural(event.capacity, 'place')} left`;
    return [places, guests > 0 && `Includes ${plural(guests, 'guest')}`].filter(Boolean);
}

/** An event's counts. Its children follow them, below a line. */
export function CountsCard({ event, lists, linksToGuests = false, children }) {
    const counts = useCounts(event, lists);
    const parts = counts
        .filter(({ value }) => value !== 'noReply')
        .map(({ value, count }) => ({ tone: STATE_TONES[value], value: count }));
    const places = describePlaces(event, lists).join(linksToGuests ? '\n' : ' · ');
    return (
        <Card className="gap-3">
            <View className="flex-row flex-wrap gap-x-2 gap-y-1">
                {counts.map(({ value, label, count }) => (
                    <View key={value} accessible role="group" aria-label={`${count} ${label}`} className="grow">
                        <Text variant="title" tone={STATE_TONES[value]}>
                            {formatCount(count)}
                        </Text>
                        <Text variant="small" tone="soft">
                            {label}
                        </Text>
                    </View>
                ))}
            </View>
            <Meter parts={parts} total={counts.reduce((sum, { count }) => sum + count, 0)} />
            {(linksToGuests || Boolean(places)) && (
                <View className="flex-row flex-wrap items-center gap-x-2">
                    {linksToGuests && <GoingFaces event={event} max={4} />}
                    <Text variant="small" tone="soft" className="grow basis-24">
                        {places}
                    </Text>
                    {linksToGuests && (
                        <TextButton title="See who" className="-my-1.5" href={hrefTo(`events/${event.id}/guests`)} />
                    )}
                </View>
            )}
            {children && <View className="border-t border-line pt-3">{children}</View>}
        </Card>
    );
}
