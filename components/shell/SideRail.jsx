import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useMembership } from '../../data/membership';
import { hrefTo } from '../../data/session';
import { ROLE_NAMES } from '../../functions/domain/permissions';
import { Avatar } from '../ui/Avatar';
import { Badge, withBadge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Unseen } from '../ui/Unseen';
import { CommunitySwitch } from './CommunitySwitch';
import { INBOX, MORE, TABS, useBadges, useCommunitySections, useCurrentSection } from './sections';

// In a lower window the last sections would be out of sight.
const FULL_HEIGHT = 750;

function RailLink({ section: { path, label, icon, fill = MORE.fill }, active, badge }) {
    const isLow = useWindowDimensions().height < FULL_HEIGHT;
    const tone = active ? 'white' : 'soft';
    return (
        <Touchable
            href={hrefTo(path)}
            label={withBadge(label, badge)}
            aria-current={active ? 'page' : undefined}
            className={`${isLow ? 'min-h-9' : 'min-h-11'} flex-row items-center gap-3 rounded-full px-3.5 ${active ? fill : 'hover:bg-well'}`}
        >
            <Icon name={active ? icon : `${icon}-outline`} tone={tone} />
            <Text variant="strong" tone={tone} className="flex-1">
                {label}
            </Text>
            <Badge count={badge} />
        </Touchable>
    );
}

export function SideRail() {
    const { me } = useMembership();
    const current = useCurrentSection();
    const badges = useBadges();
    const communitySections = useCommunitySections();
    const link = (section) => (
        <RailLink key={section.path} section={section} active={section.path === current} badge={badges[section.path]} />
    );
    return (
        <View
            role="navigation"
            aria-label="Main"
            className="w-[13.5rem] max-w-[30%] xl:w-[15.75rem] border-r border-line bg-card"
        >
            <View className="px-3.5 pb-3 pt-4">
                <CommunitySwitch lines={2} />
            </View>
            <ScrollView contentContainerClassName="gap-0.5 px-3.5 py-1">
                {[...TABS, INBOX].map(link)}
                <Text variant="label" tone="soft" className="px-3.5 pb-2 pt-5">
                    Community
                </Text>
                {communitySections.map(link)}
            </ScrollView>
            <View className="px-3.5 pb-2">
                <Row
                    href={hrefTo('profile')}
                    leading={<Avatar person={me} />}
                    title={me.name}
                    detail={ROLE_NAMES[me.role]}
                    divided={false}
                    trailing={<Unseen>Profile</Unseen>}
                />
            </View>
        </View>
    );
}
