import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES } from './tones';

/** A small round mark: our own `label` in capitals, or a `name` as someone wrote it. */
export function Tag({ label, name, icon, tone = 'accent' }) {
    const { tint, edge } = TONES[tone];
    return (
        <View
            className={`max-w-full shrink flex-row items-center gap-1 rounded-full border px-2.5 py-[3px] ${tint} ${edge}`}
        >
            {icon && <Icon name={icon} tone={tone} size={13} />}
            <Text variant={label ? 'tag' : 'nameTag'} tone={tone} numberOfLines={1} className="shrink">
                {label ?? name}
            </Text>
        </View>
    );
}
