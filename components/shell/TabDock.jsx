import { router } from 'expo-router';
import { Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hrefTo } from '../../data/session';
import { Badge, withBadge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { FLOATING, GLOWING } from '../ui/shadows';
import { Touchable } from '../ui/Touchable';
import { MORE, TABS, useBadges, useCommunitySections } from './sections';

export const DOCK_SPACE = 96;

function Tab({ tab, active, badge, onPress }) {
    return (
        <Touchable
            role="link"
            label={withBadge(tab.label, badge)}
            aria-current={active ? 'page' : undefined}
            onPress={onPress}
            className={`h-[44px] flex-row items-center justify-center gap-[6px] rounded-full ${active ? `px-[13px] ${tab.fill}` : 'w-[44px] shrink'}`}
        >
            <Icon name={active ? tab.icon : `${tab.icon}-outline`} tone={active ? 'white' : 'soft'} />
            {active && (
                <Text
                    allowFontScaling={false}
                    className="font-grotesk-bold text-[11px] uppercase tracking-[0.6px] text-white"
                >
                    {tab.label}
                </Text>
            )}
            <Badge count={badge} className="absolute -top-0.5 right-0" />
        </Touchable>
    );
}

/** The phone's floating tabs, with the screen's one create action beside them. */
export function TabDock({ section, create }) {
    const insets = useSafeAreaInsets();
    const badges = useBadges();
    const underMore = useCommunitySections().reduce((sum, { path }) => sum + (badges[path] ?? 0), 0);
    const current = TABS.find((tab) => tab.path === section) ?? MORE;

    // Home stays beneath the other tabs, so that Back leads there and then out of the app.
    function open({ path }) {
        if (path === section) return;
        if (section === '') router.push(hrefTo(path));
        else router.dismissTo(hrefTo(path));
    }

    return (
        <View
            className="absolute inset-x-[12px] h-0 flex-row items-end justify-between gap-[8px]"
            style={{ bottom: insets.bottom + 16 }}
        >
            <View
                role="navigation"
                aria-label="Main"
                className="shrink flex-row rounded-full border border-line bg-card p-[6px]"
                style={FLOATING}
            >
                {[...TABS, MORE].map((tab) => (
                    <Tab
                        key={tab.path}
                        tab={tab}
                        active={tab === current}
                        badge={tab === MORE ? underMore : badges[tab.path]}
                        onPress={() => open(tab)}
                    />
                ))}
            </View>
            {create && (
                <Touchable
                    {...create}
                    className="mb-[3px] h-[52px] w-[52px] items-center justify-center rounded-[18px] bg-fill-blue"
                    style={GLOWING}
                >
                    <Icon name="add" tone="white" size={24} />
                </Touchable>
            )}
        </View>
    );
}
