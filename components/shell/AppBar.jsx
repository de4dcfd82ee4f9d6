import { View } from 'react-native';
import { useMembership } from '../../data/membership';
import { useInboxBadge } from '../../data/notifications';
import { hrefTo } from '../../data/session';
import { Avatar } from '../ui/Avatar';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import { Unseen } from '../ui/Unseen';
import { CommunitySwitch } from './CommunitySwitch';

export function AppBar() {
    const { me } = useMembership();
    const unread = useInboxBadge();
    return (
        <View className="flex-row items-center gap-2 border-b border-line px-4 py-2.5">
            <View className="flex-1 flex-row">
                <CommunitySwitch />
            </View>
            <IconButton
                icon="notifications-outline"
                label="Notifications"
                badge={unread}
                href={hrefTo('notifications')}
            />
            <Touchable href={hrefTo('profile')} className="h-[44px] w-[44px] items-end justify-center rounded-full">
                <Unseen>Profile</Unseen>
                <Avatar person={me} size={38} />
            </Touchable>
        </View>
    );
}
