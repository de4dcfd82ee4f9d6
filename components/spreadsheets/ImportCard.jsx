import { hrefTo } from '../../data/session';
import { RowCard } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { Row } from '../ui/Row';

export function ImportCard() {
    return (
        <RowCard>
            <Row
                href={hrefTo('roster/import')}
                leading={<IconTile name="grid-outline" tone="good" />}
                title="Bring your spreadsheet"
                detail="Invite a whole list, with names and groups"
                divided={false}
            />
        </RowCard>
    );
}
