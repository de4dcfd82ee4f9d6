import { useState } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { CLOCK_PARTS, describePart } from './clockParts';
import { fieldBox, INPUT_TEXT } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';

/** The browser's own input lies over our wording of its value, and shows itself while it has the focus. */
export function ClockBox({ part, label, value, onChange, error, className = '' }) {
    const [focused, setFocused] = useState(false);
    const { scheme } = useTheme();
    const { icon } = CLOCK_PARTS[part];
    return (
        <View className={`${fieldBox({ error, focused })} ${className}`}>
            {icon && <Icon name={icon} />}
            <Text aria-hidden tone={value ? 'ink' : 'soft'} className="flex-1 py-2">
                {describePart(part, value)}
            </Text>
            <input
                type={part}
                aria-label={label}
                aria-invalid={Boolean(error)}
                value={value}
                onChange={(event) => onChange(event.target.value)}
                onClick={(event) => event.target.showPicker?.()}
                onFocus={() => setFocused(true)}
                onBlur={() => setFocused(false)}
                style={{ colorScheme: scheme }}
                className={`absolute inset-0 h-full w-full cursor-pointer rounded-2xl bg-card px-3 outline-none ${INPUT_TEXT} ${focused ? '' : 'opacity-0'}`}
            />
        </View>
    );
}
