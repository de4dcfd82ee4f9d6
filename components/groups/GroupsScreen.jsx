import { useState } from 'react';
import { View } from 'react-native';
import { useMembership } from '../../data/membership';
import { hrefTo } from '../../data/session';
import { fold, plural, search } from '../../functions/domain/words';
import { TopScreen } from '../shell/TopScreen';
import { AvatarStack } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Grid } from '../ui/Grid';
import { IconTile } from '../ui/Icon';
import { EmptyState, NoMatches } from '../ui/states';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { SearchBox } from '../ui/TextField';
import { textScale } from '../ui/textScale';
import { GroupEditor } from './GroupEditor';

const SEARCHED_FROM = 7;

function GroupCard({ group, isMine }) {
    return (
        <Card href={hrefTo(`groups/${group.id}`)} className="grow justify-between gap-3">
            <View className="flex-row items-center gap-3">
                <IconTile name="people" tone="warn" />
                <View className="flex-1 gap-0.5">
                    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
                        <Text variant="heading" className="shrink">
                            {group.name}
                        </Text>
                        {isMine && <Tag label="Yours" tone="good" />}
                    </View>
                    {Boolean(group.description) && (
                        <Text variant="small" tone="soft" numberOfLines={2}>
                            {group.description}
                        </Text>
                    )}
                </View>
            </View>
            <View className="flex-row flex-wrap items-center gap-2">
                <AvatarStack people={group.members} />
                <Text variant="small" tone="soft" className="grow">
                    {plural(group.members.length, 'member')}
                </Text>
                {Boolean(group.category) && <Tag name={group.category} tone="plum" />}
            </View>
        </Card>
    );
}

export function GroupsScreen() {
    const { groups, me, can } = useMembership();
    const [query, setQuery] = useState('');
    const [creating, setCreating] = useState(false);
    const isMine = (group) => me.groupIds.includes(group.id);
    const mineFirst = [...groups.all].sort((a, b) => isMine(b) - isMine(a));
    const create = can('createGroups') && { label: 'New group', onPress: () => setCreating(true) };

    const noGroups = (
        <EmptyState
            icon="people-outline"
            tone="warn"
            title="No groups yet"
            text="Groups sort volunteers by team, place or project. Each has its own wall and chat."
        >
            {create && <Button title="Make a group" onPress={create.onPress} />}
        </EmptyState>
    );
    return (
        <TopScreen
            section="groups"
            title="Groups"
            eyebrow={plural(groups.all.length, 'group')}
            headline="Our groups"
            wide
            create={create}
        >
            <Grid
                cellWidth={380 * textScale()}
                mostColumns={3}
                rowClassName="gap-3"
                cards
                live={{ data: search(mineFirst, query, (group) => `${group.foldedName} ${fold(group.category)}`) }}
                header={
                    groups.all.length >= SEARCHED_FROM && (
                        <SearchBox label="Search groups" value={query} onChange={setQuery} />
                    )
                }
                empty={query ? <NoMatches /> : noGroups}
                renderCell={(group) => <GroupCard group={group} isMine={isMine(group)} />}
            />
            {creating && <GroupEditor onClose={() => setCreating(false)} />}
        </TopScreen>
    );
}
