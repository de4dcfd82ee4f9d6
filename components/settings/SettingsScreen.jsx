import { router } from 'expo-router';
import { View } from 'react-native';
import { useIsDesk } from '../../context/useIsDesk';
import { useMembership } from '../../data/membership';
import { hrefTo } from '../../data/session';
import { TopScreen } from '../shell/TopScreen';
import { Button } from '../ui/Button';
import { Chips } from '../ui/Chips';
import { Page } from '../ui/Page';
import { EmptyState } from '../ui/states';
import { ChainSettings } from './ChainSettings';
import { CommunitySettings } from './CommunitySettings';
import { PermissionMatrix } from './PermissionMatrix';

const TABS = [
    { value: 'community', label: 'Community', Content: CommunitySettings },
    { value: 'permissions', label: 'Permissions', Content: PermissionMatrix },
    { value: 'chains', label: 'Approvals', Content: ChainSettings },
];

function OneAtATime({ tab }) {
    const { value, Content } = TABS.find((option) => option.value === tab) ?? TABS[0];
    return (
        <>
            <Chips label="Settings" options={TABS} value={value} onChange={(next) => router.setParams({ tab: next })} />
            <Content />
        </>
    );
}

const SideBySide = () => (
    <View className="flex-row flex-wrap items-start gap-6 pt-2">
        <View className="shrink grow basis-96 gap-6">
            <CommunitySettings />
            <ChainSettings />
        </View>
        <View className="shrink grow basis-[30rem]">
            <PermissionMatrix />
        </View>
    </View>
);

const AdminsOnly = () => (
    <EmptyState
        icon="lock-closed-outline"
        tone="soft"
        title="Only admins change these settings"
        text="Your own name, photo and notifications are in your profile."
    >
        <Button title="Open my profile" href={hrefTo('profile')} />
    </EmptyState>
);

export function SettingsScreen({ tab }) {
    const { isAdmin } = useMembership();
    const Layout = useIsDesk() ? SideBySide : OneAtATime;
    return (
        <TopScreen section="settings" title="Settings" eyebrow="For admins" headline="Our settings" wide>
            <Page>{isAdmin ? <Layout tab={tab} /> : <AdminsOnly />}</Page>
        </TopScreen>
    );
}
