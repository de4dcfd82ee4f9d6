import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Backdrop, Overlay } from './Overlay';

const SLIDE = { duration: 220 };
const SPACE_ABOVE = 40;

const Grip = () => (
    <View className="h-5 items-center justify-end">
        <View className="h-1 w-10 rounded-full bg-soft/50" />
    </View>
);

const Surface = () => <View className="absolute inset-0 rounded-t-card border-t border-line bg-page" />;

export function SlidingPanel({ label, onClose, children }) {
    const insets = useSafeAreaInsets();
    // Measured, because the keyboard takes its share of the window.
    const [room, setRoom] = useState(0);
    return (
        <Overlay label={label} onClose={onClose}>
            <GestureHandlerRootView onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}>
                <Backdrop onPress={onClose} />
                <BottomSheet
                    accessible={false}
                    accessibilityRole="none"
                    accessibilityLabel={null}
                    enablePanDownToClose
                    // The room for dragging too far would let a browser scroll the sheet off the screen's edge.
                    enableOverDrag={false}
                    overDragResistanceFactor={0}
                    enableContentPanningGesture={false}
                    animationConfigs={SLIDE}
                    handleComponent={Grip}
                    backgroundComponent={Surface}
                    onClose={onClose}
                >
                    <BottomSheetView>
                        <View
                            style={{
                                maxHeight: room ? room - insets.top - SPACE_ABOVE : undefined,
                                paddingBottom: insets.bottom,
                            }}
                        >
                            {children}
                        </View>
                    </BottomSheetView>
                </BottomSheet>
            </GestureHandlerRootView>
        </Overlay>
    );
}
