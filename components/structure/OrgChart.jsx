import { chunk } from 'es-toolkit/array';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { levelsOf } from '../../functions/domain/structure';
import { textScale } from '../ui/textScale';
import { CommunityCard, UnitCard } from './UnitCard';
import { INDENT, UnitTree } from './UnitTree';

const COLUMN_WIDTH = 260;
const MOST_SQUEEZE = 0.92;

const Stem = () => <View className="h-[20px] w-[2px] self-center bg-soft/40" />;

/** Leads from one row of siblings down to the next. */
const Trunk = () => <View className="absolute bottom-0 left-0 top-[2px] w-[2px] bg-soft/40" />;

/** One unit's share of the line that joins it to its siblings. */
const Crossbar = ({ isFirst, isLast }) => (
    <View className="h-[2px] flex-row">
        <View className={`flex-1 ${isFirst ? '' : 'bg-soft/40'}`} />
        <View className="w-[2px] bg-soft/40" />
        <View className={`flex-1 ${isLast ? '' : 'bg-soft/40'}`} />
    </View>
);

const isLowest = (unit) => levelsOf(unit) <= 2;

/** How many columns the chart takes when only its lowest units hang. */
function columnsOf(units) {
    if (units.length === 1) return Math.max(1, columnsOf(units[0].children));
    return units.reduce((sum, unit) => sum + (isLowest(unit) ? 1 : columnsOf(unit.children)), 0);
}

function layoutOf(units, frameWidth, usualWidth) {
    const fitting = (width) => Math.max(1, Math.floor(frameWidth / (width * MOST_SQUEEZE)));
    const isTight = columnsOf(units) > fitting(usualWidth);
    // Columns widen for deep branches, whose indents would leave their cards no room.
    const width = usualWidth + (isTight ? INDENT * Math.max(0, ...units.map((unit) => levelsOf(unit) - 3)) : 0);
    const abreast = fitting(width);
    return { isTight, abreast, columnWidth: Math.min(width, frameWidth / abreast) };
}

function Branch({ unit, hasSiblings, layout, foldOf }) {
    const fold = foldOf(unit);
    const children = fold.isOpen ? unit.children : [];
    const hangs = hasSiblings && (layout.isTight || isLowest(unit));
    return (
        <>
            <View className="self-center px-2" style={{ width: layout.columnWidth }}>
                <UnitCard unit={unit} {...fold} />
                {hangs && <UnitTree units={children} foldOf={foldOf} />}
            </View>
            {!hangs && <Level units={children} layout={layout} foldOf={foldOf} />}
        </>
    );
}

function Level({ units, layout, foldOf }) {
    if (units.length === 0) return null;
    const rows = chunk(units, layout.abreast);
    const wraps = rows.length > 1;
    return (
        <>
            <Stem />
            {rows.map((row) => (
                <View key={row[0].id} className={row === rows.at(-1) ? '' : 'pb-7'}>
                    {row !== rows.at(-1) && <Trunk />}
                    <View role="list" className={`flex-row ${wraps ? '' : 'justify-center'}`}>
                        {row.map((unit, index) => (
                            <View key={unit.id} role="listitem">
                                <Crossbar isFirst={index === 0 && !wraps} isLast={index === row.length - 1} />
                                <Stem />
                                <Branch unit={unit} hasSiblings={units.length > 1} layout={layout} foldOf={foldOf} />
                            </View>
                        ))}
                    </View>
                </View>
            ))}
        </>
    );
}

/**
 * The structure from the top down, for a desk. The lowest units hang in columns. Where that is still too wide for the
 * window, whole branches hang, and the columns carry on in further rows.
 */
export function OrgChart({ units, foldOf }) {
    const [frameWidth, setFrameWidth] = useState(0);
    const layout = layoutOf(units, frameWidth, COLUMN_WIDTH * textScale());
    return (
        <View className="min-h-px" onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}>
            {frameWidth > 0 && (
                <ScrollView horizontal contentContainerClassName="grow justify-center pb-4">
                    <View>
                        <View
                            className="self-center"
                            style={{
                                minWidth: layout.columnWidth,
                                maxWidth: layout.columnWidth * Math.min(layout.abreast, 2),
                            }}
                        >
                            <CommunityCard centered />
                        </View>
                        <Level units={units} layout={layout} foldOf={foldOf} />
                    </View>
                </ScrollView>
            )}
        </View>
    );
}
