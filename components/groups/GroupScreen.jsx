import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useConfirm } from '../../context/DialogContext';
import { changeGroupMembers, deleteGroup } from '../../data/groups';
import { useMembership } from '../../data/membership';
import { managesGroup } from '../../functions/domain/groups';
import { plural } from '../../functions/domain/words';
import { GroupAlbums } from '../albums/GroupAlbums';
import { GroupChatButton } from '../chat/GroupChatButton';
import { Wall } from '../posts/Wall';
import { DetailScreen, DetailTitle, UnloadedScreen } from '../shell/DetailScreen';
import { useExit } from '../shell/useExit';
import { GroupTasks } from '../tasks/GroupTasks';
import { TextButton } from '../ui/Button';
import { Chips } from '../ui/Chips';
import { deferred } from '../ui/deferred';
import { MenuButton } from '../ui/Menu';
import { Notice } from '../ui/Notice';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { GroupEditor } from './GroupEditor';
import { GroupMembers } from './GroupMembers';

const MEMBERS_TAB = { value: 'members', label: 'Members', Content: GroupMembers };

/** Each tab's content is a `List` that takes the `group` and the page's `header`. */
const TABS = [
    { value: 'wall', label: 'Wall', Content: Wall },
    MEMBERS_TAB,
    { value: 'events', label: 'Events', Content: deferred(() => import('../events/screens'), 'GroupEvents') },
    { value: 'tasks', label: 'Tasks', Content: GroupTasks },
    { value: 'albums', label: 'Albums', Content: GroupAlbums },
];

function OutsiderNotice({ group }) {
    const { me, isOrganizer } = useMembership();
    if (!isOrganizer) return <Notice text="You are not in this group. An organizer can add you." />;
    return (
        <Notice text="You are not in this group. As an organizer you see all but its chat.">
            <TextButton title="Join" onPress={() => changeGroupMembers(group.id, { add: [me.id] })} />
        </Notice>
    );
}

function GroupMenu({ group }) {
    const exit = useExit();
    const confirm = useConfirm();
    const [editing, setEditing] = useState(false);

    async function remove() {
        const consequence =
            'Its members stay in the community, but lose its wall and chat, and their places at events that invited only this group.';
        if (!(await confirm({ title: `Delete ${group.name}?`, consequence, action: 'Delete group' }))) return;
        await deleteGroup(group.id);
        exit.back('groups');
    }

    const items = [
        { icon: 'create-outline', title: 'Edit group', onPress: () => setEditing(true) },
        { icon: 'trash-outline', title: 'Delete group', danger: true, onPress: remove },
    ];
    return (
        <>
            <MenuButton label="Group options" title={group.name} items={items} />
            {editing && <GroupEditor group={group} onClose={() => setEditing(false)} />}
        </>
    );
}

export function GroupScreen({ groupId, tab }) {
    const { community, groups, me, isOrganizer } = useMembership();
    const group = groups.find(groupId);
    if (!group) return <UnloadedScreen live={{ data: null }} thing="group" parent="groups" />;

    const isMine = me.groupIds.includes(groupId);
    const tabs = isMine || isOrganizer ? TABS : [MEMBERS_TAB];
    const { value, Content } = tabs.find((option) => option.value === tab) ?? tabs[0];
    const header = (
        <>
            <View className="flex-row flex-wrap gap-1.5">
                {Boolean(group.category) && <Tag name={group.category} tone="plum" />}
                <Tag label={plural(group.members.length, 'member')} tone="soft" />
            </View>
            <DetailTitle>{group.name}</DetailTitle>
            {Boolean(group.description) && <Text tone="soft">{group.description}</Text>}
            {!isMine && <OutsiderNotice group={group} />}
            {tabs.length > 1 && (
                <Chips
                    label="Part of the group"
                    options={tabs}
                    value={value}
                    onChange={(next) => router.setParams({ tab: next })}
                />
            )}
        </>
    );
    return (
        <DetailScreen
            label="Group"
            title={group.name}
            parent="groups"
            glow
            actions={
                <>
                    {isMine && <GroupChatButton group={group} />}
                    {managesGroup(community, me, group) && <GroupMenu group={group} />}
                </>
            }
        >
            <Content group={group} header={header} />
        </DetailScreen>
    );
}
