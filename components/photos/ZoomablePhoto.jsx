import { Zoomable } from '@likashefqet/react-native-image-zoom';
import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Picture } from '../ui/Picture';
import { Text } from '../ui/Text';

const CLOSE_UP = 2.5;

const UNAVAILABLE = (
    <View className="flex-1 items-center justify-center p-6">
        <Text tone="white">This photo can’t be loaded right now.</Text>
    </View>
);

/** Zooms on a pinch or a double tap, and through its ref's `zoomIn` and `reset`. `onZoom` is told whether it is in. */
export function ZoomablePhoto({ photo, label, onZoom, ref }) {
    const zoomable = useRef(null);
    const scale = useSharedValue(1);

    useImperativeHandle(ref, () => ({
        zoomIn: () => zoomable.current.zoom({ ...zoomable.current.getInfo().container.center, scale: CLOSE_UP }),
        reset: () => zoomable.current.reset(),
    }));
    useAnimatedReaction(
        () => scale.get() > 1,
        (isIn, wasIn) => {
            if (onZoom && isIn !== wasIn) scheduleOnRN(onZoom, isIn);
        },
    );

    return (
        <Zoomable ref={zoomable} scale={scale} isDoubleTapEnabled doubleTapScale={CLOSE_UP}>
            <Picture storageKey={photo.storageKey} label={label} fit="contain" fallback={UNAVAILABLE} />
        </Zoomable>
    );
}
