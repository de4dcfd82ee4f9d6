import { useState } from 'react';
import { View } from 'react-native';
import { useMembership } from '../../data/membership';
import { changeUnitMembers, useStructure } from '../../data/structure';
import { headcountOf, placementObjection } from '../../functions/domain/structure';
import { countPeople, formatCount } from '../../functions/domain/words';
import { MessageButton } from '../chat/MessageButton';
import { ChangePeopleButton } from '../members/ChangePeopleButton';
import { PersonRow } from '../members/PersonRow';
import { DetailScreen, DetailTitle, UnloadedScreen } from '../shell/DetailScreen';
import { RowCard } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { List } from '../ui/List';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { EmptyState } from '../ui/states';
import { Tag } from '../ui/Tag';
import { UnitEditor } from './UnitEditor';
import { UnitMenu } from './UnitMenu';
import { UnitLink } from './UnitRow';

const NOBODY_PLACED = (
    <EmptyState
        icon="person-add-outline"
        title="Nobody is placed here"
        text="Admins place each person in one unit. Adding someone here moves them from any other."
    />
);

function UnitFacts({ unit, parent }) {
    const { directory } = useMembership();
    const head = unit.headUserId && directory.person(unit.headUserId);
    return (
        <RowCard>
            {head ? (
                <PersonRow person={head} detail="Head" divided={false} aside={<MessageButton person={head} />} />
            ) : (
                <Row leading={<IconTile name="person-outline" tone="soft" />} title="No head yet" divided={false} />
            )}
            {parent && <UnitLink unit={parent} detail="The unit above" />}
        </RowCard>
    );
}

function SubUnits({ structure, unit }) {
    const { isAdmin } = useMembership();
    const [adding, setAdding] = useState(false);
    const mayAdd = isAdmin && !placementObjection(structure, null, unit.id);
    if (unit.children.length === 0 && !mayAdd) return null;
    return (
        <Section title="Sub-units" className="pt-2">
            <RowCard>
                {unit.children.map((child, index) => (
                    <UnitLink
                        key={child.id}
                        unit={child}
                        detail={countPeople(headcountOf(child))}
                        divided={index > 0}
                    />
                ))}
                {mayAdd && (
                    <Row
                        leading={<IconTile name="add" />}
                        title="Add a sub-unit"
                        tone="accent"
                        divided={unit.children.length > 0}
                        chevron={false}
                        onPress={() => setAdding(true)}
                    />
                )}
            </RowCard>
            {adding && <UnitEditor structure={structure} parent={unit} onClose={() => setAdding(false)} />}
        </Section>
    );
}

export function UnitScreen({ unitId }) {
    const { isAdmin, me } = useMembership();
    const live = useStructure();
    const structure = live.data;
    const unit = structure?.find(unitId);
    if (!unit) return <UnloadedScreen live={structure ? { data: null } : live} thing="unit" parent="structure" />;

    const header = (
        <>
            <View className="flex-row flex-wrap gap-1.5">
                <Tag label={countPeople(headcountOf(unit))} tone="soft" />
                {me.orgUnitId === unitId && <Tag label="Yours" />}
            </View>
            <DetailTitle>{unit.name}</DetailTitle>
            <UnitFacts unit={unit} parent={structure.find(unit.parentId)} />
            <SubUnits structure={structure} unit={unit} />
            <Section title={`Placed here · ${formatCount(unit.members.length)}`} className="pt-2">
                {isAdmin && (
                    <ChangePeopleButton
                        name={unit.name}
                        members={unit.members}
                        onSave={(changes) => changeUnitMembers(unitId, changes)}
                    />
                )}
            </Section>
        </>
    );
    return (
        <DetailScreen
            label="Unit"
            title={unit.name}
            parent="structure"
            glow
            actions={isAdmin && <UnitMenu structure={structure} unit={unit} />}
        >
            <List
                data={unit.members}
                header={header}
                empty={NOBODY_PLACED}
                renderItem={(person) => <PersonRow person={person} />}
            />
        </DetailScreen>
    );
}
