import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { usePalette } from '../../context/ThemeContext';
import { TONES } from './tones';

export function Icon({ name, tone = 'ink', size = 20 }) {
    return <Ionicons name={name} size={size} color={usePalette()[tone]} aria-hidden />;
}

export function IconTile({ name, tone = 'accent', large = false }) {
    const shape = large ? 'h-[64px] w-[64px] rounded-[22px]' : 'h-[40px] w-[40px] rounded-[14px]';
    return (
        <View className={`items-center justify-center ${shape} ${TONES[tone].tint}`}>
            <Icon name={name} tone={tone} size={large ? 30 : 20} />
        </View>
    );
}
