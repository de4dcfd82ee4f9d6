import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { CommunityCard, UnitCard } from './UnitCard';
import { UnitTree } from './UnitTree';

const Stem = () => <View className="h-[20px] w-[2px] self-center bg-soft/40" />;

/** One unit's share of the line that joins it to its siblings. */
const Crossbar = ({ isFirst, isLast }) => (
    <View className="h-[2px] flex-row">
        <View className={`flex-1 ${isFirst ? '' : 'bg-soft/40'}`} />
        <View className="w-[2px] bg-soft/40" />
        <View className={`flex-1 ${isLast ? '' : 'bg-soft/40'}`} />
    </View>
);

function Branch({ unit, hasSiblings, foldOf }) {
    const fold = foldOf(unit);
    const children = fold.isOpen ? unit.children : [];
    // The lowest units hang in a column, which keeps a chart of several branches narrow.
    const hangs = hasSiblings && children.every((child) => child.children.length === 0);
    return (
        <>
            <View className="mx-2 w-[15.5rem] self-center">
                <UnitCard unit={unit} {...fold} />
                {hangs && <UnitTree units={children} foldOf={foldOf} />}
            </View>
            {!hangs && <Level units={children} foldOf={foldOf} />}
        </>
    );
}

function Level({ units, foldOf }) {
    if (units.length === 0) return null;
    return (
        <>
            <Stem />
            <View role="list" className="flex-row justify-center">
                {units.map((unit, index) => (
                    <View key={unit.id} role="listitem">
                        <Crossbar isFirst={index === 0} isLast={index === units.length - 1} />
                        <Stem />
                        <Branch unit={unit} hasSiblings={units.length > 1} foldOf={foldOf} />
                    </View>
                ))}
            </View>
        </>
    );
}

/** The structure from the top down, for a desk. A chart wider than the window scrolls, and opens at its middle. */
export function OrgChart({ units, foldOf }) {
    const scroller = useRef(null);
    const [frameWidth, setFrameWidth] = useState(0);
    const [firstWidth, setFirstWidth] = useState(0);
    useEffect(() => {
        scroller.current.scrollTo({ x: Math.max(0, firstWidth - frameWidth) / 2, animated: false });
    }, [firstWidth, frameWidth]);
    return (
        <ScrollView
            ref={scroller}
            horizontal
            contentContainerClassName="grow justify-center pb-4"
            onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
            onContentSizeChange={(width) => setFirstWidth(firstWidth || width)}
        >
            <View>
                <CommunityCard className="min-w-[15.5rem] max-w-md items-center self-center" />
                <Level units={units} foldOf={foldOf} />
            </View>
        </ScrollView>
    );
}
