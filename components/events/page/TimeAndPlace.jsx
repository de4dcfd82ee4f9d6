import { View } from 'react-native';
import { dotted } from '../../../functions/domain/words';
import { IconTile } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { copyText } from '../../ui/toast';
import { describeDays, describeDistance, describeHours, describeRepeat, describeViewerTime } from '../wording';

function Fact({ icon, tone, title, lines, children }) {
    return (
        <View className="shrink grow basis-72 flex-row items-center gap-2.5">
            <IconTile name={icon} tone={tone} />
            <View className="flex-1">
                <Text variant="strong" selectable>
                    {title}
                </Text>
                {lines.filter(Boolean).map((line) => (
                    <Text key={line} variant="small" tone="soft" selectable>
                        {line}
                    </Text>
                ))}
            </View>
            {children}
        </View>
    );
}

export function TimeAndPlace({ event, now }) {
    const hours = dotted(
        describeHours(event),
        describeRepeat(event.repeat),
        event.status === 'scheduled' && describeDistance(event, now),
    );
    const [place, ...address] = event.location.split(', ');
    return (
        <View className="flex-row flex-wrap gap-3">
            <Fact icon="time-outline" title={describeDays(event)} lines={[hours, describeViewerTime(event)]} />
            {Boolean(event.location) && (
                <Fact icon="location-outline" tone="plum" title={place} lines={[address.join(', ')]}>
                    <IconButton
                        icon="copy-outline"
                        label="Copy address"
                        look="bare"
                        onPress={() => copyText(event.location, 'Address')}
                    />
                </Fact>
            )}
        </View>
    );
}
