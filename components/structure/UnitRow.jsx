import { hrefTo } from '../../data/session';
import { useStructure } from '../../data/structure';
import { IconTile } from '../ui/Icon';
import { Row } from '../ui/Row';

export const UnitLink = ({ unit, ...row }) => (
    <Row
        href={hrefTo(`structure/${unit.id}`)}
        leading={<IconTile name="git-network-outline" />}
        title={unit.name}
        {...row}
    />
);

/** On a member's page: the unit that they are in, and any that they head. */
export function UnitRow({ person }) {
    const units = useStructure().data?.all ?? [];
    const isHead = (unit) => unit.headUserId === person.id;
    return units
        .filter((unit) => unit.id === person.orgUnitId || isHead(unit))
        .map((unit) => <UnitLink key={unit.id} unit={unit} detail={isHead(unit) ? 'Head of this unit' : 'Unit'} />);
}
