import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES } from './tones';

/** A tinted message that stays in the page. Its children are its actions. */
export function Notice({ tone = 'accent', icon = 'information-circle-outline', title, text, children }) {
    return (
        <View
            role={tone === 'bad' ? 'alert' : undefined}
            className={`flex-row flex-wrap items-center justify-end gap-x-4 rounded-2xl px-4 ${TONES[tone].tint}`}
        >
            <View className="shrink grow basis-52 flex-row items-center gap-3 py-3">
                <Icon name={icon} tone={tone} />
                <View className="flex-1">
                    {Boolean(title) && (
                        <Text variant="strong" tone={tone}>
                            {title}
                        </Text>
                    )}
                    {Boolean(text) && <Text variant="small">{text}</Text>}
                </View>
            </View>
            {children}
        </View>
    );
}
