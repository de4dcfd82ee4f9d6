import { useMembership } from '../../data/membership';
import { CommunityMark } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Unseen } from '../ui/Unseen';

export function CommunitySwitch({ lines = 1 }) {
    const { community } = useMembership();
    return (
        <Touchable href="/communities" className="min-h-11 shrink flex-row items-center gap-2.5 rounded-2xl">
            <CommunityMark name={community.name} />
            <Text variant="strong" numberOfLines={lines} inBar className="shrink">
                {community.name}
            </Text>
            <Unseen>switch community</Unseen>
            <Icon name="chevron-down" tone="soft" size={18} />
        </Touchable>
    );
}
