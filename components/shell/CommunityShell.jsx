import { Stack, useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../context/ThemeContext';
import { useIsDesk } from '../../context/useIsDesk';
import { AppBadge } from '../notifications/AppBadge';
import { Boundary } from '../ui/Boundary';
import { KeyboardStart } from './KeyboardStart';
import { ListPane, waitsBesideList } from './panes';
import { MORE, TABS } from './sections';
import { SideRail } from './SideRail';
import { SyncBanner } from './SyncBanner';

const MOUNTED_SCREENS = 3;
const TAB_ROUTES = [...TABS, MORE].flatMap(({ path }) => [path, path ? `${path}/index` : 'index']);

/** Screens further back keep their place in the history but let go of their listeners. */
function RecentScreen({ navigation, route, children }) {
    const isRecent = useSyncExternalStore(
        (onChange) => navigation.addListener('state', onChange),
        () => {
            const { routes } = navigation.getState();
            return !routes.slice(0, -MOUNTED_SCREENS).some(({ key }) => key === route.key);
        },
    );
    const isFocused = useIsFocused();
    const isDesk = useIsDesk();
    return (
        isRecent && (
            <View className="stacked-screen flex-1">
                <KeyboardStart active={isDesk && isFocused && !waitsBesideList(route.name)} />
                <Boundary>{children}</Boundary>
            </View>
        )
    );
}

export function CommunityShell() {
    const isDesk = useIsDesk();
    const insets = useSafeAreaInsets();
    const { page } = usePalette();
    const screenOptions = ({ route }) => ({
        headerShown: false,
        contentStyle: { backgroundColor: page },
        animation: isDesk || TAB_ROUTES.includes(route.name) ? 'none' : 'default',
    });
    return (
        <View
            className="flex-1 flex-row bg-page"
            style={{ paddingTop: isDesk ? insets.top : 0, paddingLeft: insets.left, paddingRight: insets.right }}
        >
            <AppBadge />
            {isDesk && <SideRail />}
            <View role="main" className="flex-1">
                {isDesk && <SyncBanner />}
                <View className="flex-1 flex-row">
                    {isDesk && (
                        <Boundary>
                            <ListPane />
                        </Boundary>
                    )}
                    <View className="flex-1">
                        <Stack screenOptions={screenOptions} screenLayout={(screen) => <RecentScreen {...screen} />} />
                    </View>
                </View>
            </View>
        </View>
    );
}
