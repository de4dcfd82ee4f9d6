import { ScrollView, View } from 'react-native';
import { useIsDesk } from '../../context/useIsDesk';
import { formatCount } from '../../functions/domain/words';
import { Text } from './Text';
import { textScale } from './textScale';
import { Touchable } from './Touchable';

const WIDEST = 256;

export function Chip({ title, selected, role = 'radio', tight = false, ...props }) {
    return (
        <Touchable
            role={role}
            aria-checked={selected}
            className="min-h-11 shrink justify-center rounded-full"
            style={{ maxWidth: WIDEST * textScale() }}
            {...props}
        >
            <View
                className={`min-h-9 min-w-11 items-center justify-center rounded-full ${tight ? 'px-1.5' : 'px-3.5'} ${selected ? 'bg-fill-blue' : 'bg-well'}`}
            >
                <Text variant="smallStrong" tone={selected ? 'white' : 'soft'} numberOfLines={1}>
                    {title}
                </Text>
            </View>
        </Touchable>
    );
}

/** One choice among `options` of `{ value, label, count }`. The row scrolls under a thumb and wraps at a desk. */
export function Chips({ label, options, value, onChange, wrap = false }) {
    const wraps = useIsDesk() || wrap;
    const chips = (
        <View
            role="radiogroup"
            aria-label={label}
            className={`flex-row gap-x-2 ${wraps ? 'shrink flex-wrap' : 'px-4'}`}
        >
            {options.map((option) => (
                <Chip
                    key={String(option.value)}
                    title={option.count === undefined ? option.label : `${option.label} · ${formatCount(option.count)}`}
                    selected={option.value === value}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </View>
    );
    if (wraps) return chips;
    return (
        <View className="-mx-4">
            <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
                {chips}
            </ScrollView>
        </View>
    );
}
