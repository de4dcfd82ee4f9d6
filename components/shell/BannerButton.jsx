import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TONES } from '../ui/tones';
import { Touchable } from '../ui/Touchable';

export function BannerButton({ tone, icon, text, action, onPress }) {
    return (
        <Touchable onPress={onPress} className={`min-h-11 flex-row items-center gap-2.5 px-4 ${TONES[tone].tint}`}>
            <Icon name={icon} tone={tone} />
            <Text variant="small" tone={tone} className="flex-1">
                {text}
            </Text>
            <Text variant="smallStrong" tone={tone}>
                {action}
            </Text>
        </Touchable>
    );
}
