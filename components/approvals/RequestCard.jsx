import { View } from 'react-native';
import { useMembership } from '../../data/membership';
import { hrefTo } from '../../data/session';
import { approverIdsOf } from '../../functions/domain/approvalChains';
import { bylineOf } from '../../functions/domain/directory';
import { formatAgo } from '../../utils/dates';
import { AvatarStack } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { TONES } from '../ui/tones';
import { progressOf, standingOf, stepStandingOf } from './standing';

function StepBar({ request }) {
    const { me } = useMembership();
    return (
        <View aria-hidden className="flex-row gap-1">
            {request.steps.map((step) => {
                const { tone } = stepStandingOf(request, step, me);
                const fill = tone === 'soft' ? 'bg-line' : TONES[tone].fill;
                return <View key={step.position} className={`h-2 flex-1 rounded-full ${fill}`} />;
            })}
        </View>
    );
}

export function RequestCard({ request, selected, now }) {
    const { me, directory } = useMembership();
    const { label, icon, tone } = standingOf(request, me);
    const requester = request.requesterId === me.id ? 'You' : bylineOf(directory.person(request.requesterId));
    return (
        <Card href={hrefTo(`approvals/${request.id}`)} selected={selected} className="gap-3">
            <View className="flex-row items-center gap-3">
                <IconTile name={icon} tone={tone} />
                <View className="flex-1">
                    <Text variant="heading" numberOfLines={2}>
                        {request.title}
                    </Text>
                    <Text variant="small" tone="soft" numberOfLines={2}>
                        {requester} · {formatAgo(request.createdAt, now)}
                    </Text>
                </View>
            </View>
            <StepBar request={request} />
            <View className="flex-row flex-wrap items-center gap-2">
                <AvatarStack people={approverIdsOf(request).map(directory.person)} />
                <Text variant="small" tone="soft" numberOfLines={1} className="shrink grow basis-20">
                    {request.status === 'pending' ? progressOf(request) : request.templateName}
                </Text>
                <Tag label={label} tone={tone} />
            </View>
        </Card>
    );
}
