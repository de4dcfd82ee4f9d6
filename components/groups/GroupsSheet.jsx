import { plural } from '../../functions/domain/words';
import { ChecklistSheet } from '../members/ChecklistSheet';
import { IconTile } from '../ui/Icon';
import { CheckRow } from '../ui/Row';

export const LEAVING_WARNING = 'Whoever leaves a group loses their places at events that invited them only through it.';

export const GroupCheckRow = ({ group, ...row }) => (
    <CheckRow
        leading={<IconTile name="people-outline" tone="warn" />}
        title={group.name}
        detail={plural(group.members.length, 'member')}
        {...row}
    />
);

/** A `ChecklistSheet` of `groups`. */
export const GroupsSheet = ({ groups, ...checklist }) => (
    <ChecklistSheet
        searchLabel="Search groups"
        items={groups}
        renderRow={(group, choice) => <GroupCheckRow group={group} {...choice} />}
        {...checklist}
    />
);
