import { LinearGradient } from 'expo-linear-gradient';
import { usePalette, useTheme } from '../../context/ThemeContext';

const CORNER = { position: 'absolute', top: 0, right: 0, width: 420, height: 420 };
const STRENGTH = { light: '1a', dark: '47' };

/** The blue light in a page's upper corner. */
export function Glow() {
    const blue = usePalette()['fill-blue'];
    const colors = [blue + STRENGTH[useTheme().scheme], `${blue}00`];
    return (
        <LinearGradient
            colors={colors}
            locations={[0, 0.5]}
            start={{ x: 1, y: 0 }}
            end={{ x: 0, y: 1 }}
            style={CORNER}
        />
    );
}
