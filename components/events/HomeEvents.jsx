import { uniqBy } from 'es-toolkit/array';
import { View } from 'react-native';
import { useNow } from '../../context/useNow';
import { useUpcomingEvents } from '../../data/events';
import { useMembership } from '../../data/membership';
import { useMyStanding } from '../../data/rsvps';
import { hrefTo } from '../../data/session';
import { canAnswer } from '../../functions/domain/events';
import { STATE_NAMES } from '../../functions/domain/seats';
import { dotted } from '../../functions/domain/words';
import { BlueSurface } from '../ui/BlueSurface';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { toast } from '../ui/toast';
import { Touchable } from '../ui/Touchable';
import { AnswerButtons } from './AnswerButtons';
import { DateTile } from './DateTile';
import { EventCard } from './EventCard';
import { describeHours } from './wording';

function ReplyCard({ event, othersWaiting, now }) {
    const acknowledge = (answer) =>
        toast.done(
            `${answer === 'going' && event.capacity ? 'Requesting a place' : STATE_NAMES[answer]}: ${event.title}`,
        );
    return (
        <BlueSurface className="gap-3 rounded-card p-4">
            <Text variant="label" tone="white" level={2}>
                {dotted('Waiting for your reply', othersWaiting > 0 && `${othersWaiting} more`)}
            </Text>
            <Touchable href={hrefTo(`events/${event.id}`)} className="flex-row items-center gap-3 rounded-2xl">
                <DateTile event={event} now={now} look="glass" />
                <View className="flex-1">
                    <Text variant="heading" tone="white" numberOfLines={2}>
                        {event.title}
                    </Text>
                    <Text variant="small" tone="white" numberOfLines={2}>
                        {dotted(describeHours(event), event.location)}
                    </Text>
                </View>
            </Touchable>
            <AnswerButtons event={event} look="glass" onAnswered={acknowledge} />
        </BlueSurface>
    );
}

/** Home's share of the agenda: the invitation to answer first, and my next event. Without either, `otherwise`. */
export function HomeEvents({ otherwise }) {
    const { me } = useMembership();
    const now = useNow();
    const { data } = useUpcomingEvents(now);
    const standingWith = useMyStanding();
    if (!data) return null;

    const events = data.filter((event) => event.status === 'scheduled');
    // A series asks about its next date only.
    const open = uniqBy(
        events.filter((event) => canAnswer(event, me, now)),
        (event) => event.seriesId ?? event.id,
    );
    const [unanswered, ...others] = open.filter((event) => !standingWith(event));
    const isAwaited = (event) => canAnswer(event, me, now) && !standingWith(event);
    const next = events.find((event) => !isAwaited(event) && standingWith(event)?.state !== 'no');
    return (
        <>
            {unanswered && <ReplyCard key={unanswered.id} event={unanswered} othersWaiting={others.length} now={now} />}
            {next && (
                <Section title="Your next event">
                    <EventCard event={next} standing={standingWith(next)} now={now} />
                </Section>
            )}
            {!unanswered && !next && otherwise}
        </>
    );
}
