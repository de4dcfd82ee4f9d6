import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsDesk, useIsWideDesk } from '../../context/useIsDesk';
import { Glow } from '../ui/Glow';
import { IconButton } from '../ui/IconButton';
import { Column, Page, PageContext } from '../ui/Page';
import { EmptyState, Unloaded } from '../ui/states';
import { Text } from '../ui/Text';
import { PageTitle } from './PageTitle';
import { SyncBanner } from './SyncBanner';
import { useAndroidBack } from './useAndroidBack';
import { useExit } from './useExit';

const LONG_TITLE = 70;

/**
 * A screen below a section's first. Its bar holds Back, a `label` (or a `heading` of its own) and `actions`; its child
 * is a `Page` or a `List`; its `footer` stays above the keyboard. `title` names the browser's tab, and a screen that
 * passes one shows its own level 1 heading. With `besideList` it needs no Back at a desk.
 */
export function DetailScreen({
    label,
    heading,
    title,
    parent,
    actions,
    footer,
    besideList = false,
    wide = false,
    glow = false,
    children,
}) {
    const exit = useExit();
    const isDesk = useIsDesk();
    const isWideDesk = useIsWideDesk();
    const insets = useSafeAreaInsets();
    useAndroidBack(parent);
    const page = {
        masthead: null,
        column: `${wide ? 'max-w-wide' : 'max-w-column'} ${isWideDesk ? 'px-8' : 'px-4'}`,
        bottomSpace: 24 + (footer ? 0 : insets.bottom),
    };
    return (
        <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={isDesk ? insets.top : 0}
            className="flex-1 overflow-hidden bg-page"
        >
            <PageTitle title={title ?? label} />
            {glow && <Glow />}
            <PageContext value={page}>
                <Column
                    className="min-h-[64px] flex-row items-center gap-2.5 py-2.5"
                    style={{ marginTop: isDesk ? 8 : insets.top }}
                >
                    {!(isDesk && besideList) && (
                        <IconButton icon="chevron-back" label="Back" onPress={() => exit.back(parent)} />
                    )}
                    <View className="flex-1">
                        {heading ?? (
                            <Text
                                variant="label"
                                tone="accent"
                                level={title ? undefined : 1}
                                numberOfLines={title ? 1 : 2}
                            >
                                {label}
                            </Text>
                        )}
                    </View>
                    {actions}
                </Column>
                {!isDesk && <SyncBanner />}
                {children}
                {footer && (
                    <View className="border-t border-line bg-card" style={{ paddingBottom: insets.bottom }}>
                        <Column className="gap-2.5 py-3.5">{footer}</Column>
                    </View>
                )}
            </PageContext>
        </KeyboardAvoidingView>
    );
}

/** A detail screen's level 1 heading. A long one is set smaller where it would fill the screen. */
export function DetailTitle({ children, ...text }) {
    const fits = useIsWideDesk() || children.length <= LONG_TITLE;
    return (
        <Text variant={fits ? 'title' : 'heading'} level={1} {...text}>
            {children}
        </Text>
    );
}

/** Stands in for a detail screen whose `live` document is loading, missing or closed to this person. */
export function UnloadedScreen({ live, thing, ...screen }) {
    return (
        <DetailScreen label={thing[0].toUpperCase() + thing.slice(1)} {...screen}>
            <Page>
                <Unloaded live={live} thing={thing} />
            </Page>
        </DetailScreen>
    );
}

/** Stands in for a detail screen that this person reached by its address but may not use. */
export function RefusedScreen({ objection, ...screen }) {
    return (
        <DetailScreen {...screen}>
            <EmptyState icon="lock-closed-outline" tone="soft" title="This isn’t open to you" text={objection} />
        </DetailScreen>
    );
}
