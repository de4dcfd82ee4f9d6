import { Text, View } from 'react-native';

export const withBadge = (label, count) => (count ? `${label}, ${count} new` : label);

/** A count of new things. A control that has a label says the count there; see `withBadge`. */
export function Badge({ count, className = '' }) {
    if (!count) return null;
    return (
        <View className={`min-h-5 min-w-5 items-center justify-center rounded-full bg-fill-red px-1.5 ${className}`}>
            <Text allowFontScaling={false} className="font-grotesk-bold text-[12px] text-white">
                {count > 99 ? '99+' : count}
            </Text>
        </View>
    );
}
