import { View } from 'react-native';
import { useIsDesk } from '../../../context/useIsDesk';
import { useMembership } from '../../../data/membership';
import { STATE_NAMES } from '../../../functions/domain/seats';
import { dotted, excerpt, plural } from '../../../functions/domain/words';
import { daysFrom, formatInstant } from '../../../utils/dates';
import { MessageButton } from '../../chat/MessageButton';
import { groupNamesOf, PersonRow } from '../../members/PersonRow';
import { hasLargeText } from '../../ui/hasLargeText';
import { Tag } from '../../ui/Tag';
import { ordinal, STATE_TONES } from '../wording';

function describeOrigin({ enteredBy, answeredAt }, note, directory, now) {
    if (enteredBy !== null) return dotted(`Answer entered by ${directory.numbered(enteredBy)?.name}`, note);
    return note || `Answered ${['today', 'yesterday'][daysFrom(answeredAt, now)] ?? formatInstant(answeredAt, 'day')}`;
}

export function GuestRow({ event, row: { person, seat }, note, position, namesList, now, onPress }) {
    const { directory, groups } = useMembership();
    const hasRoomForGroup = useIsDesk() && !hasLargeText();
    const state = seat?.state ?? 'noReply';
    // Where one group is invited, its name would be on every row.
    const sharedId = event.invitedGroupIds.length === 1 && event.invitedGroupIds[0];
    const group = groups.among(person.groupIds).find(({ id }) => id !== sharedId);
    const tags = (
        <>
            {seat?.guests > 0 && <Tag label={`+ ${plural(seat.guests, 'guest')}`} tone="good" />}
            {namesList ? (
                <Tag label={STATE_NAMES[state]} tone={STATE_TONES[state]} />
            ) : (
                hasRoomForGroup && seat && group && <Tag name={excerpt(group.name, 18)} tone="plum" />
            )}
        </>
    );
    return (
        <PersonRow
            person={person}
            detail={
                seat
                    ? dotted(position && `${ordinal(position)} in line`, describeOrigin(seat, note, directory, now))
                    : groupNamesOf(person, groups)
            }
            trailing={tags}
            aside={
                <View className="w-[44px]">
                    <MessageButton person={person} />
                </View>
            }
            onPress={onPress}
        />
    );
}
