import { useState } from 'react';
import { changeGroupsOf } from '../../data/groups';
import { useMembership } from '../../data/membership';
import { hrefTo } from '../../data/session';
import { plural } from '../../functions/domain/words';
import { GroupsSheet, LEAVING_WARNING } from '../groups/GroupsSheet';
import { RowCard } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

/** A member's groups, which an organizer changes here in one go. */
export function MemberGroups({ person }) {
    const { groups, isOrganizer } = useMembership();
    const [changing, setChanging] = useState(false);
    const theirs = groups.all.filter(({ id }) => person.groupIds.includes(id));
    const mayChange = isOrganizer && groups.all.length > 0;
    if (theirs.length === 0 && !mayChange) return null;
    return (
        <Section title="Groups">
            <RowCard>
                {mayChange && (
                    <Row
                        leading={<IconTile name="create-outline" />}
                        title="Change groups"
                        tone="accent"
                        divided={false}
                        chevron={false}
                        onPress={() => setChanging(true)}
                    />
                )}
                {theirs.map((group, index) => (
                    <Row
                        key={group.id}
                        href={hrefTo(`groups/${group.id}`)}
                        leading={<IconTile name="people-outline" tone="warn" />}
                        title={group.name}
                        detail={plural(group.members.length, 'member')}
                        divided={mayChange || index > 0}
                    />
                ))}
            </RowCard>
            {changing && (
                <GroupsSheet
                    title={`Groups of ${person.name}`}
                    groups={groups.all}
                    chosenIds={theirs.map(({ id }) => id)}
                    action="Save"
                    removalWarning={LEAVING_WARNING}
                    needsNetwork
                    onDone={(ids, changes) => changeGroupsOf(person.id, changes)}
                    onClose={() => setChanging(false)}
                />
            )}
        </Section>
    );
}
