import { View } from 'react-native';
import { Text } from './Text';

// Space Grotesk has no italic, and Android no skew. A turn, a stretch and a turn back make a slant of ten degrees.
const TURN = { transform: [{ rotate: '47.52deg' }] };
const STRETCH_AND_RETURN = { transform: [{ rotate: '-42.48deg' }, { scaleX: 1.092 }, { scaleY: 0.9157 }] };

/** Our two-tone title: the `lead` in ink, then the `accent` in blue. */
export function Headline({ lead, accent, level }) {
    return (
        <View style={STRETCH_AND_RETURN} className="pl-1">
            <View style={TURN}>
                <Text variant="display" level={level}>
                    {lead}
                    <Text variant="display" tone="accent">
                        {accent}
                    </Text>
                </Text>
            </View>
        </View>
    );
}

/** How a top-level screen opens: a dot and a label, the title with its last word in blue, and a short rule. */
export function Masthead({ eyebrow, headline, children }) {
    const lastWordAt = headline.lastIndexOf(' ') + 1;
    return (
        <View className="flex-row flex-wrap items-center justify-between gap-2 pt-2">
            <View className="shrink">
                <View className="flex-row items-center gap-1.5">
                    <View className="h-1.5 w-1.5 rounded-full bg-accent" />
                    <Text variant="label" tone="accent" className="shrink">
                        {eyebrow}
                    </Text>
                </View>
                <Headline lead={headline.slice(0, lastWordAt)} accent={headline.slice(lastWordAt)} level={1} />
                <View className="mt-1.5 h-0.5 w-[72px] bg-fill-blue" />
            </View>
            <View className="flex-row items-center gap-2">{children}</View>
        </View>
    );
}
