import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/ThemeContext';

/** The brand's blue-to-indigo ground, for white text. */
export function BlueSurface({ className = '', children, ...props }) {
    const colors = usePalette();
    return (
        <View className={`overflow-hidden bg-fill-blue ${className}`} {...props}>
            <LinearGradient
                colors={[colors['fill-blue'], colors['fill-indigo']]}
                start={{ x: 0, y: 0 }}
                end={{ x: 1, y: 1 }}
                style={StyleSheet.absoluteFill}
            />
            {children}
        </View>
    );
}
