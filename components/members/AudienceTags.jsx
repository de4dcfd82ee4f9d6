import { useMembership } from '../../data/membership';
import { countPeople } from '../../functions/domain/words';
import { Tag } from '../ui/Tag';

const GROUPS_NAMED = 4;

/** Who something is for, as tags for a wrapping row. */
export function AudienceTags({ audience }) {
    const named = useMembership().groups.among(audience.groupIds);
    if (audience.everyone) return <Tag label="Everyone" />;
    const people = audience.userIds.length;
    return (
        <>
            {named.slice(0, GROUPS_NAMED).map((group) => (
                <Tag key={group.id} name={group.name} />
            ))}
            {named.length > GROUPS_NAMED && <Tag label={`+ ${named.length - GROUPS_NAMED} more`} />}
            {people > 0 && <Tag tone="plum" label={`${named.length > 0 ? '+ ' : ''}${countPeople(people)}`} />}
        </>
    );
}
