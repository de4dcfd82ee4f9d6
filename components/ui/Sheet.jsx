import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { deferred } from './deferred';
import { IconButton } from './IconButton';
import { Dialog } from './Overlay';
import { Column, PageContext } from './Page';
import { Text } from './Text';
import { useFirstField } from './useFirstField';

const SlidingPanel = deferred(() => import('./gestures'), 'SlidingPanel');

const TABLET_WIDTH = 700;
const SHEET_PAGE = { masthead: null, column: 'px-5', bottomSpace: 8 };

/**
 * A bottom sheet on a phone and a dialog on anything wider, open while it is rendered. Its children scroll; with
 * `holdsList` its one child is a `List`, and it is as tall as it may be.
 */
export function Sheet({ title, onClose, footer, holdsList = false, children }) {
    const { width, height } = useWindowDimensions();
    // Chosen once, since turning the device would otherwise drop what the sheet holds.
    const [isWide] = useState(width >= TABLET_WIDTH);
    const bar = useFirstField();
    const Frame = isWide ? Dialog : SlidingPanel;
    return (
        <Frame label={title} onClose={onClose}>
            <PageContext value={SHEET_PAGE}>
                <View ref={bar} className="flex-row items-center gap-3 py-2 pl-5 pr-3">
                    <Text variant="heading" level={2} numberOfLines={2} inBar className="my-2 flex-1">
                        {title}
                    </Text>
                    <IconButton icon="close" label="Close" look="bare" onPress={onClose} />
                </View>
                {holdsList ? (
                    <View className="shrink" style={{ height: Math.min(560, height * 0.7) }}>
                        {children}
                    </View>
                ) : (
                    <ScrollView keyboardShouldPersistTaps="handled" className="shrink grow-0">
                        <Column className="gap-4 pb-5 pt-1">{children}</Column>
                    </ScrollView>
                )}
                {footer && <Column className="gap-2 border-t border-line py-4">{footer}</Column>}
            </PageContext>
        </Frame>
    );
}
