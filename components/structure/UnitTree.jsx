import { View } from 'react-native';
import { UnitCard } from './UnitCard';

/** Units one below the other, hanging from the card above them. */
export function UnitTree({ units, foldOf }) {
    if (units.length === 0) return null;
    return (
        <View role="list">
            {units.map((unit) => (
                <View key={unit.id} role="listitem" className="pl-[26px] pt-[10px]">
                    <View className="absolute left-[14px] top-0 h-[51px] w-[12px] rounded-bl-[10px] border-b-2 border-l-2 border-line" />
                    {unit !== units.at(-1) && <View className="absolute inset-y-0 left-[14px] w-[2px] bg-line" />}
                    <UnitCard unit={unit} {...foldOf(unit)} />
                    {foldOf(unit).isOpen && <UnitTree units={unit.children} foldOf={foldOf} />}
                </View>
            ))}
        </View>
    );
}
