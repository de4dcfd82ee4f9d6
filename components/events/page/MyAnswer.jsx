import { useState } from 'react';
import { View } from 'react-native';
import { useConfirm } from '../../../context/DialogContext';
import { useMembership } from '../../../data/membership';
import { useOnline } from '../../../data/network';
import { dropOut, useMyNote, useMyStanding } from '../../../data/rsvps';
import { answerObjection, isAhead } from '../../../functions/domain/events';
import { countSeats, isInterested, placesLeft, seatsOf } from '../../../functions/domain/seats';
import { plural } from '../../../functions/domain/words';
import { Button, TextButton } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { AnswerButtons } from '../AnswerButtons';
import { describeDeadline, ordinal } from '../wording';
import { AnswerSheet } from './AnswerSheet';

function describeStanding({ state, guests, position }) {
    const party = guests > 0 ? ` with ${plural(guests, 'guest')}` : '';
    return {
        going: `You’re going${party}`,
        waiting: `You’re ${ordinal(position)} in line${party}`,
        requesting: 'Requesting a place',
        maybe: 'You might come',
        no: 'You’re not going',
    }[state];
}

function useHint(event, standing, now) {
    const { directory } = useMembership();
    const online = useOnline();
    const { rsvpDeadline } = event;
    if (standing?.sending && !online) return 'Waiting to send';
    if (standing?.guestsAsked > standing?.guests)
        return `There was no room for ${plural(standing.guestsAsked, 'guest')}`;
    if (answerObjection(event, now)) return answerObjection(event, now);
    if (standing && standing.enteredBy !== null)
        return `Answer entered by ${directory.numbered(standing.enteredBy)?.name}`;
    if (standing?.state === 'waiting') return 'We’ll tell you if a place opens';
    if (!standing && placesLeft(event, countSeats(seatsOf(event))) === 0)
        return 'It’s full: Going puts you on the waitlist';
    const limit = rsvpDeadline ? describeDeadline(rsvpDeadline, now) : 'the start';
    return standing ? `Change your answer until ${limit}` : `Reply by ${limit}`;
}

function DropOutButton({ event }) {
    const confirm = useConfirm();
    const question = {
        title: 'Tell the organizers you can’t come?',
        consequence: 'Your place goes to someone else, and only an organizer can put you back.',
        action: 'Tell them',
    };
    return (
        <Button
            title="I can’t come"
            look="outline"
            tone="bad"
            needsNetwork
            onPress={async () => (await confirm(question)) && dropOut(event.id)}
        />
    );
}

export function MyAnswer({ event, now }) {
    const standing = useMyStanding()(event);
    const hint = useHint(event, standing, now);
    const note = useMyNote(event.id);
    const [editing, setEditing] = useState(false);
    const isOpen = !answerObjection(event, now);
    const extras = event.seriesId ? 'All dates, note' : 'Add a note';
    const control = isOpen ? (
        <AnswerButtons event={event} standing={standing} />
    ) : (
        isAhead(event, now) && isInterested(standing) && <DropOutButton event={event} />
    );
    return (
        <View className="flex-row flex-wrap items-center gap-x-5 gap-y-2.5">
            <View className="shrink grow-[9] basis-72 flex-row flex-wrap items-center gap-x-2">
                <View aria-live="polite" className="shrink grow basis-44">
                    <Text variant="strong">
                        {standing ? describeStanding(standing) : isOpen ? 'Are you coming?' : 'You didn’t reply'}
                    </Text>
                    <Text variant="small" tone="soft">
                        {hint}
                    </Text>
                </View>
                {isOpen && standing && (
                    <TextButton
                        title={event.maxGuests > 0 ? 'Guests, note' : extras}
                        onPress={() => setEditing(true)}
                    />
                )}
            </View>
            {control && <View className="shrink grow basis-80">{control}</View>}
            {editing && standing && (
                <AnswerSheet
                    event={event}
                    standing={standing}
                    note={note.data?.text ?? ''}
                    now={now}
                    onClose={() => setEditing(false)}
                />
            )}
        </View>
    );
}
