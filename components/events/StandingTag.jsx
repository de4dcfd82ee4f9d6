import { useMembership } from '../../data/membership';
import { canAnswer } from '../../functions/domain/events';
import { STATE_NAMES } from '../../functions/domain/seats';
import { formatInstant } from '../../utils/dates';
import { Tag } from '../ui/Tag';
import { isSoon, ordinal, STATE_TONES } from './wording';

export function StandingTag({ event, standing, now }) {
    const { me } = useMembership();
    if (event.status === 'cancelled') return <Tag label="Cancelled" tone="bad" />;
    if (standing) {
        const { state, position } = standing;
        const label =
            { waiting: `${ordinal(position)} in line`, requesting: 'Requesting' }[state] ?? STATE_NAMES[state];
        return <Tag label={label} tone={STATE_TONES[state]} icon={state === 'going' ? 'checkmark' : null} />;
    }
    if (!canAnswer(event, me, now)) return null;
    const { rsvpDeadline } = event;
    return (
        <Tag
            label={
                rsvpDeadline
                    ? `Reply by ${formatInstant(rsvpDeadline, isSoon(rsvpDeadline, now) ? 'weekday' : 'monthDay')}`
                    : 'To answer'
            }
        />
    );
}
