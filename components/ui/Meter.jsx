import { View } from 'react-native';

const BARS = {
    accent: 'bg-fill-blue',
    good: 'bg-fill-green dark:bg-good',
    warn: 'bg-fill-amber dark:bg-warn',
    bad: 'bg-bad',
    plum: 'bg-plum',
};

/** A bar of `parts` (`{ tone, value }`) out of `total`. It only pictures numbers that stand beside it. */
export function Meter({ parts, total }) {
    return (
        <View aria-hidden className="h-2 flex-row gap-0.5 overflow-hidden rounded-full bg-line">
            {parts
                .filter(({ value }) => value > 0)
                .map(({ tone, value }) => (
                    <View
                        key={tone}
                        className={BARS[tone]}
                        style={{ width: `${Math.min(100, (100 * value) / total)}%` }}
                    />
                ))}
        </View>
    );
}
