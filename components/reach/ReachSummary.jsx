import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { usePalette } from '../../context/ThemeContext';
import { useMembership } from '../../data/membership';
import { ITEM_TYPES } from '../../functions/domain/items';
import { summaryOf } from '../../functions/domain/posts';
import { countPeople, formatCount, listOf } from '../../functions/domain/words';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

const SIZE = 104;
const STROKE = 11;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE) / 2, strokeWidth: STROKE, fill: 'none' };
const LENGTH = 2 * Math.PI * RING.r;
const FROM_THE_TOP = { position: 'absolute', transform: [{ rotate: '-90deg' }] };

/** Only nobody is 0%, and only everybody 100%. */
const percentOf = (share) => (share % 1 === 0 ? 100 * share : Math.min(99, Math.max(1, Math.round(100 * share))));

function Ring({ share }) {
    const colors = usePalette();
    return (
        <View className="items-center justify-center" style={{ width: SIZE, height: SIZE }}>
            <View aria-hidden style={FROM_THE_TOP}>
                <Svg width={SIZE} height={SIZE}>
                    <Circle {...RING} stroke={colors.line} />
                    <Circle {...RING} stroke={colors['fill-blue']} strokeDasharray={[share * LENGTH, LENGTH]} />
                </Svg>
            </View>
            <Text variant="heading">{percentOf(share)}%</Text>
        </View>
    );
}

function audienceName({ everyone, groupIds, userIds }, groups) {
    if (everyone) return 'Everyone';
    const names = groups.among(groupIds).map((group) => group.name);
    return names.length > 0 ? listOf(names) : countPeople(userIds.length);
}

export function ReachSummary({ itemType, item, reach: { audience, seen } }) {
    const { groups } = useMembership();
    return (
        <Card className="flex-row flex-wrap items-center gap-4">
            <Ring share={audience.length > 0 ? seen.length / audience.length : 0} />
            <View className="shrink grow basis-36">
                <Text variant="nameTag" tone="accent" numberOfLines={2}>
                    <Text variant="label" tone="accent">
                        {itemType} ·{' '}
                    </Text>
                    {audienceName(ITEM_TYPES[itemType].audienceOf(item), groups)}
                </Text>
                <Text variant="title">
                    {formatCount(seen.length)}/{formatCount(audience.length)} seen
                </Text>
                <Text variant="small" tone="soft" numberOfLines={2}>
                    {item.title ?? summaryOf(item)}
                </Text>
            </View>
        </Card>
    );
}
