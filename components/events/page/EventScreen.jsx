import { View } from 'react-native';
import { useIsDesk } from '../../../context/useIsDesk';
import { useNow } from '../../../context/useNow';
import { useMembership } from '../../../data/membership';
import { useSeen } from '../../../data/reach';
import { useRefusedAnswers } from '../../../data/rsvps';
import { guestListsOf, invitedTo, locksAt } from '../../../functions/domain/events';
import { ITEM_TYPES } from '../../../functions/domain/items';
import { MessageButton } from '../../chat/MessageButton';
import { AudienceTags } from '../../members/AudienceTags';
import { PersonRow } from '../../members/PersonRow';
import { SeenTag } from '../../reach/SeenTag';
import { DetailScreen, DetailTitle } from '../../shell/DetailScreen';
import { UnsentNotice } from '../../shell/UnsentNotice';
import { Button } from '../../ui/Button';
import { Markdown } from '../../ui/Markdown';
import { Notice } from '../../ui/Notice';
import { Page } from '../../ui/Page';
import { Section } from '../../ui/Section';
import { EventGate } from '../EventGate';
import { GuestList } from '../guests/GuestList';
import { isOn } from '../wording';
import { CountsCard } from './CountsCard';
import { EventActions } from './EventActions';
import { MyAnswer } from './MyAnswer';
import { addToCalendar } from './sharing';
import { TimeAndPlace } from './TimeAndPlace';

function Introduction({ event, now }) {
    const refused = useRefusedAnswers(event.id);
    return (
        <>
            <View className="gap-2.5">
                <View className="flex-row flex-wrap items-center gap-1.5">
                    <AudienceTags audience={ITEM_TYPES.event.audienceOf(event)} />
                    <SeenTag itemType="event" item={event} />
                </View>
                <DetailTitle>{event.title}</DetailTitle>
            </View>
            {event.status === 'cancelled' && (
                <Notice
                    tone="bad"
                    icon="close-circle-outline"
                    title="This event is cancelled"
                    text={event.cancelReason}
                />
            )}
            {refused.map((entry) => (
                <UnsentNotice key={entry.id} entry={entry} />
            ))}
            <TimeAndPlace event={event} now={now} />
        </>
    );
}

function Organizer({ event }) {
    const person = useMembership().directory.person(event.createdBy);
    return (
        <View className="-my-2.5">
            <PersonRow person={person} detail="Organizer" divided={false} aside={<MessageButton person={person} />} />
        </View>
    );
}

function EventPage({ event }) {
    const { me, directory } = useMembership();
    const isDesk = useIsDesk();
    const now = useNow(locksAt(event));
    useSeen('event', event);

    const lists = guestListsOf(event, directory);
    const answer = invitedTo(event)(me) && isOn(event, now) && <MyAnswer event={event} now={now} />;
    const details = Boolean(event.details) && <Markdown text={event.details} />;
    const screen = {
        label: 'Event',
        title: event.title,
        parent: 'events',
        actions: <EventActions event={event} lists={lists} />,
    };

    if (isDesk) {
        const header = (
            <View className="gap-4">
                <Introduction event={event} now={now} />
                {details}
                <Organizer event={event} />
                <CountsCard event={event} lists={lists} now={now}>
                    {answer}
                </CountsCard>
            </View>
        );
        return (
            <DetailScreen {...screen} besideList glow wide>
                <GuestList event={event} lists={lists} header={header} now={now} />
            </DetailScreen>
        );
    }
    return (
        <DetailScreen {...screen} footer={answer} glow>
            <Page>
                <Introduction event={event} now={now} />
                <CountsCard event={event} lists={lists} now={now} linksToGuests />
                {details && <Section title="Details">{details}</Section>}
                {isOn(event, now) && (
                    <Button
                        title="Add to calendar"
                        icon="calendar-outline"
                        look="outline"
                        onPress={() => addToCalendar(event)}
                    />
                )}
                <Organizer event={event} />
            </Page>
        </DetailScreen>
    );
}

export function EventScreen({ eventId }) {
    return <EventGate eventId={eventId}>{(event) => <EventPage key={event.id} event={event} />}</EventGate>;
}
