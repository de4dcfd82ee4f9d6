import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { ZoomablePhoto } from './ZoomablePhoto';

const FILL = { flex: 1 };
const FRAME = { flex: 1, overflow: 'hidden' };
const SLIDE = { duration: 200 };
const DRAG_START = 12;
const SWIPE_DISTANCE = 60;

/** The photo at `index` between its neighbours, which load ahead. A swipe calls `onStep` with 1 or -1. */
export function PhotoPager({ photos, index, zoomRef, zoomed, onZoom, onStep }) {
    const { width } = useWindowDimensions();
    const position = useSharedValue(index);
    useEffect(() => position.set(withTiming(index, SLIDE)), [index, position]);
    const slid = useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * width }] }));

    const swipe = Gesture.Pan()
        .enabled(!zoomed)
        .maxPointers(1)
        .activeOffsetX([-DRAG_START, DRAG_START])
        .runOnJS(true)
        .onUpdate(({ translationX }) => position.set(index - translationX / width))
        .onEnd(({ translationX }) => {
            position.set(withTiming(index, SLIDE));
            if (Math.abs(translationX) > SWIPE_DISTANCE) onStep(-Math.sign(translationX));
        });

    return (
        <GestureHandlerRootView style={FRAME}>
            <GestureDetector gesture={swipe}>
                <View collapsable={false} style={FILL}>
                    {/* As wide as its pages, since Android passes no touch to what lies outside its parent. */}
                    <Animated.View style={[FILL, { width: photos.length * width }, slid]}>
                        {[index - 1, index, index + 1]
                            .filter((place) => photos[place])
                            .map((place) => (
                                <View
                                    key={photos[place].id ?? place}
                                    aria-hidden={place !== index}
                                    className="absolute inset-y-0 overflow-hidden"
                                    style={{ left: place * width, width }}
                                >
                                    <ZoomablePhoto
                                        photo={photos[place]}
                                        label={`Photo ${place + 1}`}
                                        {...(place === index && { ref: zoomRef, onZoom })}
                                    />
                                </View>
                            ))}
                    </Animated.View>
                </View>
            </GestureDetector>
        </GestureHandlerRootView>
    );
}
