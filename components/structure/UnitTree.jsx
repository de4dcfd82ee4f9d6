import { View } from 'react-native';
import { UnitCard } from './UnitCard';

export const INDENT = 22;

const Fork = () => (
    <>
        <View className="absolute inset-y-0 left-[12px] w-[2px] bg-soft/40" />
        <View className="absolute left-[14px] top-[49px] h-[2px] w-[8px] bg-soft/40" />
    </>
);

const Elbow = () => (
    <View className="absolute left-[12px] top-0 h-[51px] w-[10px] rounded-bl-[8px] border-b-2 border-l-2 border-soft/40" />
);

/** Units one below the other, hanging from the card above them. */
export function UnitTree({ units, foldOf }) {
    if (units.length === 0) return null;
    return (
        <View role="list">
            {units.map((unit) => (
                <View key={unit.id} role="listitem" className="pt-[10px]" style={{ paddingLeft: INDENT }}>
                    {unit === units.at(-1) ? <Elbow /> : <Fork />}
                    <UnitCard unit={unit} {...foldOf(unit)} />
                    {foldOf(unit).isOpen && <UnitTree units={unit.children} foldOf={foldOf} />}
                </View>
            ))}
        </View>
    );
}
