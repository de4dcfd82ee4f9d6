import { View } from 'react-native';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './Icon';
import { Text } from './Text';

/** Says why there is nothing here. Its children are the next step. */
export function EmptyState({ icon, tone, title, text, children }) {
    return (
        <View className="items-center gap-2 px-4 py-8">
            <IconTile name={icon} tone={tone} large />
            <Text variant="heading" className="max-w-full text-center">
                {title}
            </Text>
            <Text variant="small" tone="soft" className="w-full max-w-sm text-center">
                {text}
            </Text>
            {children && <View className="mt-2 max-w-full gap-2">{children}</View>}
        </View>
    );
}

export const NoMatches = () => (
    <EmptyState icon="search-outline" title="Nothing matches" text="Try fewer letters, or another spelling." />
);

export function Skeleton({ cards = 3 }) {
    return (
        <View role="progressbar" aria-label="Loading" className="gap-3">
            {Array.from({ length: cards }, (_, index) => (
                <Card key={index} className="flex-row items-center gap-3">
                    <View className="h-14 w-14 rounded-2xl bg-well" />
                    <View className="flex-1 gap-2.5">
                        <View className="h-4 w-2/3 rounded-full bg-well" />
                        <View className="h-3 w-2/5 rounded-full bg-well" />
                    </View>
                </Card>
            ))}
        </View>
    );
}

/** What stands in for a live source that has no data: a skeleton, or what went wrong. */
export function Unloaded({ live, thing = 'page' }) {
    if (live.data === null || live.problem === 'denied') {
        return (
            <EmptyState
                icon="eye-off-outline"
                tone="soft"
                title={`This ${thing} isn’t available`}
                text="It was deleted, or it isn’t shared with you."
            />
        );
    }
    if (live.problem === 'offline') {
        return (
            <EmptyState
                icon="cloud-offline-outline"
                tone="warn"
                title="Not saved on this device"
                text="It will load as soon as you are connected."
            />
        );
    }
    if (live.problem === 'failed') {
        return (
            <EmptyState
                icon="alert-circle-outline"
                tone="bad"
                title="That didn’t load"
                text="Check your connection and try again."
            >
                <Button title="Retry" onPress={live.retry} />
            </EmptyState>
        );
    }
    return <Skeleton />;
}
