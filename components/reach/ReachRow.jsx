import { useMembership } from '../../data/membership';
import { useSeenAt } from '../../data/reach';
import { STATE_NAMES } from '../../functions/domain/seats';
import { dotted } from '../../functions/domain/words';
import { formatAgo } from '../../utils/dates';
import { MessageButton } from '../chat/MessageButton';
import { groupNamesOf, PersonRow } from '../members/PersonRow';
import { Tag } from '../ui/Tag';

const replyOf = (state, hasSeen) => STATE_NAMES[state] ?? (hasSeen ? 'Opened, no reply' : 'Never opened');

export function ReachRow({ subject, person, hasSeen, isAssignee, reply, now }) {
    const { groups } = useMembership();
    const seenAt = useSeenAt(subject, hasSeen && person.id);
    const facts = [subject.itemType === 'event' && replyOf(reply, hasSeen), seenAt && formatAgo(seenAt, now)];
    return (
        <PersonRow
            person={person}
            detail={dotted(...facts) || groupNamesOf(person, groups)}
            trailing={isAssignee && <Tag label="Assignee" tone="good" />}
            aside={<MessageButton person={person} />}
        />
    );
}
