import { View } from 'react-native';
import { useMembership } from '../../../data/membership';
import { hrefTo } from '../../../data/session';
import { invitedTo, isAhead } from '../../../functions/domain/events';
import { countSeats, placesLeft, seatsOf } from '../../../functions/domain/seats';
import { dotted, formatCount, plural } from '../../../functions/domain/words';
import { TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { hasLargeText } from '../../ui/hasLargeText';
import { Meter } from '../../ui/Meter';
import { Text } from '../../ui/Text';
import { GoingFaces } from '../GoingFaces';
import { useCounts } from '../guests/useCounts';
import { describeDeadline, isOn, STATE_TONES } from '../wording';

function describePlaces(event, counts, now) {
    const left = placesLeft(event, counts);
    if (left === null) return null;
    const places = plural(event.capacity, 'place');
    if (!isOn(event, now)) return places;
    return left > 0 ? `${formatCount(left)} of ${places} left` : `Full at ${places}`;
}

function describeReplies(event, now) {
    if (!event.rsvpDeadline || !isAhead(event, now)) return null;
    return now < event.rsvpDeadline
        ? `Replies close ${describeDeadline(event.rsvpDeadline, now)}`
        : 'Replies are closed';
}

function useRemarks(event, lists, now) {
    const { me } = useMembership();
    const counts = countSeats(seatsOf(event));
    const guests = counts.going - lists.going.length;
    return [
        describePlaces(event, counts, now),
        guests > 0 && `Includes ${plural(guests, 'guest')}`,
        // Whoever is invited reads the deadline beside their answer.
        !invitedTo(event)(me) && describeReplies(event, now),
    ].filter(Boolean);
}

/** An event's counts. Its children follow them, below a line. */
export function CountsCard({ event, lists, now, linksToGuests = false, children }) {
    const counts = useCounts(event, lists);
    const parts = counts
        .filter(({ value }) => value !== 'noReply')
        .map(({ value, count }) => ({ tone: STATE_TONES[value], value: count }));
    const remarks = useRemarks(event, lists, now);
    const footnote = dotted(...remarks.slice(linksToGuests ? 1 : 0));
    return (
        <Card className="gap-3">
            <View className="flex-row flex-wrap gap-x-2 gap-y-1">
                {counts.map(({ value, label, count }) => (
                    <View
                        key={value}
                        accessible
                        role="group"
                        aria-label={`${count} ${label}`}
                        className={`grow ${linksToGuests && hasLargeText() ? 'basis-[40%]' : ''}`}
                    >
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
            {linksToGuests && (
                <View className="flex-row flex-wrap items-center gap-x-2">
                    <GoingFaces event={event} max={4} />
                    <Text variant="small" tone="soft" className="grow basis-24">
                        {remarks[0]}
                    </Text>
                    <TextButton title="See who" className="-my-2" href={hrefTo(`events/${event.id}/guests`)} />
                </View>
            )}
            {Boolean(footnote) && (
                <Text variant="small" tone="soft">
                    {footnote}
                </Text>
            )}
            {children && <View className="border-t border-line pt-3">{children}</View>}
        </Card>
    );
}
