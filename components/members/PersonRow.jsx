import { useMembership } from '../../data/membership';
import { hrefTo } from '../../data/session';
import { bylineOf } from '../../functions/domain/directory';
import { Avatar } from '../ui/Avatar';
import { Row } from '../ui/Row';

export const groupNamesOf = (person, groups) =>
    groups
        .among(person.groupIds)
        .map((group) => group.name)
        .join(', ');

/** A person of the directory, over their groups unless given a `detail`. It leads to their page unless given an `onPress`. */
export function PersonRow({ person, ...row }) {
    const { groups } = useMembership();
    return (
        <Row
            href={row.onPress ? undefined : hrefTo(`roster/${person.id}`)}
            leading={<Avatar person={person} />}
            title={bylineOf(person)}
            detail={groupNamesOf(person, groups)}
            {...row}
        />
    );
}
