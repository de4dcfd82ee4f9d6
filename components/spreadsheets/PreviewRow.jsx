import { dotted } from '../../functions/domain/words';
import { Avatar } from '../ui/Avatar';
import { IconTile } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

/** A row of the spreadsheet: who is invited into which groups, or the reason that nobody is. */
export function PreviewRow({ person: { row, name, email, hasMoreAddresses, groupNames, reason }, findGroup }) {
    const address = dotted(name && email, hasMoreAddresses && 'the first of several addresses');
    const groups = groupNames.flatMap((groupName) => findGroup(groupName)?.name ?? []).join(', ');
    return (
        <Row
            leading={
                reason ? (
                    <IconTile name="remove-circle-outline" tone="warn" />
                ) : (
                    <Avatar person={{ id: email, name: name || email }} />
                )
            }
            title={name || email || 'No name'}
            detail={[address, reason ?? groups].filter(Boolean).join('\n')}
            trailing={
                <Text variant="small" tone="soft">
                    Row {row}
                </Text>
            }
        />
    );
}
