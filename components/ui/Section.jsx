import { View } from 'react-native';
import { Text } from './Text';

export function Section({ title, action, className = '', children }) {
    return (
        <View className={`gap-2 ${className}`}>
            <View className="flex-row items-center justify-between gap-3">
                <Text variant="label" tone="soft" level={2} className="shrink">
                    {title}
                </Text>
                {action}
            </View>
            {children}
        </View>
    );
}
