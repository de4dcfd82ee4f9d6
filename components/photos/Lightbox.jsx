import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatCount } from '../../functions/domain/words';
import { IconButton } from '../ui/IconButton';
import { Overlay } from '../ui/Overlay';
import { Text } from '../ui/Text';
import { PhotoPager } from './PhotoPager';

const KEY_STEPS = { ArrowLeft: -1, ArrowRight: 1 };

/** Returns the ref for the view that takes the keys. A sheet that opens above it keeps its own. */
function useArrowKeys(onStep) {
    const view = useRef(null);
    useEffect(() => {
        if (Platform.OS !== 'web') return undefined;
        function onKeyDown({ key, target }) {
            if (key in KEY_STEPS && (view.current.contains(target) || target.contains(view.current)))
                onStep(KEY_STEPS[key]);
        }
        window.addEventListener('keydown', onKeyDown);
        return () => window.removeEventListener('keydown', onKeyDown);
    });
    return view;
}

/**
 * The photo at `index`, full screen. `total` counts photos that are not loaded yet too; `actions` stand in its bar, and
 * `caption` below it.
 */
export function Lightbox({ photos, index, total = photos.length, caption, actions, onMove, onClose }) {
    const insets = useSafeAreaInsets();
    const zoom = useRef(null);
    const [zoomedIndex, setZoomedIndex] = useState(null);
    const zoomed = zoomedIndex === index;

    function step(by) {
        if (!photos[index + by]) return;
        zoom.current.reset();
        setZoomedIndex(null);
        onMove(index + by);
    }
    const frame = useArrowKeys(step);

    const arrow = (by, icon, label) =>
        total > 1 && (
            <IconButton
                icon={icon}
                label={label}
                look="glass"
                disabled={!photos[index + by]}
                onPress={() => step(by)}
            />
        );

    return (
        <Overlay label="Photo viewer" onClose={onClose}>
            <StatusBar style="light" />
            <View
                ref={frame}
                className="flex-1 bg-black"
                style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
            >
                <View className="flex-row items-center gap-1 p-2">
                    <IconButton icon="close" label="Close" look="glass" onPress={onClose} />
                    <Text variant="label" tone="white" aria-live="polite" className="flex-1">
                        {formatCount(index + 1)} of {formatCount(total)}
                    </Text>
                    <IconButton
                        icon={zoomed ? 'contract-outline' : 'expand-outline'}
                        label={zoomed ? 'Zoom out' : 'Zoom in'}
                        look="glass"
                        onPress={() => (zoomed ? zoom.current.reset() : zoom.current.zoomIn())}
                    />
                    {actions}
                </View>
                <PhotoPager
                    photos={photos}
                    index={index}
                    zoomRef={zoom}
                    zoomed={zoomed}
                    onZoom={(isIn) => setZoomedIndex(isIn ? index : null)}
                    onStep={step}
                />
                <View className="mx-auto min-h-[60px] w-full max-w-lg flex-row items-center gap-2 p-2">
                    {arrow(-1, 'chevron-back', 'Previous photo')}
                    <Text variant="small" tone="white" numberOfLines={2} inBar className="flex-1 text-center">
                        {caption}
                    </Text>
                    {arrow(1, 'chevron-forward', 'Next photo')}
                </View>
            </View>
        </Overlay>
    );
}
